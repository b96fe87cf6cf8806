import type {Order} from '@domain/orders/order';
import {nextSlot, startProblem} from '@domain/orders/scheduling';
import {periodAgain} from '@domain/rentals/period';
import {wasLetDown, type Rental} from '@domain/rentals/rental';
import type {Instant} from '@domain/time';
import {serverNow} from '@/shared/clock/serverClock';
import {readDoc} from '@/shared/firebase/read';
import {bookingOf} from './bookingOf';
import {
  useCourierDraft,
  useOutstationDraft,
  useRentalSearch,
  useTaxiDraft,
} from './drafts';

/** A screen's name and params, as `navigate` takes them. */
type Destination =
  | ['Courier']
  | ['Taxi']
  | ['Outstation']
  | ['RentalBrowse']
  | ['CarDetail', {carId: string}];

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

/** The same car, unless its owner let the renter down or no longer lists it. */
async function rentAgain(rental: Rental): Promise<Destination> {
  useRentalSearch.setState({
    ...useRentalSearch.getInitialState(),
    ...periodAgain(rental, serverNow()),
    city: rental.pickup.label,
  });
  const carId = rental.rentalCarId;
  return !wasLetDown(rental) && (await readDoc('rentalCars', carId))?.listed
    ? ['CarDetail', {carId}]
    : ['RentalBrowse'];
}

/** Fills a service's draft from a past order, and names the screen that shows it. */
export async function draftFromOrder(order: Order): Promise<Destination> {
  // The PIN follows today's preference.
  const booking = {...(await bookingOf(order)), wantsPin: null};
  switch (booking.service) {
    case 'courier':
      useCourierDraft.setState({...booking, scheduledAt: null});
      return ['Courier'];
    case 'taxi':
      useTaxiDraft.setState(booking);
      return ['Taxi'];
    case 'outstation':
      useOutstationDraft.setState({...booking, ...timesAgain(order)});
      return ['Outstation'];
    case 'rental':
      return rentAgain(order as Rental);
  }
}
