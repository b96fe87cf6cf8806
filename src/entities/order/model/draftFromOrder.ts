import type {Order} from '@domain/orders/order';
import {nextSlot, startProblem} from '@domain/orders/scheduling';
import type {Instant} from '@domain/time';
import {serverNow} from '@/shared/clock/serverClock';
import {bookingOf} from './bookingOf';
import {
  useCourierDraft,
  useOutstationDraft,
  useRentalSearch,
  useTaxiDraft,
} from './drafts';

/** The same times if they can still be booked, or else as long a stay from the next slot. */
function timesAgain({service, scheduledAt, returnAt}: Order): {
  scheduledAt: Instant;
  returnAt: Instant | null;
} {
  const now = serverNow();
  const before = scheduledAt ?? 0;
  const start = startProblem(service, before, now)
    ? nextSlot(service, now)
    : before;
  return {scheduledAt: start, returnAt: returnAt && returnAt + start - before};
}

/** Fills a service's draft from a past order, and names the screen that shows it. */
export async function draftFromOrder(
  order: Order,
): Promise<'Courier' | 'Taxi' | 'Outstation' | 'RentalBrowse'> {
  // The PIN follows today's preference.
  const booking = {...(await bookingOf(order)), wantsPin: null};
  switch (booking.service) {
    case 'courier':
      useCourierDraft.setState({...booking, scheduledAt: null});
      return 'Courier';
    case 'taxi':
      useTaxiDraft.setState(booking);
      return 'Taxi';
    case 'outstation':
      useOutstationDraft.setState({...booking, ...timesAgain(order)});
      return 'Outstation';
    case 'rental':
      useRentalSearch.setState({
        ...useRentalSearch.getInitialState(),
        ...timesAgain(order),
        city: order.pickup.label,
      });
      return 'RentalBrowse';
  }
}
