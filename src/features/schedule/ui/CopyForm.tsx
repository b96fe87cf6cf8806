import {without} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {formatSlot, WEEKDAYS} from '@domain/providers/schedule';
import {useAction} from '@/shared/actions/useAction';
import {Button} from '@/shared/ui/Button';
import {Notice} from '@/shared/ui/Notice';
import {Text} from '@/shared/ui/Text';
import type {Schedule} from '../model/useSchedule';
import {WeekdayPicker} from './WeekdayPicker';

export function CopyForm({
  from,
  schedule,
}: {
  from: number;
  schedule: Schedule;
}): ReactNode {
  const [weekdays, setWeekdays] = useState<number[]>([]);
  const copy = useAction(() =>
    schedule.copy(from, weekdays).then(schedule.close),
  );
  return (
    <>
      <Text tone="muted">
        The days that you choose get these hours in place of their own:{' '}
        {schedule.slotsOn(from).map(formatSlot).join(', ')}.
      </Text>
      <WeekdayPicker
        options={without(WEEKDAYS, from)}
        value={weekdays}
        onChange={setWeekdays}
      />
      {!!copy.error && <Notice tone="danger" message={copy.error} />}
      <Button
        label="Copy hours"
        disabled={!schedule.editable || weekdays.length === 0}
        onPress={copy.run}
      />
    </>
  );
}
