import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Order} from '@domain/orders/order';
import {
  ratingQuestion,
  stopAskingAbout,
} from '@/entities/order/model/ratingPrompt';
import {Card} from '@/shared/ui/Card';
import {IconButton} from '@/shared/ui/IconButton';
import {Stars} from '@/shared/ui/Stars';
import {Text} from '@/shared/ui/Text';

export function RatingPrompt({order}: {order: Order}): ReactNode {
  const navigation = useNavigation();
  return (
    <Card variant="rows">
      <View className="flex-row items-start">
        <Text variant="strong" className="flex-1 pt-3">
          {ratingQuestion(order, 'customer')}
        </Text>
        <IconButton
          icon="close"
          tone="muted"
          label="Don’t rate"
          className="-mr-3"
          onPress={() => stopAskingAbout(order)}
        />
      </View>
      <Stars
        value={0}
        onChange={stars =>
          navigation.navigate('Rating', {orderId: order.id, stars})
        }
      />
    </Card>
  );
}
