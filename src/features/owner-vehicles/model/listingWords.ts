import type {RentalCar} from '@domain/rentals/car';
import type {StatusWords} from '@/entities/order/model/statusWords';

/** Whether customers can find the car, and why not. */
export function listingWords(car: RentalCar): StatusWords {
  if (car.takenDown !== null) {
    const detail = car.takenDown || 'Chowk support took this listing down.';
    return {label: 'Taken down', tone: 'danger', detail};
  }
  if (!car.active) {
    const detail = 'Hidden from search. Its bookings stand.';
    return {label: 'Paused', tone: 'info', detail};
  }
  return car.listed
    ? {label: 'Listed', tone: 'success', detail: 'Customers can find it.'}
    : {
        label: 'Not listed yet',
        tone: 'warning',
        detail: 'It is listed once your account is approved.',
      };
}
