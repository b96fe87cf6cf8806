import {carName, type RentalCar} from '@domain/rentals/car';
import {call} from '@/shared/firebase/call';
import {toast} from '@/shared/ui/toast';

export const setCarActive = (
  car: RentalCar,
  active: boolean,
): Promise<unknown> => call('setCarActive', {carId: car.id, active});

export async function deleteCar(car: RentalCar): Promise<void> {
  await call('deleteCar', {carId: car.id});
  toast(`${carName(car)} is deleted.`);
}
