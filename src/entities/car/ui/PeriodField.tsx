import {useImperativeHandle, useState, type ReactNode, type Ref} from 'react';
import {Pressable} from 'react-native';
import type {RentalCar} from '@domain/rentals/car';
import type {Openable} from '@/shared/ui/DateTimeField';
import {Field, fieldBox} from '@/shared/ui/Field';
import {Sheet} from '@/shared/ui/Sheet';
import type {WantedPeriod} from '../model/wantedPeriod';
import {PeriodPicker} from './PeriodPicker';
import {PeriodSummary, spokenPeriod} from './PeriodSummary';

const LABEL = 'Dates and times';

interface Props extends WantedPeriod {
  /** Its taken dates can't be chosen. */
  car?: RentalCar;
  hint?: string;
  ref?: Ref<Openable>;
}

export function PeriodField({
  period,
  problem,
  change,
  car,
  hint,
  ref,
}: Props): ReactNode {
  const [open, setOpen] = useState(false);
  useImperativeHandle(ref, () => ({open: () => setOpen(true)}), []);
  return (
    <>
      <Field label={LABEL} hideLabel hint={hint} error={problem}>
        <Pressable
          role="button"
          aria-label={`${LABEL}: ${spokenPeriod(period)}`}
          onPress={() => setOpen(true)}
          className={fieldBox({
            invalid: !!problem,
            class: 'py-2 active:bg-inset',
          })}>
          <PeriodSummary period={period} />
        </Pressable>
      </Field>
      <Sheet
        icon="calendar-range"
        title={LABEL}
        open={open}
        onClose={() => setOpen(false)}>
        <PeriodPicker
          from={period}
          car={car}
          onPick={picked => {
            change(picked);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
