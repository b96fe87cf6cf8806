import type {ReactNode} from 'react';
import {View} from 'react-native';
import {formatSlot, slotMinutes, WEEKDAYS} from '@domain/providers/schedule';
import {formatMinutes} from '@domain/time';
import {Button} from '@/shared/ui/Button';
import {Notice} from '@/shared/ui/Notice';
import {Text} from '@/shared/ui/Text';
import {TimeField} from '@/shared/ui/TimeField';
import {useHoursForm, type HoursEdit} from '../model/useHoursForm';
import type {Schedule} from '../model/useSchedule';
import {WeekdayPicker} from './WeekdayPicker';

interface Props {
  edit: HoursEdit;
  schedule: Schedule;
}

export function HoursForm({edit, schedule}: Props): ReactNode {
  const {weekdays, setWeekdays, times, setTimes, save, remove, error} =
    useHoursForm(edit, schedule);
  const adding = edit.kind === 'add';
  return (
    <>
      {adding && (
        <WeekdayPicker
          options={WEEKDAYS}
          value={weekdays}
          onChange={setWeekdays}
        />
      )}
      <View className="flex-row flex-wrap gap-3">
        <TimeField
          label="From"
          className="min-w-[45%] grow"
          value={times.start}
          onChange={start => setTimes({...times, start})}
        />
        <TimeField
          label="Until"
          className="min-w-[45%] grow"
          value={times.end}
          onChange={end => setTimes({...times, end})}
        />
      </View>
      <Text variant="caption">
        {formatSlot(times)} · {formatMinutes(slotMinutes(times))}
      </Text>
      {schedule.weeklyMinutes === 0 && (
        <Notice message="Once you save hours, a day with none is a day off." />
      )}
      {!!error && <Notice tone="danger" message={error} />}
      <View className="flex-row flex-wrap gap-2">
        {!adding && (
          <Button
            variant="danger"
            label="Remove"
            className="grow"
            disabled={!schedule.editable}
            onPress={remove}
          />
        )}
        <Button
          label="Save hours"
          className="grow-[2]"
          disabled={!schedule.editable || weekdays.length === 0}
          onPress={save}
        />
      </View>
    </>
  );
}
