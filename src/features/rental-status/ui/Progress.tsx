import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {OrderStatus, Side} from '@domain/orders/order';
import type {Rental} from '@domain/rentals/rental';
import {SECOND} from '@domain/time';
import {TimeLeft} from '@/entities/car/ui/TimeLeft';
import {statusWords} from '@/entities/order/model/statusWords';
import {useNow} from '@/shared/clock/useNow';
import {Card} from '@/shared/ui/Card';
import {Notice} from '@/shared/ui/Notice';
import {Steps} from '@/shared/ui/Steps';
import {Text} from '@/shared/ui/Text';
import {lateWords} from '../model/lateWords';

const STEPS: {status: OrderStatus; label: string}[] = [
  {status: 'searching', label: 'Request'},
  {status: 'assigned', label: 'Approval'},
  {status: 'in_progress', label: 'Hand-over'},
  {status: 'completed', label: 'Return'},
];

interface Props {
  rental: Rental;
  side: Side;
}

export function Progress({rental, side}: Props): ReactNode {
  const now = useNow(15 * SECOND);
  const {label, detail} = statusWords(rental, side, now);
  const step = STEPS.findIndex(({status}) => status === rental.status);
  const late = lateWords(rental, side, now);
  return (
    <Card variant="summary">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text
            role="heading"
            accessibilityLiveRegion="polite"
            variant="figure">
            {label}
          </Text>
          {rental.status === 'searching' && <TimeLeft request={rental} />}
        </View>
        <Text tone="muted">{detail}</Text>
      </View>
      {step >= 0 && <Steps across steps={STEPS} current={step} />}
      {late && <Notice tone="warning" icon="clock-alert-outline" {...late} />}
    </Card>
  );
}
