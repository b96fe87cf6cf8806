import type {ReactNode} from 'react';
import {answerBy, type Rental} from '@domain/rentals/rental';
import {formatMinutes, HOUR, MINUTE, SECOND} from '@domain/time';
import {useNow} from '@/shared/clock/useNow';
import {Badge} from '@/shared/ui/Badge';

/** How long the owner still has to answer. */
export function TimeLeft({request}: {request: Rental}): ReactNode {
  const left = answerBy(request) - useNow(15 * SECOND);
  return (
    <Badge
      className="self-center"
      icon="timer-sand"
      tone={left < HOUR ? 'danger' : 'warning'}
      label={
        left < MINUTE
          ? 'Expiring now'
          : `${formatMinutes(Math.floor(left / MINUTE))} left`
      }
    />
  );
}
