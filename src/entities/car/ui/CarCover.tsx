import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactNode} from 'react';
import {Image, View} from 'react-native';
import type {RentalCar} from '@domain/rentals/car';
import {VehicleArt} from '@/shared/ui/art/VehicleArt';

interface Props {
  car: Pick<RentalCar, 'cover' | 'category'>;
  className?: string;
}

/** The thumbnail that comes with the listing, so it costs no read. */
export function CarCover({
  car,
  className = 'h-16 w-24 rounded-xl',
}: Props): ReactNode {
  return (
    <View
      aria-hidden
      className={cn(
        'items-center justify-center overflow-hidden bg-inset',
        className,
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
