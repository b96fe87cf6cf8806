import {useState} from 'react';
import {TIMES} from '@domain/limits';
import {isLetDown} from '@domain/orders/cancellation';
import type {Order} from '@domain/orders/order';
import {formatMinutes, MINUTE, SECOND} from '@domain/time';
import {useLatestPing} from '@/entities/order/model/latestPing';
import {useNow} from '@/shared/clock/useNow';
import {useOnline} from '@/shared/connectivity/connectivity';
import {call} from '@/shared/firebase/call';

/** One lost ping is everyday; two in a row are a stall. */
const STALL = 2.5 * TIMES.ping;

const formatAge = (age: number): string =>
  age < MINUTE
    ? `${Math.floor(age / SECOND)} s`
    : formatMinutes(Math.floor(age / MINUTE));

interface Silence {
  /** How old the marker is, once the pings have stalled. */
  note: string | null;
  /** The provider has been silent for so long that the customer may leave them. */
  letDown: boolean;
  searchAgain: () => Promise<unknown>;
}

/** For an order under way. It draws its caller again every second. */
export function useSilence(order: Order): Silence {
  const ping = useLatestPing(order);
  const online = useOnline();
  const now = useNow(SECOND);
  const [openedAt] = useState(now);
  // The screen opens on a kept ping, whose age says nothing until the listener could answer.
  const catchingUp = online && now - openedAt < TIMES.ping;
  const age = now - (ping?.at ?? order.assignedAt ?? now);
  const stalled = !catchingUp && age >= STALL;
  const note = ping ? `Last updated ${formatAge(age)} ago` : 'No position yet';

  return {
    note: stalled ? note : null,
    letDown: stalled && online && isLetDown(order, ping?.at ?? null, now),
    searchAgain: () => call('searchAgain', {orderId: order.id}),
  };
}
