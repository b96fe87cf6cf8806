import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {carName, type RentalCar} from '@domain/rentals/car';
import {useMayList} from '@/entities/car/model/useMayList';
import {CarCover} from '@/entities/car/ui/CarCover';
import {DailyRate} from '@/entities/car/ui/DailyRate';
import {Plate} from '@/entities/car/ui/Plate';
import {useOnline} from '@/shared/connectivity/connectivity';
import {useLiveDoc} from '@/shared/firebase/useLive';
import {useCramped} from '@/shared/theme/appearance';
import {Badge} from '@/shared/ui/Badge';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Divider';
import {Notice} from '@/shared/ui/Notice';
import {Text} from '@/shared/ui/Text';
import {Toggle} from '@/shared/ui/Toggle';
import {setCarActive} from '../model/carCommands';
import {listingWords} from '../model/listingWords';
import {DeleteCar} from './DeleteCar';

export function VehicleCard({car}: {car: RentalCar}): ReactNode {
  const {navigate} = useNavigation();
  const online = useOnline();
  const cramped = useCramped();
  const mayList = useMayList();
  const details = useLiveDoc('carDetails', car.id).data;
  const {label, tone, detail} = listingWords(car);
  return (
    <Card role="group" aria-label={carName(car)} className="gap-2">
      <View className="flex-row items-center gap-3">
        <CarCover car={car} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong" numberOfLines={2}>
            {carName(car)} <Text tone="muted">{car.year}</Text>
          </Text>
          <DailyRate rate={car.dailyRate} />
        </View>
      </View>
      <View className="min-h-8 flex-row flex-wrap items-center gap-2 py-1">
        <Badge label={label} tone={tone} className="self-center" />
        {details && <Plate plate={details.plate} />}
      </View>
      {car.takenDown === null ? (
        <View>
          <Divider />
          <Toggle
            label="Take requests"
            hint={detail}
            value={car.active}
            disabled={!online || !mayList}
            onChange={active => setCarActive(car, active)}
          />
        </View>
      ) : (
        <Notice tone="warning" title="Why it was taken down" message={detail} />
      )}
      <View className="flex-row items-center gap-2">
        <Button
          variant="quiet"
          icon={cramped ? undefined : 'pencil-outline'}
          label="Edit or block dates"
          disabled={!mayList}
          onPress={() => navigate('CarEditor', {carId: car.id})}
          className="flex-1 px-1"
        />
        <DeleteCar car={car} />
      </View>
    </Card>
  );
}
