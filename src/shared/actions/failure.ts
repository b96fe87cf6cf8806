import {Refusal, type RefusalReason} from '@domain/contract/refusal';

/** No answer came. Asking again is safe. */
export class Unreachable extends Error {
  constructor(cause?: unknown) {
    super('Chowk can’t be reached. Check your connection and try again.', {
      cause,
    });
  }
}

export const isRefusal = (
  error: unknown,
  reason?: RefusalReason,
): error is Refusal =>
  error instanceof Refusal && (!reason || error.reason === reason);

/** A sentence for the user, whatever was thrown. */
export const messageOf = (error: unknown): string =>
  error instanceof Refusal || error instanceof Unreachable
    ? error.message
    : 'That didn’t work. Please try again.';
