import {Hono} from 'hono';
import {proxy} from 'hono/proxy';
import {CALLABLES, REGION} from '@domain/contract/callables';
import {PROJECT_ID, urlOf} from '../emulators/addresses';

const PREFIX = `/${PROJECT_ID}/${REGION}`;

/** Passes each call to the emulator's one `callables` function, which index.ts explains. */
export const frontDoor = new Hono().post(`${PREFIX}/:name`, async context => {
  const name = context.req.param('name');
  if (!Object.hasOwn(CALLABLES, name)) {
    return context.notFound();
  }
  return proxy(`${urlOf('functionsEmulator')}${PREFIX}/callables/${name}`, {
    method: 'POST',
    headers: context.req.header(),
    body: await context.req.arrayBuffer(),
  });
});

/** A worker takes seconds to start, which the first person to call shouldn't wait for. */
export async function warmUp(): Promise<void> {
  await fetch(`${urlOf('functions')}${PREFIX}/hello`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify({data: {}}),
  });
}
