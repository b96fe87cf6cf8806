import {uniqBy} from 'es-toolkit';
import {useMemo} from 'react';
import type {Role} from '@domain/accounts/user';
import type {Order} from '@domain/orders/order';
import {dayOf, formatDay} from '@domain/time';
import {
  useActiveOrders,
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

/** Open orders lead, however old they are, and show with no network too. */
export function useHistory(role: Role): Pages<HistoryRow> {
  const active = useActiveOrders(role === 'customer' ? 'customer' : 'provider');
  const pages = useOrderHistory(role);
  const items = useMemo(() => {
    const orders = [
      ...active.filter(order => role === 'customer' || order.kind === role),
      ...pages.items.filter(order => !order.open),
    ];
    return uniqBy(
      orders.flatMap(order => [headingOf(order), order]),
      keyOfRow,
    );
  }, [active, pages.items, role]);
  return {...pages, items};
}
