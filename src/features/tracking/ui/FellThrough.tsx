import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {Order} from '@domain/orders/order';
import {statusWords} from '@/entities/order/model/statusWords';
import {MoneyNotices} from '@/entities/order/ui/MoneyNotices';
import {RouteSummary} from '@/entities/order/ui/RouteSummary';
import {serverNow} from '@/shared/clock/serverClock';
import {useOnline} from '@/shared/connectivity/connectivity';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Notice} from '@/shared/ui/Notice';
import {Row} from '@/shared/ui/Row';
import {Screen} from '@/shared/ui/Screen';
import {useRebook} from '../model/useRebook';

/** An order that was cancelled or found nobody: why, where the money is, and the way on. */
export function FellThrough({order}: {order: Order}): ReactNode {
  const navigation = useNavigation();
  const online = useOnline();
  const rebook = useRebook(order);
  const {label, tone, detail} = statusWords(order, 'customer', serverNow());
  const uncharged =
    !order.fee && [null, 'declined'].includes(order.paymentState);

  return (
    <Screen footer={<Button icon="refresh" disabled={!online} {...rebook} />}>
      <EmptyState
        icon={order.status === 'cancelled' ? 'close' : 'map-search-outline'}
        tone={tone}
        title={label}
        message={detail}
      />
      <MoneyNotices order={order} />
      {uncharged && <Notice tone="success" message="You were not charged." />}
      <Card>
        <RouteSummary pickup={order.pickup} dropoff={order.dropoff} />
      </Card>
      <Card variant="rows">
        <Row
          icon="receipt-text-outline"
          title="Receipt and help"
          onPress={() => navigation.navigate('Receipt', {orderId: order.id})}
        />
      </Card>
    </Screen>
  );
}
