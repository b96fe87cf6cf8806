import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactNode} from 'react';
import {Image, View} from 'react-native';
import {useCramped} from '@/shared/theme/appearance';
import type {RentalCar} from '@domain/rentals/car';
import {VehicleArt} from '@/shared/ui/art/VehicleArt';

interface Props {
  car: Pick<RentalCar, 'cover' | 'category'>;
  className?: string;
}

/** The thumbnail that comes with the listing, so it costs no read. */
export function CarCover({car, className}: Props): ReactNode {
  const thumbnail = useCramped()
    ? 'h-12 w-16 rounded-xl'
    : 'h-16 w-24 rounded-xl';
  return (
    <View
      aria-hidden
      className={cn(
        'items-center justify-center overflow-hidden bg-inset',
        className ?? thumbnail,
      )}>
      {car.cover ? (
        <Image
          source={{uri: car.cover}}
          resizeMode="cover"
          className="absolute h-full w-full"
        />
      ) : (
        <VehicleArt kind={car.category} />
      )}
    </View>
  );
}
