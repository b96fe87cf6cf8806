import type {Trip} from '@domain/contract/booking';
import type {Refusal} from '@domain/contract/refusal';
import type {Quote} from '@domain/fares/quote';
import {isRefusal} from '@/shared/actions/failure';
import {call} from '@/shared/firebase/call';
import type {LoadStatus} from '@/shared/firebase/useLive';
import {useReply} from '@/shared/firebase/useReply';
import {draftOrderId} from './draftOrders';

export interface Quoting {
  /** `idle` while there is no trip to price. Once `ready`, there is a quote or a refusal. */
  status: LoadStatus | 'idle';
  quote: Quote | null;
  refusal: Refusal | null;
  /** Asks again, as after a failure or a change of price. */
  retry: () => void;
}

async function askPrices(trip: Trip): Promise<Quote | Refusal> {
  try {
    return await call('quote', {trip, orderId: draftOrderId(trip.service)});
  } catch (thrown) {
    if (isRefusal(thrown)) {
      return thrown;
    }
    throw thrown;
  }
}

/** Today's prices for a draft's trip. Those of an earlier trip never show. */
export function useQuote(trip: Trip | null): Quoting {
  const {data, status, retry} = useReply(trip && JSON.stringify(trip), () =>
    askPrices(trip as Trip),
  );
  return {
    status: trip ? status : 'idle',
    quote: isRefusal(data) ? null : (data ?? null),
    refusal: isRefusal(data) ? data : null,
    retry,
  };
}
