import {tva} from '@gluestack-ui/utils/nativewind-utils';
import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {formatDay, type Day} from '@domain/time';
import {Text} from './Text';

const disc = tva({
  base: 'h-10 w-10 items-center justify-center rounded-full',
  variants: {
    today: {true: 'border border-outline'},
    chosen: {true: 'border-info bg-info'},
  },
});

const number = tva({
  base: 'font-medium',
  variants: {
    closed: {true: 'font-normal text-outline'},
    unavailable: {true: 'text-muted line-through'},
    chosen: {true: 'font-bold text-card'},
  },
});

interface Props {
  day: Day;
  today: boolean;
  chosen: boolean;
  /** Whether a range runs on from this day to the one before, and to the one after. */
  joinsBefore: boolean;
  joinsAfter: boolean;
  outOfBounds: boolean;
  unavailable: boolean;
  onPick?: (day: Day) => unknown;
}

export function CalendarDay({
  day,
  today,
  chosen,
  joinsBefore,
  joinsAfter,
  outOfBounds,
  unavailable,
  onPick,
}: Props): ReactNode {
  const spoken = compact([
    formatDay(day, 'dddd, D MMMM YYYY'),
    (chosen || joinsBefore) && 'selected',
    unavailable && 'unavailable',
  ]);
  return (
    <Pressable
      role="button"
      aria-label={spoken.join(', ')}
      disabled={!onPick || outOfBounds || unavailable}
      onPress={() => onPick?.(day)}
      className="h-12 flex-1 items-center justify-center active:opacity-60">
      {joinsBefore && (
        <View className="absolute left-0 top-1 h-10 w-1/2 bg-info-soft" />
      )}
      {joinsAfter && (
        <View className="absolute right-0 top-1 h-10 w-1/2 bg-info-soft" />
      )}
      <View className={disc({today, chosen})}>
        <Text className={number({closed: outOfBounds, unavailable, chosen})}>
          {formatDay(day, 'D')}
        </Text>
      </View>
    </Pressable>
  );
}
