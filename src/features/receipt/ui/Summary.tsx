import type {ReactNode} from 'react';
import {View} from 'react-native';
import {formatRupees} from '@domain/money';
import {SERVICE_NAMES, type Order, type Side} from '@domain/orders/order';
import {paymentWords} from '@/entities/order/model/moneyWords';
import {statusWords} from '@/entities/order/model/statusWords';
import {serverNow} from '@/shared/clock/serverClock';
import {useCramped} from '@/shared/theme/appearance';
import {ServiceArt} from '@/shared/ui/art/ServiceArt';
import {Badge} from '@/shared/ui/Badge';
import {Card} from '@/shared/ui/Card';
import {Text} from '@/shared/ui/Text';
import {formatStamp} from '../model/facts';

export function Summary({order, side}: {order: Order; side: Side}): ReactNode {
  const {detail, ...status} = statusWords(order, side, serverNow());
  const cramped = useCramped();
  const stands = order.open || order.status === 'completed';
  return (
    <Card variant="summary">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="heading">{SERVICE_NAMES[order.service]}</Text>
          <Text variant="caption">
            {formatStamp(order.scheduledAt ?? order.createdAt)}
          </Text>
        </View>
        {!cramped && <ServiceArt service={order.service} width={88} />}
      </View>
      <Text
        variant="hero"
        tone={stands ? 'ink' : 'muted'}
        className={stands ? '' : 'line-through'}>
        {formatRupees(order.total)}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Badge {...status} />
        <Badge {...paymentWords(order, side)} />
      </View>
      {order.ending !== 'done' && <Text tone="muted">{detail}</Text>}
    </Card>
  );
}
