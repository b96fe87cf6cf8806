import type {CarDraft} from './carDraft';

export type CarField = Exclude<keyof CarDraft, 'carId'>;

/** In the order of the form. */
export const LABELS: Record<CarField, string> = {
  photoKeys: 'Photos',
  make: 'Make',
  model: 'Model',
  year: 'Year',
  plate: 'Number plate',
  category: 'Category',
  transmission: 'Transmission',
  fuel: 'Fuel',
  seats: 'Seats',
  dailyRate: 'Daily rate',
  city: 'City',
  place: 'Hand-over address',
  blockedDates: 'Blocked dates',
};

const MOST_NAMED = 3;

/** The form is long, so its footer says where the faults are. */
export function faultsLine(errors: object): string | null {
  const names = Object.entries(LABELS)
    .filter(([field]) => field in errors)
    .map(([, label]) => label.toLowerCase());
  const more = names.length - MOST_NAMED;
  const rest = more > 0 ? ` and ${more} more` : '';
  return names.length > 0
    ? `Please check: ${names.slice(0, MOST_NAMED).join(', ')}${rest}.`
    : null;
}
