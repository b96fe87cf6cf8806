import type {
  CarCategory,
  Fuel,
  RentalCar,
  Transmission,
} from '@domain/rentals/car';

export const CATEGORY_NAMES: Record<CarCategory, string> = {
  compact: 'Compact',
  sedan: 'Sedan',
  suv: 'SUV',
  van: 'Van',
};

export const TRANSMISSION_NAMES: Record<Transmission, string> = {
  manual: 'Manual',
  automatic: 'Automatic',
};

export const FUEL_NAMES: Record<Fuel, string> = {
  petrol: 'Petrol',
  diesel: 'Diesel',
  cng: 'CNG',
  electric: 'Electric',
  hybrid: 'Hybrid',
};

/** "Manual · Petrol · 5 seats". */
export const specLine = ({transmission, fuel, seats}: RentalCar): string =>
  `${TRANSMISSION_NAMES[transmission]} · ${FUEL_NAMES[fuel]} · ${seats} seats`;
