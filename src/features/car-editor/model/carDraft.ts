import {pick} from 'es-toolkit';
import {v4 as uuid} from 'uuid';
import {formatPlate} from '@domain/input/plate';
import type {AddressedPlace} from '@domain/places/place';
import type {Vehicle, VehicleClass} from '@domain/providers/vehicle';
import type {
  CarCategory,
  CarDetails,
  Fuel,
  RentalCar,
  Transmission,
} from '@domain/rentals/car';
import {splitCarName} from '@domain/rentals/makes';
import type {Day} from '@domain/time';
import {keptStore} from '@/shared/storage/keptStore';
import type {Drafts} from '@/shared/storage/useDraftOf';

/** A listing as it is typed. */
export interface CarDraft {
  /** It lasts with the draft, so that saving again makes no second car. */
  carId: string;
  photoKeys: string[];
  make: string;
  model: string;
  year: string;
  plate: string;
  category: CarCategory | null;
  seats: number;
  transmission: Transmission | null;
  fuel: Fuel | null;
  dailyRate: string;
  city: string;
  place: AddressedPlace | null;
  blockedDates: Day[];
}

export interface SavedCar {
  car: RentalCar;
  details: CarDetails;
}

export const carDrafts = keptStore<Drafts<CarDraft>>(
  {name: 'carDrafts', version: 1},
  {},
);

export const blankDraft = (): CarDraft => ({
  carId: uuid(),
  photoKeys: [],
  make: '',
  model: '',
  year: '',
  plate: '',
  category: null,
  seats: 5,
  transmission: null,
  fuel: null,
  dailyRate: '',
  city: '',
  place: null,
  blockedDates: [],
});

const CATEGORIES: Record<VehicleClass, CarCategory | null> = {
  bike: null,
  mini: 'compact',
  sedan: 'sedan',
  suv: 'suv',
};

/** Starts from the car that the owner applied with, so that nothing is typed twice. */
export const firstDraft = (vehicle: Vehicle): CarDraft => ({
  ...blankDraft(),
  ...splitCarName(vehicle.model),
  plate: formatPlate(vehicle.plate),
  category: CATEGORIES[vehicle.class],
});

export const draftOf = ({car, details}: SavedCar): CarDraft => ({
  ...pick(car, [
    'photoKeys',
    'make',
    'model',
    'category',
    'seats',
    'transmission',
    'fuel',
    'city',
    'blockedDates',
  ]),
  carId: car.id,
  year: String(car.year),
  plate: formatPlate(details.plate),
  dailyRate: String(car.dailyRate / 100),
  place: details.place,
});
