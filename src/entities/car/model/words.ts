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

export const STAGE_NAMES = {handover: 'Hand-over', return: 'Return'} as const;

export const FUEL_LEVELS = [
  {value: 0, label: 'Empty'},
  {value: 25, label: '¼'},
  {value: 50, label: '½'},
  {value: 75, label: '¾'},
  {value: 100, label: 'Full'},
];

export const formatFuel = (percent: number): string =>
  FUEL_LEVELS.find(({value}) => value === percent)?.label ?? `${percent}%`;

export const formatKm = (km: number): string =>
  `${km.toLocaleString('en-IN')} km`;
