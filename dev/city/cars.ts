import {nearestTown} from '@domain/places/nearestTown';
import {BENGALURU} from './bengaluru';
import type {Listing} from './errands';

// A table reads best with a car to a line.
// prettier-ignore
const CARS = [
  ['Maruti Suzuki', 'Swift', 2023, 'compact', 5, 'manual', 'petrol', 1500, '#C8202F', 'Indiranagar'],
  ['Tata', 'Tiago EV', 2024, 'compact', 5, 'automatic', 'electric', 1700, '#1E9AA5', 'HSR Layout'],
  ['Hyundai', 'i20', 2022, 'compact', 5, 'automatic', 'petrol', 1850, '#EEF1F4', 'Jayanagar'],
  ['Honda', 'City', 2023, 'sedan', 5, 'automatic', 'petrol', 2600, '#1F4E9C', 'Indiranagar'],
  ['Maruti Suzuki', 'Dzire', 2022, 'sedan', 5, 'manual', 'cng', 1900, '#B6BEC6', 'Hebbal'],
  ['Volkswagen', 'Virtus', 2024, 'sedan', 5, 'automatic', 'petrol', 2900, '#E2A81C', 'Whitefield'],
  ['Hyundai', 'Creta', 2024, 'suv', 5, 'automatic', 'diesel', 3200, '#27503F', 'Domlur'],
  ['Mahindra', 'XUV700', 2023, 'suv', 7, 'automatic', 'diesel', 4200, '#1C2F58', 'Koramangala'],
  ['Tata', 'Nexon', 2023, 'suv', 5, 'manual', 'petrol', 2400, '#D9622B', 'Malleshwaram'],
  ['Maruti Suzuki', 'Ertiga', 2022, 'van', 7, 'manual', 'cng', 2750, '#7A2434', 'Ulsoor'],
  ['Toyota', 'Innova Hycross', 2024, 'van', 8, 'automatic', 'hybrid', 4800, '#F3F1EA', 'JP Nagar'],
  ['Kia', 'Carens', 2023, 'van', 6, 'manual', 'diesel', 3100, '#4C5A68', 'Marathahalli'],
] as const;

export const LISTINGS: Listing[] = CARS.map(
  (
    [
      make,
      model,
      year,
      category,
      seats,
      transmission,
      fuel,
      rupees,
      paint,
      area,
    ],
    index,
  ) => ({
    make,
    model,
    year,
    category,
    seats,
    transmission,
    fuel,
    paint,
    dailyRate: rupees * 100,
    plate: `KA03NB${2140 + index * 613}`,
    city: nearestTown(BENGALURU['MG Road']).label,
    place: {...BENGALURU[area], address: `${12 + index * 7}, 4th Cross`},
  }),
);
