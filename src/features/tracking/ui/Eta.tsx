import type {ReactNode} from 'react';
import {View} from 'react-native';
import {wayLeft} from '@domain/orders/eta';
import type {Order} from '@domain/orders/order';
import {formatAway} from '@domain/places/distance';
import {formatMinutes, formatTime, MINUTE} from '@domain/time';
import {useLatestPing} from '@/entities/order/model/latestPing';
import {Text} from '@/shared/ui/Text';

export function Eta({order, stale}: {order: Order; stale: boolean}): ReactNode {
  const ping = useLatestPing(order);
  const way = ping && wayLeft(order, ping);
  if (!way) {
    return null;
  }
  const tone = stale ? 'muted' : 'success';
  const time = formatMinutes(way.minutes);
  const more =
    order.status === 'assigned'
      ? formatAway(way.km)
      : `at ${formatTime(ping.at + way.minutes * MINUTE)}`;

  return (
    <View
      accessible
      role="timer"
      aria-label={`Arrives in about ${time}, ${more}`}
      className={`max-w-[45%] items-center rounded-2xl px-3 py-1.5 ${stale ? 'bg-inset' : 'bg-success-soft'}`}>
      <Text variant="title" tone={tone} className="text-center font-black">
        {time}
      </Text>
      <Text variant="small" tone={tone}>
        {more}
      </Text>
    </View>
  );
}
