import {useState} from 'react';
import {useAction} from '@/shared/actions/useAction';
import type {Edit, Schedule, Times} from './useSchedule';

const USUAL: Times = {start: '09:00', end: '18:00'};

export type HoursEdit = Exclude<Edit, {kind: 'copy'}>;

interface HoursForm {
  weekdays: number[];
  setWeekdays: (weekdays: number[]) => void;
  times: Times;
  setTimes: (times: Times) => void;
  save: () => Promise<unknown>;
  remove: () => Promise<unknown>;
  error: string | null;
}

export function useHoursForm(edit: HoursEdit, schedule: Schedule): HoursForm {
  const adding = edit.kind === 'add';
  const [weekdays, setWeekdays] = useState(
    adding ? edit.weekdays : [edit.slot.weekday],
  );
  const [times, setTimes] = useState<Times>(adding ? USUAL : edit.slot);
  const put = useAction((days: number[]) =>
    schedule.put(days, times).then(schedule.close),
  );

  return {
    weekdays,
    setWeekdays,
    times,
    setTimes,
    save: () => put.run(weekdays),
    remove: () => put.run([]),
    error: put.error,
  };
}
