import {ValidationError} from 'yup';
import {
  CALLABLES,
  PUBLIC_CALLABLES,
  type CallableName,
  type Envelope,
  type Input,
} from '@domain/contract/callables';
import type {SchemaContext} from '@domain/contract/fields';
import {Refusal} from '@domain/contract/refusal';
import type {Caller, Server} from './core/server';
import {HANDLERS} from './handlers';

const LONGEST_MESSAGE = 200;

function validated<Name extends CallableName>(
  name: Name,
  data: unknown,
  context: SchemaContext,
): Input<Name> {
  try {
    return CALLABLES[name].validateSync(data ?? {}, {
      context,
      stripUnknown: true,
      disableStackTrace: true,
    }) as Input<Name>;
  } catch (error) {
    if (error instanceof ValidationError) {
      const field = error.path?.replace(/^(trip|booking)\./, '') || null;
      throw new Refusal(
        'invalid',
        error.message.slice(0, LONGEST_MESSAGE),
        field,
      );
    }
    // yup itself trips over some JSON, such as a field named `constructor`.
    throw new Refusal(
      'invalid',
      'The request is not in a form that Chowk understands.',
    );
  }
}

/** One call, from its caller and raw data to its reply or its Refusal. */
export async function answer<Name extends CallableName>(
  server: Server,
  name: Name,
  caller: Caller,
  data: unknown,
): Promise<Envelope<Name>> {
  if (!caller.uid && !PUBLIC_CALLABLES.includes(name)) {
    throw new Refusal('signed_out', 'Sign in first.');
  }
  const reply = await HANDLERS[name](
    server,
    caller,
    validated(name, data, {now: server.clock}),
  );
  return {now: server.clock(), reply};
}
