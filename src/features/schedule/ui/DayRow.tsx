import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {formatSlot, weekdayName} from '@domain/providers/schedule';
import {IconButton} from '@/shared/ui/IconButton';
import {Text} from '@/shared/ui/Text';
import type {Schedule} from '../model/useSchedule';

export function DayRow({
  weekday,
  schedule,
}: {
  weekday: number;
  schedule: Schedule;
}): ReactNode {
  const {slotsOn, weeklyMinutes, editable, begin} = schedule;
  const name = weekdayName(weekday);
  const slots = slotsOn(weekday);
  return (
    <View className="-mr-2 flex-row items-center gap-2 py-2">
      <Text variant="strong" className="min-w-12">
        {name.slice(0, 3)}
      </Text>
      <View className="flex-1 gap-2">
        {slots.length === 0 && (
          <Text tone="muted">
            {weeklyMinutes === 0 ? 'Any time' : 'Day off'}
          </Text>
        )}
        {slots.map(slot => (
          <Pressable
            key={slot.start}
            role="button"
            aria-label={`${name}, ${formatSlot(slot)}`}
            disabled={!editable}
            onPress={() => begin({kind: 'change', slot})}
            className="min-h-12 justify-center rounded-xl bg-success-soft px-3 py-1 active:opacity-70">
            <Text variant="label" tone="success">
              {formatSlot(slot).replace(/ (?=[ap]m)/g, '\u00A0')}
            </Text>
          </Pressable>
        ))}
      </View>
      {slots.length === 0 ? (
        <IconButton
          icon="plus"
          label={`Add hours on ${name}`}
          disabled={!editable}
          onPress={() => begin({kind: 'add', weekdays: [weekday]})}
        />
      ) : (
        <IconButton
          icon="content-copy"
          label={`Copy ${name} to other days`}
          disabled={!editable}
          onPress={() => begin({kind: 'copy', weekday})}
        />
      )}
    </View>
  );
}
