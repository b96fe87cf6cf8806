import {Refusal} from '@domain/contract/refusal';

/** How a call was refused, as `reason: message`. Fails if it wasn't. */
export async function refusalOf(call: Promise<unknown>) {
  const error = await call.then(
    () => new Error('The call was not refused.'),
    thrown => thrown,
  );
  if (!(error instanceof Refusal)) {
    throw error;
  }
  return `${error.reason}: ${error.message}`;
}
