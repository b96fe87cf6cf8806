import {omit} from 'es-toolkit';
import {v4 as uuid} from 'uuid';
import type {LaterTimes} from '@domain/orders/lapsedSlot';
import type {
  DeliveryPref,
  ItemType,
  Order,
  Service,
  Size,
} from '@domain/orders/order';
import type {AddressedPlace} from '@domain/places/place';
import type {OutstationClass, VehicleClass} from '@domain/providers/vehicle';
import type {CarCategory} from '@domain/rentals/car';
import type {Instant} from '@domain/time';
import {keptStore, type KeptStore} from '@/shared/storage/keptStore';
import {useKnownOrders} from './knownOrders';

/** In each draft, a preference that is null has yet to be taken from the profile. */
export interface TripDraft {
  service: Exclude<Service, 'rental'>;
  pickup: AddressedPlace | null;
  dropoff: AddressedPlace | null;
  notes: string;
  wantsPin: boolean | null;
}

export interface CourierDraft extends TripDraft {
  service: 'courier';
  itemType: ItemType;
  size: Size;
  /** Null for now. */
  scheduledAt: Instant | null;
  deliveryPref: DeliveryPref | null;
  recipient: {name: string; phone: string};
}

export interface TaxiDraft extends TripDraft {
  service: 'taxi';
  vehicleClass: VehicleClass | null;
}

export interface OutstationDraft extends TripDraft {
  service: 'outstation';
  vehicleClass: OutstationClass | null;
  scheduledAt: Instant | null;
  roundTrip: boolean;
  returnAt: Instant | null;
  passengers: number;
}

export interface RentalSearch {
  city: string | null;
  scheduledAt: Instant | null;
  returnAt: Instant | null;
  category: CarCategory | null;
  leastSeats: number | null;
  mostDailyRate: number | null;
}

const NO_TRIP = {pickup: null, dropoff: null, notes: '', wantsPin: null};

export const useCourierDraft = keptStore<CourierDraft>(
  {name: 'courierDraft', version: 1},
  {
    ...NO_TRIP,
    service: 'courier',
    itemType: 'parcel',
    size: 'S',
    scheduledAt: null,
    deliveryPref: null,
    recipient: {name: '', phone: ''},
  },
);

export const useTaxiDraft = keptStore<TaxiDraft>(
  {name: 'taxiDraft', version: 1},
  {...NO_TRIP, service: 'taxi', vehicleClass: null},
);

export const useOutstationDraft = keptStore<OutstationDraft>(
  {name: 'outstationDraft', version: 1},
  {
    ...NO_TRIP,
    service: 'outstation',
    vehicleClass: null,
    scheduledAt: null,
    roundTrip: false,
    returnAt: null,
    passengers: 1,
  },
);

export const useRentalSearch = keptStore<RentalSearch>(
  {name: 'rentalSearch', version: 1},
  {
    city: null,
    scheduledAt: null,
    returnAt: null,
    category: null,
    leastSeats: null,
    mostDailyRate: null,
  },
);

const useOrderIds = keptStore<Partial<Record<Service, string>>>(
  {name: 'draftOrderIds', version: 1},
  {},
);

/** The id under which a draft is placed. It lasts, so a retry makes no second order. */
export function draftOrderId(service: Service): string {
  const id = useOrderIds.getState()[service] ?? uuid();
  useOrderIds.setState({[service]: id});
  return id;
}

/** The unpaid order that this draft has been placed as, if any. */
export function useDraftOrder(service: Service): Order | undefined {
  const id = useOrderIds(ids => ids[service]);
  return useKnownOrders(known => (id ? known[id] : undefined));
}

export function renewDraftOrderId(service: Service): void {
  useOrderIds.setState(ids => omit(ids, [service]), true);
}

const empty =
  <Draft>(draft: KeptStore<Draft>) =>
  (): void =>
    draft.setState(draft.getInitialState(), true);

const EMPTY_DRAFT: Partial<Record<Service, () => void>> = {
  courier: empty(useCourierDraft),
  taxi: empty(useTaxiDraft),
  outstation: empty(useOutstationDraft),
};

/** A draft whose order was booked is done with. One whose order lapsed unpaid stays. */
export function retireDraftOf({id, service, status, search}: Order): void {
  if (useOrderIds.getState()[service] === id && status !== 'awaiting_payment') {
    renewDraftOrderId(service);
    if (status !== 'cancelled' || search) {
      EMPTY_DRAFT[service]?.();
    }
  }
}

/** Keeps a draft in step with its unpaid order, which has moved to later times. */
export function moveDraftOf({id, service}: Order, times: LaterTimes): void {
  const move: Partial<Record<Service, (times: LaterTimes) => void>> = {
    courier: useCourierDraft.setState,
    outstation: useOutstationDraft.setState,
    rental: useRentalSearch.setState,
  };
  if (useOrderIds.getState()[service] === id) {
    move[service]?.(times);
  }
}
