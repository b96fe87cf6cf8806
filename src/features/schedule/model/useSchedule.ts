import {sortBy, sumBy} from 'es-toolkit';
import {useState} from 'react';
import type {Slot} from '@domain/providers/hours';
import {slotMinutes} from '@domain/providers/schedule';
import {useUid} from '@/entities/account/model/account';
import {saveAvailability} from '@/entities/provider/api/availability';
import {availabilityOf} from '@/entities/provider/api/queries';
import {hoursOf, useProfiles} from '@/entities/provider/model/profiles';
import {useOnline} from '@/shared/connectivity/connectivity';
import {useLiveQuery, type LoadStatus} from '@/shared/firebase/useLive';

export type Times = Omit<Slot, 'weekday'>;

export type Edit =
  | {kind: 'add'; weekdays: number[]}
  | {kind: 'change'; slot: Slot}
  | {kind: 'copy'; weekday: number};

export interface Schedule {
  slotsOn: (weekday: number) => Slot[];
  weeklyMinutes: number;
  editable: boolean;
  /** Until it is `ready`, the hours are those that the phone last knew. */
  status: LoadStatus;
  retry: () => void;
  /** The latest edit. It stays once it is closed, for its sheet to slide away with. */
  edit: Edit;
  editing: boolean;
  begin: (edit: Edit) => void;
  close: () => void;
  /** Puts the times on those days, in place of the slot being changed. */
  put: (weekdays: number[], times: Times) => Promise<void>;
  /** Gives those days the same hours as another, in place of their own. */
  copy: (from: number, to: number[]) => Promise<void>;
}

export function useSchedule(): Schedule {
  const uid = useUid();
  const {data: stored, ...live} = useLiveQuery(
    uid ? availabilityOf(uid) : null,
  );
  const lastKnown = useProfiles(hoursOf);
  const status = useOnline() ? live.status : 'offline';
  const [edit, setEdit] = useState<Edit>({kind: 'add', weekdays: []});
  const [editing, setEditing] = useState(false);

  const slots: Slot[] = stored ?? lastKnown;
  const slotsOn = (weekday: number): Slot[] =>
    sortBy(
      slots.filter(slot => slot.weekday === weekday),
      ['start'],
    );
  const save = (week: Slot[]): Promise<void> =>
    saveAvailability(uid, stored ?? [], week);
  const isBeingChanged = ({weekday, start}: Slot): boolean =>
    edit.kind === 'change' &&
    edit.slot.weekday === weekday &&
    edit.slot.start === start;

  return {
    slotsOn,
    weeklyMinutes: sumBy(slots, slotMinutes),
    editable: status === 'ready',
    status,
    retry: live.retry,
    edit,
    editing,
    begin(next) {
      setEdit(next);
      setEditing(true);
    },
    close: () => setEditing(false),
    put: (weekdays, {start, end}) =>
      save([
        ...slots.filter(slot => !isBeingChanged(slot)),
        ...weekdays.map(weekday => ({weekday, start, end})),
      ]),
    copy: (from, to) =>
      save([
        ...slots.filter(({weekday}) => !to.includes(weekday)),
        ...to.flatMap(weekday =>
          slotsOn(from).map(slot => ({...slot, weekday})),
        ),
      ]),
  };
}
