import type {ReactNode} from 'react';
import {View} from 'react-native';
import {formatRupees} from '@domain/money';
import {earningsOf, type Order, type Side} from '@domain/orders/order';
import {useWithTakenSteps} from '@/entities/order/model/jobProgress';
import {paymentWords} from '@/entities/order/model/moneyWords';
import {statusWords} from '@/entities/order/model/statusWords';
import {serverNow} from '@/shared/clock/serverClock';
import {useCramped} from '@/shared/theme/appearance';
import {Card} from '@/shared/ui/Card';
import {IconTile} from '@/shared/ui/IconTile';
import {Text} from '@/shared/ui/Text';

function moneyLine(order: Order, side: Side): string {
  if (side === 'provider') {
    return `You earned ${formatRupees(earningsOf(order))}`;
  }
  const total = formatRupees(order.total);
  return order.payMethod === 'cash'
    ? `${total} in cash to your driver`
    : `${total} · ${paymentWords(order, side).label}`;
}

/** How the order ended, and what it came to. */
export function Settlement(props: {order: Order; side: Side}): ReactNode {
  const order = useWithTakenSteps(props.order);
  const {detail, tone} = statusWords(order, props.side, serverNow());
  const cramped = useCramped();
  return (
    <Card className="flex-row items-center">
      {!cramped && <IconTile icon="flag-checkered" tone={tone} />}
      <View className="flex-1">
        <Text variant="caption">{detail}</Text>
        <Text variant="heading">{moneyLine(order, props.side)}</Text>
      </View>
    </Card>
  );
}
