import type {ReactNode} from 'react';
import {awaitsPin} from '@domain/orders/jobSteps';
import type {Order} from '@domain/orders/order';
import {PersonCard} from '@/entities/order/ui/PersonCard';
import {PinUnchecked} from '@/entities/order/ui/PinUnchecked';
import {useCramped} from '@/shared/theme/appearance';
import {Steps} from '@/shared/ui/Steps';
import {progressOf} from '../model/headline';
import {PinStrip} from './PinStrip';
import {TripHeadline} from './TripHeadline';

export function TripPanel({order}: {order: Order}): ReactNode {
  // Where little fits, the PIN and the person come before the steps.
  const cramped = useCramped();
  const steps = <Steps across {...progressOf(order)} />;
  return (
    <>
      <TripHeadline order={order} />
      {!cramped && steps}
      {awaitsPin(order) && <PinStrip order={order} />}
      <PinUnchecked order={order} />
      <PersonCard order={order} />
      {cramped && steps}
    </>
  );
}
