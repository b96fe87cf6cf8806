import {useState, type ReactNode} from 'react';
import {formatDay, type Day} from '@domain/time';
import {Calendar} from './Calendar';
import type {FieldProps} from './Field';
import {PickerField} from './PickerField';
import {Sheet} from './Sheet';

interface Props extends FieldProps {
  value: Day | null | undefined;
  onChange: (day: Day) => void;
  min?: Day;
  max?: Day;
}

export function DateField({
  value,
  onChange,
  min,
  max,
  ...field
}: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        icon="calendar-outline"
        value={value && formatDay(value)}
        placeholder="Choose a date"
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        icon="calendar-outline"
        title={field.label}>
        <Calendar
          min={min}
          max={max}
          selected={value ? [value] : []}
          onPick={day => {
            onChange(day);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
