import type {ReactNode} from 'react';
import {awaitsPin} from '@domain/orders/jobSteps';
import type {Order} from '@domain/orders/order';
import {PersonCard} from '@/entities/order/ui/PersonCard';
import {PinUnchecked} from '@/entities/order/ui/PinUnchecked';
import {Steps} from '@/shared/ui/Steps';
import {progressOf} from '../model/headline';
import {PinStrip} from './PinStrip';
import {TripHeadline} from './TripHeadline';

export function TripPanel({order}: {order: Order}): ReactNode {
  return (
    <>
      <TripHeadline order={order} />
      <Steps across {...progressOf(order)} />
      {awaitsPin(order) && <PinStrip order={order} />}
      <PinUnchecked order={order} />
      <PersonCard order={order} />
    </>
  );
}
