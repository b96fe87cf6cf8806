import {useEffect, useRef, type ReactNode} from 'react';
import type {ScrollView} from 'react-native';
import {canMove} from '@domain/orders/lifecycle';
import {isRental, type Rental} from '@domain/rentals/rental';
import {InspectButton} from '@/entities/car/ui/InspectButton';
import {RequestAnswers} from '@/entities/car/ui/RequestAnswers';
import {isUnderWay} from '@/entities/order/model/stages';
import {useSide} from '@/entities/order/model/useSide';
import {CancelOrder} from '@/entities/order/ui/CancelOrder';
import {LoadedOrder} from '@/entities/order/ui/LoadedOrder';
import {MoneyNotices} from '@/entities/order/ui/MoneyNotices';
import {PersonCard} from '@/entities/order/ui/PersonCard';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Screen} from '@/shared/ui/Screen';
import {useNextStep} from '../model/useNextStep';
import {Booking} from './Booking';
import {Money} from './Money';
import {OwnerCancel} from './OwnerCancel';
import {Progress} from './Progress';
import {Records} from './Records';

function RentalStatus({rental}: {rental: Rental}): ReactNode {
  const side = useSide(rental);
  const next = useNextStep(rental);
  const owning = side === 'provider';
  const page = useRef<ScrollView>(null);

  // Cancel stands at the foot of the page, and what came of it at the top.
  useEffect(() => {
    page.current?.scrollTo({y: 0});
  }, [rental.status]);

  function footer(): ReactNode {
    if (owning && rental.status === 'searching') {
      return <RequestAnswers request={rental} />;
    }
    if (owning && isUnderWay(rental)) {
      return <InspectButton rental={rental} />;
    }
    return next && <Button {...next} />;
  }

  return (
    <Screen scrollRef={page} footer={footer()}>
      <Progress rental={rental} side={side} />
      {!owning && <MoneyNotices order={rental} />}
      <Booking rental={rental} />
      {rental.provider && (
        <Card>
          <PersonCard order={rental} />
        </Card>
      )}
      <Records rental={rental} />
      <Money rental={rental} side={side} />
      {canMove(rental, 'cancelled', side) &&
        (owning ? (
          <OwnerCancel rental={rental} />
        ) : (
          <CancelOrder order={rental} />
        ))}
    </Screen>
  );
}

export function RentalScreen({route}: ScreenProps<'Rental'>): ReactNode {
  return (
    <LoadedOrder orderId={route.params.orderId}>
      {order => isRental(order) && <RentalStatus rental={order} />}
    </LoadedOrder>
  );
}
