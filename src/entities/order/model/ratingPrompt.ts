import {maxBy} from 'es-toolkit';
import {otherSide, type Order, type Side} from '@domain/orders/order';
import type {ProviderKind} from '@domain/providers/provider';
import {DAY, type Instant} from '@domain/time';
import {keptStore} from '@/shared/storage/keptStore';
import {partyName} from './partyWords';

const FRESH_IN_MIND = 3 * DAY;

const OCCASIONS: Record<ProviderKind, string> = {
  driver: 'trip',
  delivery: 'delivery',
  owner: 'rental',
};

export const ratingQuestion = (order: Order, asked: Side): string =>
  `How was your ${OCCASIONS[order.kind]} with ${partyName(order, otherSide(asked))}?`;

const useAnswered = keptStore({name: 'ratingAnswered', version: 1}, {upTo: 0});

const endOf = ({endedAt}: Order): Instant => endedAt ?? 0;

/** The customer has rated or skipped it, and is asked about no earlier order either. */
export function stopAskingAbout(order: Order): void {
  useAnswered.setState(({upTo}) => ({upTo: Math.max(upTo, endOf(order))}));
}

/** The last of a customer's orders to be completed, while it awaits their rating. */
export function useOrderToRate(orders: Order[], now: Instant): Order | null {
  const since = Math.max(
    useAnswered(({upTo}) => upTo),
    now - FRESH_IN_MIND,
  );
  const last = maxBy(
    orders.filter(({status}) => status === 'completed'),
    endOf,
  );
  return last?.stars.customer === null && endOf(last) > since ? last : null;
}
