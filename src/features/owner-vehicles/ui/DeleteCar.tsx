import {useState, type ReactNode} from 'react';
import {carName, type RentalCar} from '@domain/rentals/car';
import {useOnline} from '@/shared/connectivity/connectivity';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {IconButton} from '@/shared/ui/IconButton';
import {deleteCar} from '../model/carCommands';

export function DeleteCar({car}: {car: RentalCar}): ReactNode {
  const online = useOnline();
  const [asking, setAsking] = useState(false);

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        tone="danger"
        label="Delete"
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        icon="trash-can-outline"
        title={`Delete ${carName(car)}?`}
        message="Its listing and photos go for good. Past rentals and earnings stay."
        cancelLabel="Keep car"
        confirmLabel="Delete car"
        disabled={!online}
        onConfirm={() => deleteCar(car)}
      />
    </>
  );
}
