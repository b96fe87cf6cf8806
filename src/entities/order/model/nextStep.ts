import type {LaterTimes} from '@domain/orders/lapsedSlot';
import {formatTime, type Instant} from '@domain/time';
import {formatWhen} from '@domain/when';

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
    message: `The next slot is ${formatWhen(scheduledAt, now)}.`,
  },
  label: `Move to ${formatTime(scheduledAt)}`,
  onPress,
});
