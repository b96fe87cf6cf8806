import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {formatSlot, slotMinutes, WEEKDAYS} from '@domain/providers/schedule';
import {formatMinutes} from '@domain/time';
import {useAction} from '@/shared/actions/useAction';
import {Button} from '@/shared/ui/Button';
import {Notice} from '@/shared/ui/Notice';
import {Text} from '@/shared/ui/Text';
import {TimeField} from '@/shared/ui/TimeField';
import type {Edit, Schedule, Times} from '../model/useSchedule';
import {WeekdayPicker} from './WeekdayPicker';

const USUAL: Times = {start: '09:00', end: '18:00'};

interface Props {
  edit: Exclude<Edit, {kind: 'copy'}>;
  schedule: Schedule;
}

export function HoursForm({edit, schedule}: Props): ReactNode {
  const adding = edit.kind === 'add';
  const [weekdays, setWeekdays] = useState(
    adding ? edit.weekdays : [edit.slot.weekday],
  );
  const [times, setTimes] = useState<Times>(adding ? USUAL : edit.slot);
  const put = useAction((days: number[]) =>
    schedule.put(days, times).then(schedule.close),
  );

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
      {!!put.error && <Notice tone="danger" message={put.error} />}
      <View className="flex-row flex-wrap gap-2">
        {!adding && (
          <Button
            variant="danger"
            label="Remove"
            className="grow"
            disabled={!schedule.editable}
            onPress={() => put.run([])}
          />
        )}
        <Button
          label="Save hours"
          className="grow-[2]"
          disabled={!schedule.editable || weekdays.length === 0}
          onPress={() => put.run(weekdays)}
        />
      </View>
    </>
  );
}
