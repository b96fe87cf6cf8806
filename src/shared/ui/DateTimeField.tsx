import {useImperativeHandle, useState, type ReactNode, type Ref} from 'react';
import {
  dayOf,
  formatDay,
  formatMoment,
  type Day,
  type Instant,
} from '@domain/time';
import {serverNow} from '../clock/serverClock';
import {useCramped} from '../theme/appearance';
import {Button} from './Button';
import {Calendar} from './Calendar';
import type {FieldProps} from './Field';
import {PickerField} from './PickerField';
import {Row} from './Row';
import {Sheet} from './Sheet';
import {TIME_STEP, TimeGrid} from './TimeGrid';

interface Picking {
  value: Instant | null | undefined;
  onChange: (at: Instant) => void;
  min?: Instant;
  max?: Instant;
}

function DayThenTime({value, onChange, min, max}: Picking): ReactNode {
  const [day, setDay] = useState<Day | null>(null);
  const pattern = useCramped() ? undefined : 'dddd, D MMMM';
  return day ? (
    <>
      <Row
        title={formatDay(day, pattern)}
        trailing={
          <Button
            variant="link"
            label="Change date"
            onPress={() => setDay(null)}
          />
        }
      />
      <TimeGrid day={day} value={value} min={min} max={max} onPick={onChange} />
    </>
  ) : (
    <Calendar
      // Late at night, the first half hour on offer is tomorrow's.
      min={min ? dayOf(Math.ceil(min / TIME_STEP) * TIME_STEP) : undefined}
      max={max ? dayOf(max) : undefined}
      selected={value ? [dayOf(value)] : []}
      onPick={setDay}
    />
  );
}

export interface Openable {
  open: () => void;
}

export function DateTimeField({
  ref,
  value,
  onChange,
  min,
  max,
  ...field
}: Picking & FieldProps & {ref?: Ref<Openable>}): ReactNode {
  const [open, setOpen] = useState(false);
  useImperativeHandle(ref, () => ({open: () => setOpen(true)}), []);
  return (
    <>
      <PickerField
        {...field}
        icon="calendar-clock-outline"
        value={value ? formatMoment(value, serverNow()) : null}
        placeholder="Choose a date and time"
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        icon="calendar-clock-outline"
        title={field.label}>
        <DayThenTime
          {...{value, min, max}}
          onChange={at => {
            onChange(at);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
