import {useEffect} from 'react';
import {TIMES} from '@domain/limits';
import type {Order} from '@domain/orders/order';
import type {LocationPing} from '@domain/orders/ping';
import {SECOND} from '@domain/time';
import {connection} from '@/shared/connectivity/connectivity';
import {stopAll, watchQuery, type Stop} from '@/shared/firebase/listen';
import type {Query} from '@/shared/firebase/query';
import {keptStore} from '@/shared/storage/keptStore';
import {latestPing} from '../api/queries';
import {isUnderWay} from './stages';

const OVERDUE = TIMES.ping + 2 * SECOND;

/** By order id. */
export const useKeptPings = keptStore<Partial<Record<string, LocationPing>>>(
  {name: 'pings', version: 1},
  {},
);

export function keepIfNewer(ping: LocationPing): void {
  const last = useKeptPings.getState()[ping.orderId];
  if (last?.providerId !== ping.providerId || ping.at > last.at) {
    useKeptPings.setState({[ping.orderId]: ping});
  }
}

function followPings(query: Query<'locationPings'>): Stop {
  // A stream that dies silently looks just like a provider with no signal.
  let watchdog = setInterval(connection.check, OVERDUE);
  return stopAll(
    watchQuery(query, pings => {
      clearInterval(watchdog);
      watchdog = setInterval(connection.check, OVERDUE);
      pings.forEach(keepIfNewer);
    }),
    () => clearInterval(watchdog),
  );
}

/**
 * Where the customer's provider was last seen; it never goes back in time. Each
 * ping draws the caller again, and several callers share one billed listener.
 */
export function useLatestPing(order: Order): LocationPing | null {
  const {id, customerId, providerId} = order;
  const moving = isUnderWay(order) && order.service !== 'rental';
  useEffect(
    () =>
      moving
        ? followPings(latestPing({id, customerId, providerId}))
        : undefined,
    [moving, id, customerId, providerId],
  );
  const ping = useKeptPings(all => all[id]);
  return moving && ping?.providerId === providerId ? ping : null;
}
