import type {ReactNode} from 'react';
import {View} from 'react-native';
import {otherSide, type Order, type Side} from '@domain/orders/order';
import {sideName} from '@/entities/order/model/partyWords';
import {Button} from '@/shared/ui/Button';
import {Stars} from '@/shared/ui/Stars';
import {Text} from '@/shared/ui/Text';

interface Props {
  order: Order;
  side: Side;
  onRate: () => void;
}

export function GivenStars({order, side, onRate}: Props): ReactNode {
  const stars = order.stars[side];
  return stars === null ? (
    <Button
      variant="quiet"
      icon="star-outline"
      label={`Rate the ${sideName(order, otherSide(side)).toLowerCase()}`}
      onPress={onRate}
    />
  ) : (
    <View className="flex-row items-center justify-between">
      <Text tone="muted">You rated</Text>
      <Stars value={stars} />
    </View>
  );
}
