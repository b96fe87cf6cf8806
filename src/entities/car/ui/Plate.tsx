import type {ReactNode} from 'react';
import {View} from 'react-native';
import {formatPlate} from '@domain/input/plate';
import {Text} from '@/shared/ui/Text';

export function Plate({plate}: {plate: string}): ReactNode {
  return (
    <View className="max-w-full self-start rounded-md border border-outline bg-inset px-2 py-0.5">
      <Text variant="label" className="font-bold">
        {formatPlate(plate)}
      </Text>
    </View>
  );
}
