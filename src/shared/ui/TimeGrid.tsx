import {tva} from '@gluestack-ui/utils/nativewind-utils';
import {range} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {
  formatTime,
  HOUR,
  instantOf,
  MINUTE,
  type Day,
  type Instant,
} from '@domain/time';
import {Segments} from './Segments';
import {Text} from './Text';

export const TIME_STEP = 30 * MINUTE;
const QUARTER = 6 * HOUR;
const QUARTERS = ['Early', 'Morning', 'Afternoon', 'Evening'];

const slot = tva({
  base: 'min-h-12 grow basis-[30%] items-center justify-center rounded-xl border border-line active:opacity-70',
  variants: {
    chosen: {true: 'border-info bg-info'},
    disabled: {true: 'opacity-40'},
  },
});

interface Props {
  day: Day;
  value?: Instant | null;
  min?: Instant;
  max?: Instant;
  onPick: (at: Instant) => void;
}

/** The half hours of one day in India, a quarter of the day at a time. */
export function TimeGrid({
  day,
  value,
  min = -Infinity,
  max = Infinity,
  onPick,
}: Props): ReactNode {
  const allowed = (at: Instant): boolean => min <= at && at <= max;
  const quarters = QUARTERS.map((label, index) => {
    const start = instantOf(day) + index * QUARTER;
    const times = range(start, start + QUARTER, TIME_STEP);
    return {label, value: index, times, disabled: !times.some(allowed)};
  });
  const [shown, setShown] = useState(() => {
    const open = quarters.filter(quarter => !quarter.disabled);
    const withValue = open.find(({times}) => times.some(at => at === value));
    return (withValue ?? open.find(quarter => quarter.value > 0))?.value ?? 0;
  });

  return (
    <View className="gap-3">
      <Segments
        label="Part of the day"
        options={quarters}
        value={shown}
        onChange={setShown}
      />
      <View
        role="radiogroup"
        aria-label="Time"
        className="flex-row flex-wrap gap-2">
        {quarters[shown]?.times.map(at => (
          <Pressable
            key={at}
            role="radio"
            aria-checked={at === value}
            disabled={!allowed(at)}
            onPress={() => onPick(at)}
            className={slot({chosen: at === value, disabled: !allowed(at)})}>
            <Text variant="label" className={at === value ? 'text-card' : ''}>
              {formatTime(at)}
            </Text>
          </Pressable>
        ))}
      </View>
      <Text variant="small" tone="muted" className="text-center">
        India Standard Time
      </Text>
    </View>
  );
}
