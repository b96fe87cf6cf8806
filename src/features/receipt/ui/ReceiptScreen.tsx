import {useEffect, useRef, type ReactNode} from 'react';
import {View, type ScrollView} from 'react-native';
import {otherSide, type Order} from '@domain/orders/order';
import {FareBreakdown} from '@/entities/order/ui/FareBreakdown';
import {LoadedOrder} from '@/entities/order/ui/LoadedOrder';
import {MoneyNotices} from '@/entities/order/ui/MoneyNotices';
import {PersonCard} from '@/entities/order/ui/PersonCard';
import {PinUnchecked} from '@/entities/order/ui/PinUnchecked';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Screen} from '@/shared/ui/Screen';
import {Section} from '@/shared/ui/Section';
import {useReceipt} from '../model/useReceipt';
import {Details} from './Details';
import {GivenStars} from './GivenStars';
import {Help} from './Help';
import {PayoutCard} from './PayoutCard';
import {Photos} from './Photos';
import {ReportCard} from './ReportCard';
import {Summary} from './Summary';
import {Timeline} from './Timeline';

function Receipt({stored}: {stored: Order}): ReactNode {
  const {order, side, contacts, reports, share, bookAgain, open} =
    useReceipt(stored);
  const scroller = useRef<ScrollView>(null);
  // A report is begun at the foot of the page, and shows at its head.
  useEffect(() => {
    scroller.current?.scrollTo({y: 0});
  }, [reports.length]);

  const completed = order.status === 'completed';
  const actions = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant={side === 'customer' ? 'quiet' : 'main'}
        icon="share-variant"
        label="Share"
        aria-label="Share receipt"
        className="grow"
        onPress={share}
      />
      {side === 'customer' && (
        <Button label="Book again" className="grow-[2]" onPress={bookAgain} />
      )}
    </View>
  );

  return (
    <Screen scrollRef={scroller} footer={!order.open && actions}>
      <Summary order={order} side={side} />
      {side === 'customer' && <MoneyNotices order={order} />}
      <PinUnchecked order={order} />
      {reports.map(report => (
        <ReportCard key={report.id} report={report} />
      ))}
      {order[otherSide(side)] && (
        <Card>
          <PersonCard order={order} />
          {completed && (
            <GivenStars
              order={order}
              side={side}
              onRate={() => open('Rating')}
            />
          )}
        </Card>
      )}
      {side === 'provider' && completed && <PayoutCard order={order} />}
      <Section title="Fare">
        <Card role="group" aria-label="Fare">
          <FareBreakdown parts={order.parts} />
        </Card>
      </Section>
      <Details order={order} contacts={contacts} />
      <Photos order={order} />
      <Timeline order={order} />
      <Help order={order} onOpen={open} />
    </Screen>
  );
}

export function ReceiptScreen({route}: ScreenProps<'Receipt'>): ReactNode {
  return (
    <LoadedOrder orderId={route.params.orderId}>
      {order => <Receipt stored={order} />}
    </LoadedOrder>
  );
}
