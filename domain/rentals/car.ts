import type {Paise} from '../money';
import type {Party} from '../orders/order';
import type {AddressedPlace} from '../places/place';
import type {Day} from '../time';

export const CAR_CATEGORIES = ['compact', 'sedan', 'suv', 'van'] as const;
export type CarCategory = (typeof CAR_CATEGORIES)[number];

export const TRANSMISSIONS = ['manual', 'automatic'] as const;
export type Transmission = (typeof TRANSMISSIONS)[number];

export const FUELS = ['petrol', 'diesel', 'cng', 'electric', 'hybrid'] as const;
export type Fuel = (typeof FUELS)[number];

export const CAR_SEATS = {least: 2, most: 12} as const;

export interface RentalCar {
  id: string;
  ownerId: string;
  owner: Party;
  make: string;
  model: string;
  year: number;
  category: CarCategory;
  seats: number;
  transmission: Transmission;
  fuel: Fuel;
  dailyRate: Paise;
  city: string;
  /** The first is the cover. */
  photoKeys: string[];
  /** The cover's thumbnail as a data URL, so that a list costs one read a car. */
  cover: string;
  blockedDates: Day[];
  rentedDates: Day[];
  /** False while the owner has paused it. */
  active: boolean;
  /** The operator's reason for taking it down. */
  takenDown: string | null;
  /** Customers can find it: active, not taken down, and its owner approved. */
  listed: boolean;
  /** Rises with each request, so that an approval can't miss one that races it. */
  requests: number;
}

/** What only the owner reads of a car; it shares the car's id. */
export interface CarDetails {
  id: string;
  ownerId: string;
  plate: string;
  /** Where it is handed over. */
  place: AddressedPlace;
}

/** The state of a car as it is handed over or returned. */
export interface Inspection {
  odometerKm: number;
  fuelPercent: number;
  photoKeys: string[];
}

export const carName = (car: Pick<RentalCar, 'make' | 'model'>): string =>
  `${car.make} ${car.model}`;
