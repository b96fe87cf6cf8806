import type {ReactNode} from 'react';
import {weekdayName} from '@domain/providers/schedule';
import {Sheet} from '@/shared/ui/Sheet';
import type {Edit, Schedule} from '../model/useSchedule';
import {CopyForm} from './CopyForm';
import {HoursForm} from './HoursForm';

function titleOf(edit: Edit): string {
  switch (edit.kind) {
    case 'add':
      return 'Add hours';
    case 'change':
      return `${weekdayName(edit.slot.weekday)}’s hours`;
    case 'copy':
      return `Copy ${weekdayName(edit.weekday)}`;
  }
}

export function EditSheet({schedule}: {schedule: Schedule}): ReactNode {
  const {edit, editing, close} = schedule;
  return (
    <Sheet
      key={JSON.stringify(edit)}
      open={editing}
      onClose={close}
      icon="calendar-clock"
      title={titleOf(edit)}>
      {edit.kind === 'copy' ? (
        <CopyForm from={edit.weekday} schedule={schedule} />
      ) : (
        <HoursForm edit={edit} schedule={schedule} />
      )}
    </Sheet>
  );
}
