import {chunk, clamp} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {
  addDays,
  dayOf,
  eachDay,
  formatDay,
  instantOf,
  monthOf,
  weekOf,
  type Day,
} from '@domain/time';
import {serverNow} from '../clock/serverClock';
import {CalendarDay} from './CalendarDay';
import type {DayRange} from './dayRange';
import {IconButton} from './IconButton';
import {Text} from './Text';

/** Seven days of 48 points, inside a card's border and a page's margins. */
const ROOMY_WIDTH = 7 * 48 + 2 * (1 + 16);

/** On a narrow phone, the days need the margins too. */
export const useEdgeToEdgeCalendar = (): boolean =>
  useWindowDimensions().width < ROOMY_WIDTH;

interface Props {
  min?: Day;
  max?: Day;
  selected?: readonly Day[];
  range?: DayRange | null;
  /** Struck through, and closed to taps. */
  unavailable?: readonly Day[];
  /** Without it, the calendar is only for reading. */
  onPick?: (day: Day) => unknown;
}

export function Calendar({
  min = '2000-01-01',
  max = '2999-12-31',
  selected = [],
  range,
  unavailable = [],
  onPick,
}: Props): ReactNode {
  const edgeToEdge = useEdgeToEdgeCalendar();
  const today = dayOf(serverNow());
  const [month, setMonth] = useState(() => {
    const wanted = instantOf(range?.start ?? selected[0] ?? today);
    return monthOf(dayOf(clamp(wanted, instantOf(min), instantOf(max))));
  });
  const nextMonth = monthOf(addDays(month, 31));
  const lastWeek = weekOf(addDays(nextMonth, -1));
  const weeks = chunk(eachDay(weekOf(month), addDays(lastWeek, 6)), 7);
  const inRange = (day: Day): boolean =>
    !!range?.end && range.start <= day && day <= range.end;

  return (
    <View className={edgeToEdge ? '-mx-4' : ''}>
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-left"
          label="Previous month"
          disabled={month <= min}
          onPress={() => setMonth(monthOf(addDays(month, -1)))}
        />
        <Text
          accessibilityLiveRegion="polite"
          variant="strong"
          className="flex-1 text-center">
          {formatDay(month, 'MMMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          disabled={nextMonth > max}
          onPress={() => setMonth(nextMonth)}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {weeks[0]?.map(day => (
          <Text
            key={day}
            variant="small"
            tone="muted"
            className="flex-1 text-center">
            {formatDay(day, 'dd')}
          </Text>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} className="flex-row">
          {week.map(day =>
            monthOf(day) === month ? (
              <CalendarDay
                key={day}
                day={day}
                today={day === today}
                chosen={[...selected, range?.start, range?.end].includes(day)}
                joinsBefore={inRange(day) && day !== range?.start}
                joinsAfter={inRange(day) && day !== range?.end}
                outOfBounds={day < min || day > max}
                unavailable={unavailable.includes(day)}
                onPick={onPick}
              />
            ) : (
              <View key={day} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
