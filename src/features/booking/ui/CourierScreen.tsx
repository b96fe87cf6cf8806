import type {ReactNode} from 'react';
import {routeWords} from '@/entities/order/model/routeWords';
import {RouteFields} from '@/entities/place/ui/RouteFields';
import {DateTimeField} from '@/shared/ui/DateTimeField';
import {Screen} from '@/shared/ui/Screen';
import {Segments} from '@/shared/ui/Segments';
import {useCourierForm} from '../model/useCourierForm';
import {ConfirmBar} from './ConfirmBar';
import {HandOverFields} from './HandOverFields';
import {ParcelFields} from './ParcelFields';
import {RecipientFields} from './RecipientFields';

const WHEN = [
  {value: false, label: 'Now'},
  {value: true, label: 'Schedule'},
];

export function CourierScreen(): ReactNode {
  const form = useCourierForm();
  const {start, price, quoting, step, scrollRef} = form;
  return (
    <Screen
      scrollRef={scrollRef}
      footer={
        <ConfirmBar
          price={price}
          summary={quoting.quote && routeWords(quoting.quote)}
          step={step}
        />
      }>
      <RouteFields doorToDoor {...form.route} />
      <Segments
        label="When"
        options={WHEN}
        value={start !== null}
        onChange={form.setScheduled}
      />
      {start && (
        <DateTimeField
          label="Pick-up time"
          hint="We look for a delivery person from 30 minutes before."
          {...start}
        />
      )}
      <ParcelFields {...form} />
      <RecipientFields {...form} />
      <HandOverFields {...form} />
    </Screen>
  );
}
