import {useState, type ReactNode} from 'react';
import {clockTimeOf, formatTime, instantOf, type ClockTime} from '@domain/time';
import type {FieldProps} from './Field';
import {PickerField} from './PickerField';
import {Sheet} from './Sheet';
import {TimeGrid} from './TimeGrid';

// India's clock never changes, so one day's times are every day's.
const ANY_DAY = '2000-01-01';

interface Props extends FieldProps {
  value: ClockTime | null | undefined;
  onChange: (time: ClockTime) => void;
}

export function TimeField({value, onChange, ...field}: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const at = value ? instantOf(ANY_DAY, value) : null;
  return (
    <>
      <PickerField
        {...field}
        icon="clock-outline"
        value={at ? formatTime(at) : null}
        placeholder="Choose a time"
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        icon="clock-outline"
        title={field.label}>
        <TimeGrid
          day={ANY_DAY}
          value={at}
          onPick={picked => {
            onChange(clockTimeOf(picked));
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
