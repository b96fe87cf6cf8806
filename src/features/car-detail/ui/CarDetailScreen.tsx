import type {ReactNode} from 'react';
import {Loaded} from '@/shared/firebase/Loaded';
import {useLiveDoc} from '@/shared/firebase/useLive';
import type {ScreenProps} from '@/shared/navigation/routes';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Listing} from './Listing';

export function CarDetailScreen({
  navigation,
  route,
}: ScreenProps<'CarDetail'>): ReactNode {
  const live = useLiveDoc('rentalCars', route.params.carId);
  const gone = (
    <EmptyState
      icon="car-off"
      title="This car is no longer listed"
      message="Others may be free on your dates."
      action={{
        label: 'See other cars',
        onPress: () => navigation.popTo('RentalBrowse'),
      }}
    />
  );
  return (
    <Loaded live={live} missing={gone}>
      {car => (car.listed ? <Listing car={car} /> : gone)}
    </Loaded>
  );
}
