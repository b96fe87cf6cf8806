import type {DeliveryPref, ItemType, Service, Size} from '@domain/orders/order';
import type {AddressedPlace} from '@domain/places/place';
import type {OutstationClass, VehicleClass} from '@domain/providers/vehicle';
import type {CarCategory} from '@domain/rentals/car';
import type {Instant} from '@domain/time';
import {keptStore} from '@/shared/storage/keptStore';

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
