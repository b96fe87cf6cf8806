import type {Rental} from '@domain/rentals/rental';
import {call} from '@/shared/firebase/call';

export const cancelAsOwner = (rental: Rental): Promise<unknown> =>
  call('declineRental', {orderId: rental.id});
