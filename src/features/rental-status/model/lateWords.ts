import {isLetDown} from '@domain/orders/cancellation';
import type {Side} from '@domain/orders/order';
import type {Rental} from '@domain/rentals/rental';
import type {Instant} from '@domain/time';

const LATE_HANDOVER = {
  title: 'The hand-over is more than an hour late',
  customer: 'Call the owner. You can now cancel with no fee.',
  provider: 'Call the renter. They can now cancel with no fee.',
};

const LATE_RETURN = {
  title: 'The return is overdue',
  customer: 'Call the owner, and bring the car back as soon as you can.',
  provider: 'Call the renter. After an hour, Chowk support is told too.',
};

/** What to tell one side when the hand-over or the return is late. */
export function lateWords(
  rental: Rental,
  side: Side,
  now: Instant,
): {title: string; message: string} | null {
  const overdue = rental.status === 'in_progress' && now > rental.returnAt;
  const words = overdue ? LATE_RETURN : LATE_HANDOVER;
  return overdue || isLetDown(rental, null, now)
    ? {title: words.title, message: words[side]}
    : null;
}
