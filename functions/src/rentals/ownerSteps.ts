import {Refusal} from '@domain/contract/refusal';
import {
  answerBy,
  handoverOpensAt,
  isRental,
  type Rental,
} from '@domain/rentals/rental';
import {eachDay, HOUR} from '@domain/time';
import {formatWhen} from '@domain/when';
import {command} from '../core/atomically';
import type {Work} from '../core/work';
import {assign} from '../orders/assign';
import {move, outOfTurn} from '../orders/move';
import {noSuchOrder, orderOf} from '../orders/parties';
import {ownPhotos} from '../photos/ownPhotos';
import {approvedProfile} from '../providers/profiles';
import {dropUnmeetable, isFreeFor} from './requests';

const OVERDUE_AFTER = HOUR;

async function ownRental(
  work: Work,
  uid: string,
  orderId: string,
): Promise<Rental> {
  const order = await orderOf(work, 'provider', uid, orderId);
  if (!isRental(order)) {
    throw noSuchOrder();
  }
  return order;
}

export const approveRental = command<'approveRental'>(
  async (work, uid, {orderId}) => {
    const rental = await ownRental(work, uid, orderId);
    if (!rental.open) {
      throw outOfTurn(rental, 'provider');
    }
    if (rental.status !== 'searching') {
      return;
    }
    if (work.now >= answerBy(rental)) {
      throw new Refusal('conflict', 'This request has expired.');
    }
    const [profile, car, {plate, place}] = await Promise.all([
      approvedProfile(work, uid, 'owner'),
      work.need('rentalCars', rental.rentalCarId),
      work.need('carDetails', rental.rentalCarId),
    ]);
    if (!isFreeFor(car, rental)) {
      // Whatever took the dates since the order was read has answered this request
      // too, so this commit conflicts and the step starts over on the truth.
      return move(work, rental, 'no_provider', 'server', {
        ending: 'unavailable',
      });
    }
    const rentedDates = [
      ...car.rentedDates,
      ...eachDay(rental.rentalStart, rental.rentalEnd),
    ].sort();
    work.change('rentalCars', car, {rentedDates});
    await assign(
      work,
      rental,
      profile,
      {dueAt: rental.returnAt + OVERDUE_AFTER},
      {plate, place},
    );
    await dropUnmeetable(work, car);
  },
);

export const declineRental = command<'declineRental'>(
  async (work, uid, {orderId}) => {
    const rental = await ownRental(work, uid, orderId);
    if (rental.status === 'searching') {
      await move(work, rental, 'no_provider', 'provider', {ending: 'declined'});
    } else if (
      rental.status !== 'no_provider' &&
      rental.status !== 'cancelled'
    ) {
      await move(work, rental, 'cancelled', 'provider', {ending: 'by_owner'});
    }
  },
);

export const inspectCar = command<'inspectCar'>(
  async (work, uid, {orderId, stage, ...inspection}) => {
    const rental = await ownRental(work, uid, orderId);
    if (stage === 'handover' ? rental.handover : rental.handback) {
      return;
    }
    await ownPhotos(
      work,
      {ownerId: uid, purpose: 'order', orderId},
      inspection.photoKeys,
    );
    if (stage === 'handover') {
      const earliest = handoverOpensAt(rental);
      if (work.now < earliest) {
        throw new Refusal(
          'conflict',
          `It is too early. The hand-over opens ${formatWhen(earliest, work.now)}.`,
        );
      }
      return move(work, rental, 'in_progress', 'provider', {
        handover: inspection,
        startedAt: work.now,
      });
    }
    const before = rental.handover?.odometerKm ?? 0;
    if (inspection.odometerKm < before) {
      throw new Refusal(
        'invalid',
        `The odometer read ${before.toLocaleString('en-IN')} km at the hand-over, so it can’t be less now.`,
        'odometerKm',
      );
    }
    return move(work, rental, 'completed', 'provider', {
      handback: inspection,
      ending: 'done',
    });
  },
);
