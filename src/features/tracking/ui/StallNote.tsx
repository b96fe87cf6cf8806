import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Order} from '@domain/orders/order';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {useSilence} from '../model/useSilence';

export function StallNote({order}: {order: Order}): ReactNode {
  const {note} = useSilence(order);
  return (
    !!note && (
      <View className="flex-row items-center gap-2 self-center rounded-full border border-line bg-warning-soft px-4 py-2 shadow-lg">
        <Icon name="signal-off" size={18} tone="warning" />
        <Text variant="label" tone="warning" className="shrink">
          {note}
        </Text>
      </View>
    )
  );
}
