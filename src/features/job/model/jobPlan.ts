import {compact} from 'es-toolkit';
import {awaitsTurn, type JobStep} from '@domain/orders/jobSteps';
import type {Order, OrderContacts} from '@domain/orders/order';
import type {AddressedPlace} from '@domain/places/place';
import {formatTime} from '@domain/time';

export interface Plan {
  step: JobStep;
  /** What to do now. */
  task: string;
  stop: AddressedPlace;
  /** When a scheduled pick-up is due, or since when the provider has waited. */
  timing?: string;
}

export const STEP_NAMES: Record<JobStep, string> = {
  arrive: 'Arrived',
  start: 'Picked up',
  turn: 'Heading back',
  complete: 'Completed',
  return: 'Returned',
};

/** Every step of a job, in order. */
export const stepsOf = (job: Order, returning: boolean): JobStep[] =>
  compact([
    'arrive',
    'start',
    job.roundTrip && 'turn',
    returning ? 'return' : 'complete',
  ] as const);

function pickupTiming({scheduledAt, arrivedAt}: Order): string | undefined {
  if (scheduledAt) {
    return `Due ${formatTime(scheduledAt)}`;
  }
  return arrivedAt ? `Arrived ${formatTime(arrivedAt)}` : undefined;
}

/** The next step of a job, and where it is taken. */
export function planOf(
  job: Order,
  contacts: OrderContacts | null,
  returning: boolean,
): Plan {
  const parcel = job.service === 'courier';
  const pickup = {...job.pickup, address: contacts?.pickupAddress ?? ''};
  const timing = pickupTiming(job);
  if (job.status === 'assigned') {
    return {step: 'arrive', task: 'Go to the pick-up', stop: pickup, timing};
  }
  if (job.status === 'arrived') {
    return {
      step: 'start',
      task: parcel ? 'Collect the parcel' : 'Meet your rider',
      stop: pickup,
      timing,
    };
  }
  if (returning) {
    return {step: 'return', task: 'Take it back to the sender', stop: pickup};
  }
  if (job.turnedAt) {
    return {step: 'complete', task: 'Drive your rider back', stop: pickup};
  }
  const stop = {
    ...(job.dropoff ?? job.pickup),
    address: contacts?.dropoffAddress ?? '',
  };
  if (awaitsTurn(job)) {
    return {step: 'turn', task: 'Drive to the destination', stop};
  }
  return {
    step: 'complete',
    task: parcel ? 'Deliver the parcel' : 'Drive to the drop-off',
    stop,
  };
}
