import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {RentalCar} from '@domain/rentals/car';
import {
  CATEGORY_NAMES,
  FUEL_NAMES,
  TRANSMISSION_NAMES,
} from '@/entities/car/model/words';
import {useCramped} from '@/shared/theme/appearance';
import {Icon, type IconName} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';

function Spec({icon, label}: {icon: IconName; label: string}): ReactNode {
  const share = useCramped() ? 'min-w-[45%]' : 'min-w-[22%]';
  return (
    <View
      className={`${share} grow items-center gap-1 rounded-2xl bg-inset px-1.5 py-3`}>
      <Icon name={icon} />
      <Text variant="label">{label}</Text>
    </View>
  );
}

export function Specs({car}: {car: RentalCar}): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      <Spec icon="car-side" label={CATEGORY_NAMES[car.category]} />
      <Spec icon="car-seat" label={`${car.seats} seats`} />
      <Spec
        icon="car-shift-pattern"
        label={TRANSMISSION_NAMES[car.transmission]}
      />
      <Spec
        icon={car.fuel === 'electric' ? 'ev-station' : 'gas-station-outline'}
        label={FUEL_NAMES[car.fuel]}
      />
    </View>
  );
}
