import {addDays, dayOf, instantOf, type Instant} from '@domain/time';
import type {OutstationDraft} from '@/entities/order/model/drafts';

export const isUndated = ({
  scheduledAt,
  roundTrip,
  returnAt,
}: OutstationDraft): boolean =>
  scheduledAt === null || (roundTrip && returnAt === null);

/**
 * Dates change a fare only by the nights between them. So a trip that has none
 * yet is priced as a day out tomorrow: exact for one way, the least for a round trip.
 */
export function withSomeDates(
  trip: OutstationDraft,
  now: Instant,
): OutstationDraft {
  const tomorrow = addDays(dayOf(now), 1);
  return isUndated(trip)
    ? {
        ...trip,
        scheduledAt: instantOf(tomorrow, '08:00'),
        returnAt: instantOf(tomorrow, '20:00'),
      }
    : trip;
}
