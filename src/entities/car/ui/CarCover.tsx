import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactNode} from 'react';
import {Image, View} from 'react-native';
import type {RentalCar} from '@domain/rentals/car';

interface Props {
  car: RentalCar;
  className?: string;
}

/** The thumbnail that comes with the listing, so it costs no read. */
export function CarCover({
  car,
  className = 'h-16 w-24 rounded-xl',
}: Props): ReactNode {
  return (
    <View aria-hidden className={cn('overflow-hidden bg-inset', className)}>
      <Image
        source={{uri: car.cover}}
        resizeMode="cover"
        className="absolute h-full w-full"
      />
    </View>
  );
}
