import {uniqBy} from 'es-toolkit';
import {useMemo} from 'react';
import type {Role} from '@domain/accounts/user';
import type {Order} from '@domain/orders/order';
import {dayOf, formatDay} from '@domain/time';
import {
  useActiveOrders,
  useKeptEndedOrders,
  useOrderHistory,
} from '@/entities/order/model/useOrders';
import type {Pages} from '@/shared/firebase/usePages';

/** A heading, or an order under it. */
export type HistoryRow = string | Order;

const headingOf = (order: Order): string =>
  order.open
    ? 'Active and upcoming'
    : formatDay(dayOf(order.createdAt), 'MMMM YYYY');

export const keyOfRow = (row: HistoryRow): string =>
  typeof row === 'string' ? row : row.id;

/** Open orders lead, however old they are. With no network, those kept on the phone show. */
export function useHistory(role: Role): Pages<HistoryRow> {
  const side = role === 'customer' ? 'customer' : 'provider';
  const active = useActiveOrders(side);
  const pages = useOrderHistory(role);
  const kept = useKeptEndedOrders(side);
  const offline = pages.status === 'offline';
  const items = useMemo(() => {
    const onPhone = offline ? [...active, ...kept] : active;
    const orders = [
      ...onPhone.filter(order => role === 'customer' || order.kind === role),
      ...pages.items.filter(order => !order.open),
    ];
    return uniqBy(
      orders.flatMap(order => [headingOf(order), order]),
      keyOfRow,
    );
  }, [active, kept, offline, pages.items, role]);
  return {...pages, items};
}
