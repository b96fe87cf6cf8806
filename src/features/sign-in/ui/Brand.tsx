import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {Mark} from '@/shared/ui/art/Mark';
import {Text} from '@/shared/ui/Text';

/** The crimson top of both steps. It runs to the edges of the padded screen. */
export function Brand({children}: PropsWithChildren): ReactNode {
  return (
    <View className="-mx-4 -mt-4 mb-2 gap-5 rounded-b-[28px] bg-header px-4 py-6">
      <View className="flex-row items-center gap-3">
        <Mark size={44} />
        <Text tone="inverse" className="font-black text-3xl">
          Chowk
        </Text>
      </View>
      {children}
    </View>
  );
}
