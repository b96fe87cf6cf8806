import {useNavigation} from '@react-navigation/native';
import {partition, sortBy} from 'es-toolkit';
import type {Order, Service} from '@domain/orders/order';
import {SECOND, type Instant} from '@domain/time';
import {useUser} from '@/entities/account/model/account';
import {draftFromOrder} from '@/entities/order/model/draftFromOrder';
import {useOrderToRate} from '@/entities/order/model/ratingPrompt';
import {isScheduled} from '@/entities/order/model/stages';
import {useActiveOrders} from '@/entities/order/model/useOrders';
import {useNow} from '@/shared/clock/useNow';
import type {Live} from '@/shared/firebase/useLive';
import {useRecentOrders} from './useRecentOrders';

const FORMS = {
  courier: 'Courier',
  taxi: 'Taxi',
  rental: 'RentalBrowse',
  outstation: 'Outstation',
} as const;

interface CustomerHome {
  name: string;
  now: Instant;
  /** Happening now, or waiting to be paid. */
  active: Order[];
  /** Soonest first. */
  upcoming: Order[];
  recent: Live<Order[]>;
  /** It waits while another order needs the top of the screen. */
  toRate: Order | null;
  book: (service: Service) => void;
  bookAgain: (order: Order) => Promise<void>;
  seeAll: () => void;
}

const isUpcoming = (order: Order, now: Instant): boolean =>
  order.service === 'rental'
    ? order.status === 'searching' || order.status === 'assigned'
    : isScheduled(order, now);

export function useCustomerHome(): CustomerHome {
  const navigation = useNavigation();
  const now = useNow(15 * SECOND);
  const open = useActiveOrders('customer');
  const [upcoming, active] = partition(open, order => isUpcoming(order, now));
  const recent = useRecentOrders();
  const toRate = useOrderToRate(recent.data ?? [], now);

  return {
    name: useUser()?.name ?? '',
    now,
    active,
    upcoming: sortBy(upcoming, ['scheduledAt']),
    recent,
    toRate: active.length === 0 ? toRate : null,
    book: service => navigation.navigate(FORMS[service]),
    bookAgain: async order =>
      navigation.navigate(...(await draftFromOrder(order))),
    seeAll: () => navigation.navigate('Main', {screen: 'Orders'}),
  };
}
