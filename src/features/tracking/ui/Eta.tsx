import type {ReactNode} from 'react';
import {View} from 'react-native';
import {wayLeft} from '@domain/orders/eta';
import type {Order} from '@domain/orders/order';
import {formatMinutes, formatTime, MINUTE} from '@domain/time';
import {useLatestPing} from '@/entities/order/model/latestPing';
import {Text} from '@/shared/ui/Text';

export function Eta({order}: {order: Order}): ReactNode {
  const ping = useLatestPing(order);
  const way = ping && wayLeft(order, ping);
  if (!way) {
    return null;
  }
  const time = formatMinutes(way.minutes);
  const more =
    order.status === 'assigned'
      ? `${way.km.toFixed(1)} km away`
      : `at ${formatTime(ping.at + way.minutes * MINUTE)}`;

  return (
    <View
      accessible
      role="timer"
      aria-label={`Arrives in about ${time}, ${more}`}
      className="max-w-[45%] items-center rounded-2xl bg-success-soft px-3 py-1.5">
      <Text variant="title" tone="success" className="text-center font-black">
        {time}
      </Text>
      <Text variant="small" tone="success">
        {more}
      </Text>
    </View>
  );
}
