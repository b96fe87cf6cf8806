import type {ReactNode} from 'react';
import {nextStop} from '@domain/orders/eta';
import {awaitsPin} from '@domain/orders/jobSteps';
import {awaitsPickup} from '@domain/orders/lifecycle';
import type {Order} from '@domain/orders/order';
import {PersonCard} from '@/entities/order/ui/PersonCard';
import {PinUnchecked} from '@/entities/order/ui/PinUnchecked';
import {Steps} from '@/shared/ui/Steps';
import {headlineOf, progressOf} from '../model/headline';
import {Eta} from './Eta';
import {Headline} from './Headline';
import {LongSilence} from './LongSilence';
import {PinStrip} from './PinStrip';

export function TripPanel({order}: {order: Order}): ReactNode {
  const coming = awaitsPickup(order);
  return (
    <>
      <Headline
        title={headlineOf(order)}
        detail={`${coming ? 'Pick-up at' : 'To'} ${nextStop(order).label}`}>
        <Eta order={order} />
      </Headline>
      {coming && <LongSilence order={order} />}
      <Steps across {...progressOf(order)} />
      {awaitsPin(order) && <PinStrip order={order} />}
      <PinUnchecked order={order} />
      <PersonCard order={order} />
    </>
  );
}
