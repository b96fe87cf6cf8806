import {areRivals, type Rental} from '@domain/rentals/rental';
import {call} from '@/shared/firebase/call';
import {toast} from '@/shared/ui/toast';
import {useOwnersRentals} from './useOwnersRentals';

interface Answers {
  /** How many other requests an approval would decline. */
  rivals: number;
  approve: () => Promise<void>;
  decline: () => Promise<void>;
}

export function useAnswers(request: Rental): Answers {
  const {requests} = useOwnersRentals();
  return {
    rivals: requests.filter(other => areRivals(request, other)).length,
    async approve() {
      await call('approveRental', {orderId: request.id});
      toast('Rental approved.');
    },
    async decline() {
      await call('declineRental', {orderId: request.id});
      toast('Request declined.');
    },
  };
}
