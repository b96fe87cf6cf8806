import {once} from 'node:events';
import {serve} from '@hono/node-server';
import {Hono} from 'hono';
import {cors} from 'hono/cors';
import {csrf} from 'hono/csrf';
import {HOST, PORTS, urlOf, type PortName} from './addresses';

const origin = [urlOf('page'), `http://localhost:${PORTS.page}`];

/** Serves this machine alone, and of the pages in its browser only our own. */
export async function listen(name: PortName, routes: Hono): Promise<void> {
  const app = new Hono()
    .use(cors({origin, maxAge: 3600}), csrf({origin}))
    .route('/', routes)
    .onError((error, context) => context.text(error.message, 500));
  await once(
    serve({
      fetch: app.fetch,
      hostname: HOST,
      port: PORTS[name],
      overrideGlobalObjects: false,
      // Closing an idle connection can race the next request on a busy machine.
      serverOptions: {keepAliveTimeout: 0},
    }),
    'listening',
  );
}
