import type {Input} from '@domain/contract/callables';

/** A listing, less what makes it one car: its id, plate, address and photos. */
export const SAMPLE_CAR = {
  make: 'Tata',
  model: 'Nexon',
  year: 2024,
  category: 'suv',
  seats: 5,
  transmission: 'manual',
  fuel: 'petrol',
  dailyRate: 2000_00,
  city: 'Bengaluru, Karnataka',
  blockedDates: [],
} satisfies Partial<Input<'saveCar'>>;
