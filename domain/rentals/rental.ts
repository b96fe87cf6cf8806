import {TIMES} from '../limits';
import type {Order} from '../orders/order';
import {dayOf, type Instant} from '../time';
import type {RentalPeriod} from './period';

/** An order for a car, which always has these fields filled. */
export type Rental = Order &
  RentalPeriod & {
    [Field in 'car' | 'rentalCarId' | 'rentalStart' | 'rentalEnd']: NonNullable<
      Order[Field]
    >;
  };

export const isRental = (order: Order): order is Rental =>
  order.service === 'rental';

/** Its owner declined, cancelled or never answered it, or let the car to someone else. */
export const wasLetDown = ({status, ending}: Rental): boolean =>
  status === 'no_provider' || ending === 'by_owner' || ending === 'unavailable';

export const answerBy = (request: Rental): Instant =>
  request.search?.endsAt ?? request.scheduledAt;

export const handoverOpensAt = (rental: RentalPeriod): Instant =>
  rental.scheduledAt - TIMES.earlyHandover;

export type Stage = 'handover' | 'return';

interface Meeting {
  stage: Stage;
  at: Instant;
}

/** When and why the owner and the renter of an approved rental next meet. */
export const nextMeeting = (rental: Rental): Meeting =>
  rental.status === 'in_progress'
    ? {stage: 'return', at: rental.returnAt}
    : {stage: 'handover', at: rental.scheduledAt};

/** Two requests that want one car on the same date, so that only one can be approved. */
export const areRivals = (one: Rental, other: Rental): boolean =>
  one.id !== other.id &&
  one.rentalCarId === other.rentalCarId &&
  dayOf(one.scheduledAt) <= dayOf(other.returnAt) &&
  dayOf(other.scheduledAt) <= dayOf(one.returnAt);
