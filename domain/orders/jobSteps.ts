import type {Order} from './order';

export const JOB_STEPS = [
  'arrive',
  'start',
  'turn',
  'complete',
  'return',
] as const;
/**
 * `turn` starts a round trip's way back. `return` completes a courier job whose
 * parcel went back to its sender.
 */
export type JobStep = (typeof JOB_STEPS)[number];

/** The status that each step leads to, and the field that keeps its time. */
export const STEP_RESULTS = {
  arrive: {status: 'arrived', time: 'arrivedAt'},
  start: {status: 'in_progress', time: 'startedAt'},
  turn: {status: 'in_progress', time: 'turnedAt'},
  complete: {status: 'completed', time: 'endedAt'},
  return: {status: 'completed', time: 'endedAt'},
} as const;

/** A round trip that is on its way out, or staying at its destination. */
export const awaitsTurn = ({status, roundTrip, turnedAt}: Order): boolean =>
  status === 'in_progress' && !!roundTrip && !turnedAt;

export const needsPhoto = (order: Order, step: JobStep): boolean =>
  order.service === 'courier' &&
  (step === 'start' ||
    (step === 'complete' && order.deliveryPref === 'leave_at_door'));

export const awaitsPin = ({pin}: Order): boolean =>
  pin === 'required' || pin === 'locked';

/** A rider gives the PIN to start, and a recipient to get the parcel. */
export const needsPin = (order: Order, step: JobStep): boolean =>
  awaitsPin(order) &&
  step === (order.service === 'courier' ? 'complete' : 'start');
