import type {ComponentProps} from 'react';
import {TIMES} from '@domain/limits';
import {nextSlot} from '@domain/orders/scheduling';
import type {
  CourierDraft,
  OutstationDraft,
} from '@/entities/order/model/drafts';
import type {DateTimeField} from '@/shared/ui/DateTimeField';
import type {BookingForm} from './useBookingForm';

export type MomentField = Omit<ComponentProps<typeof DateTimeField>, 'label'>;

/** A scheduled start, which offers only times that can be booked. */
export const startField = ({
  values,
  now,
  change,
  errorOf,
}: BookingForm<CourierDraft> | BookingForm<OutstationDraft>): MomentField => ({
  value: values.scheduledAt,
  min: nextSlot(values.service, now),
  max: now + TIMES.furthestAhead,
  error: errorOf('scheduledAt'),
  onChange: scheduledAt => change({scheduledAt}),
});
