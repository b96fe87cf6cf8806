import type {ReactNode} from 'react';
import {View} from 'react-native';
import {formatRupees} from '@domain/money';
import {carName, type RentalCar} from '@domain/rentals/car';
import {
  daysCharged,
  rentalTotal,
  type RentalPeriod,
} from '@domain/rentals/period';
import {counted} from '@domain/words';
import {CATEGORY_NAMES, specLine} from '@/entities/car/model/words';
import {CarCover} from '@/entities/car/ui/CarCover';
import {DailyRate} from '@/entities/car/ui/DailyRate';
import {Badge} from '@/shared/ui/Badge';
import {Card} from '@/shared/ui/Card';
import {Score} from '@/shared/ui/Score';
import {Text} from '@/shared/ui/Text';

interface Props {
  car: RentalCar;
  period: RentalPeriod;
  onPress: () => void;
}

export function CarCard({car, period, onPress}: Props): ReactNode {
  return (
    <Card onPress={onPress} className="gap-0 p-0">
      <CarCover car={car} className="aspect-[2/1] w-full rounded-t-[15px]" />
      <View className="gap-0.5 px-4 py-3">
        <Text variant="heading" numberOfLines={2}>
          {carName(car)} <Text tone="muted">{car.year}</Text>
        </Text>
        <Text variant="caption">{specLine(car)}</Text>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 pt-1.5">
          <DailyRate rate={car.dailyRate} />
          <Text variant="label" tone="info">
            {formatRupees(rentalTotal(car, period))} for{' '}
            {counted(daysCharged(period), 'day')}
          </Text>
        </View>
      </View>
      <Badge
        label={CATEGORY_NAMES[car.category]}
        className="absolute left-3 top-3 bg-card"
      />
      <View className="absolute right-3 top-3 rounded-full bg-card px-2.5 py-0.5">
        <Score rating={car.owner.rating} />
      </View>
    </Card>
  );
}
