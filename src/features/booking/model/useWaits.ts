import {useIsFocused} from '@react-navigation/native';
import {pick} from 'es-toolkit';
import type {Reply} from '@domain/contract/callables';
import type {Point} from '@domain/places/geo';
import {MINUTE} from '@domain/time';
import {call} from '@/shared/firebase/call';
import {useReply} from '@/shared/firebase/useReply';

export type Waits = Reply<'findNearby'>;

/** How far off each class is. Booking never depends on it, so a failure just shows nothing. */
export function useWaits(pickup: Point | null): Waits | undefined {
  const spot = useIsFocused() && pickup ? pick(pickup, ['lat', 'lng']) : null;
  return useReply(
    spot && JSON.stringify(spot),
    () => call('findNearby', spot as Point),
    {everyMs: MINUTE},
  ).data;
}
