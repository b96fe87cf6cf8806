import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {parseRupees} from '@domain/input/rupees';
import {formatRupees, providerShare, type Paise} from '@domain/money';
import {FormField} from '@/shared/ui/FormField';
import {LABELS} from '../model/labels';
import type {CarControl} from '../model/useCarEditor';

function hintFor(typed: string, savedRate?: Paise): string {
  const rate = parseRupees(typed);
  if (!rate.ok) {
    return 'You keep 80% of it.';
  }
  const earned = `You earn ${formatRupees(providerShare(rate.value))} a day.`;
  return savedRate && savedRate !== rate.value
    ? `${earned} Requests already made keep their price.`
    : earned;
}

interface Props {
  control: CarControl;
  savedRate?: Paise;
}

export function RateField({control, savedRate}: Props): ReactNode {
  const typed = useWatch({control, name: 'dailyRate'});
  return (
    <FormField
      control={control}
      name="dailyRate"
      label={LABELS.dailyRate}
      prefix="₹"
      inputMode="decimal"
      hint={hintFor(typed, savedRate)}
    />
  );
}
