/** Each reason, with the callable error code that carries it. */
export const REFUSAL_CODES = {
  invalid: 'invalid-argument',
  too_far: 'out-of-range',
  signed_out: 'unauthenticated',
  forbidden: 'permission-denied',
  not_found: 'not-found',
  /** Things are no longer as the caller saw them. */
  conflict: 'failed-precondition',
  price_changed: 'failed-precondition',
  slot_lapsed: 'failed-precondition',
  /** The id belongs to an order that is paid or has ended. */
  order_placed: 'already-exists',
  too_many: 'resource-exhausted',
  not_set_up: 'unimplemented',
} as const;

export type RefusalReason = keyof typeof REFUSAL_CODES;

/** The `details` of a callable's error. An error without them is no refusal, and may be retried. */
export interface RefusalDetails {
  reason: RefusalReason;
  /** A sentence for the user. */
  message: string;
  /** The form field to show it beside, such as `dropoff` or `recipient.phone`. */
  field: string | null;
}

/** A considered no. Asking again the same way gets the same answer. */
export class Refusal extends Error implements RefusalDetails {
  readonly reason: RefusalReason;
  readonly field: string | null;

  constructor(
    reason: RefusalReason,
    message: string,
    field: string | null = null,
  ) {
    super(message);
    this.reason = reason;
    this.field = field;
  }
}
