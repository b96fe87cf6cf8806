import {partition, sortBy} from 'es-toolkit';
import {
  answerBy,
  isRental,
  nextMeeting,
  type Rental,
} from '@domain/rentals/rental';
import {useActiveOrders} from '@/entities/order/model/useOrders';

/** The open rentals of the person's own cars, the most pressing first. */
export function useOwnersRentals(): {requests: Rental[]; approved: Rental[]} {
  const [requests, approved] = partition(
    useActiveOrders('provider').filter(isRental),
    rental => rental.status === 'searching',
  );
  return {
    requests: sortBy(requests, [answerBy]),
    approved: sortBy(approved, [rental => nextMeeting(rental).at]),
  };
}
