import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {formatRupees} from '@domain/money';
import {canMove} from '@domain/orders/lifecycle';
import type {Order} from '@domain/orders/order';
import {paymentWords} from '@/entities/order/model/moneyWords';
import {CancelOrder} from '@/entities/order/ui/CancelOrder';
import {Button} from '@/shared/ui/Button';
import {Text} from '@/shared/ui/Text';

export function TripFooter({order}: {order: Order}): ReactNode {
  const navigation = useNavigation();
  const payment = paymentWords(order, 'customer');
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="strong">{formatRupees(order.total)}</Text>
        <Text
          variant="small"
          tone={payment.tone === 'success' ? 'success' : 'warning'}>
          {payment.label}
        </Text>
      </View>
      <Button
        variant="quiet"
        label="Details"
        className="px-2.5"
        onPress={() => navigation.navigate('Receipt', {orderId: order.id})}
      />
      {canMove(order, 'cancelled', 'customer') && <CancelOrder order={order} />}
    </View>
  );
}
