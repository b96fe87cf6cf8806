import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import type {Rental} from '@domain/rentals/rental';
import {useLiveDoc} from '@/shared/firebase/useLive';
import {Text} from '@/shared/ui/Text';
import {CarCover} from './CarCover';

/** The car as it was at the request. Its children stand under its name. */
export function RentedCar({
  rental: {car},
  children,
}: PropsWithChildren<{rental: Rental}>): ReactNode {
  const cover = useLiveDoc('thumbnails', car.photoKey).data?.dataUrl ?? '';
  return (
    <View className="flex-row items-center gap-3">
      <CarCover car={{...car, cover}} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={2}>
          {car.name}
        </Text>
        {children}
      </View>
    </View>
  );
}
