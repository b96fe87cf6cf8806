import type {LaterTimes} from '@domain/orders/lapsedSlot';
import {formatMoment, formatTime, type Instant} from '@domain/time';

/** The one button that takes a booking forward, and what to know before pressing it. */
export interface NextStep {
  notice?: {
    tone: 'info' | 'warning' | 'danger';
    title?: string;
    message: string;
  };
  label: string;
  onPress: () => unknown;
  busy?: boolean;
  disabled?: boolean;
}

/** Says that a slot has lapsed, and offers the next. */
export const offerNextSlot = (
  {scheduledAt}: LaterTimes,
  now: Instant,
  onPress: () => unknown,
): NextStep => ({
  notice: {
    tone: 'warning',
    title: 'That time is now too soon',
    message: `The next slot: ${formatMoment(scheduledAt, now)}.`,
  },
  label: `Move to ${formatTime(scheduledAt)}`,
  onPress,
});
