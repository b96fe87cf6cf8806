import {useLayoutEffect, type ReactNode} from 'react';
import {Loaded} from '@/shared/firebase/Loaded';
import {useLiveDoc} from '@/shared/firebase/useLive';
import type {ScreenProps} from '@/shared/navigation/routes';
import {EmptyState} from '@/shared/ui/EmptyState';
import {CarForm} from './CarForm';

const DELETED = (
  <EmptyState
    icon="car-off"
    title="This car has been deleted"
    message="Go back to Vehicles to add it again."
  />
);

function SavedCarForm({carId}: {carId: string}): ReactNode {
  const liveCar = useLiveDoc('rentalCars', carId);
  const liveDetails = useLiveDoc('carDetails', carId);
  return (
    <Loaded live={liveCar} missing={DELETED}>
      {car => (
        <Loaded live={liveDetails} missing={DELETED}>
          {details => <CarForm saved={{car, details}} />}
        </Loaded>
      )}
    </Loaded>
  );
}

export function CarEditorScreen({
  navigation,
  route,
}: ScreenProps<'CarEditor'>): ReactNode {
  const {carId, first} = route.params;
  useLayoutEffect(() => {
    if (carId) {
      navigation.setOptions({title: 'Edit car'});
    }
  }, [navigation, carId]);
  return carId ? <SavedCarForm carId={carId} /> : <CarForm first={first} />;
}
