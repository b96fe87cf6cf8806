import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {LIMITS} from '@domain/limits';
import {useMayList} from '@/entities/car/model/useMayList';
import {useOwnCars} from '@/entities/car/model/useOwnCars';
import {FirstCar} from '@/entities/car/ui/FirstCar';
import {StandingNotice} from '@/entities/provider/ui/StandingNotice';
import {Loaded} from '@/shared/firebase/Loaded';
import {Button} from '@/shared/ui/Button';
import {Screen} from '@/shared/ui/Screen';
import {VehicleCard} from './VehicleCard';

function AddCar({full}: {full: boolean}): ReactNode {
  const {navigate} = useNavigation();
  return (
    <Button
      icon="plus"
      label={full ? `You can list up to ${LIMITS.cars} cars` : 'Add a car'}
      disabled={!useMayList() || full}
      onPress={() => navigate('CarEditor', {})}
    />
  );
}

export function VehiclesScreen(): ReactNode {
  const live = useOwnCars();
  const count = live.data?.length ?? 0;
  return (
    <Screen footer={count > 0 && <AddCar full={count === LIMITS.cars} />}>
      <StandingNotice kind="owner" />
      <Loaded live={live}>
        {cars =>
          count === 0 ? (
            <FirstCar />
          ) : (
            cars.map(car => <VehicleCard key={car.id} car={car} />)
          )
        }
      </Loaded>
    </Screen>
  );
}
