import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {RentalCar} from '@domain/rentals/car';
import {takenDates} from '@domain/rentals/dates';
import {daysCharged, type RentalPeriod} from '@domain/rentals/period';
import {formatDay} from '@domain/time';
import {counted} from '@domain/words';
import {useCramped} from '@/shared/theme/appearance';
import {Button} from '@/shared/ui/Button';
import {Calendar} from '@/shared/ui/Calendar';
import {Field} from '@/shared/ui/Field';
import {Icon} from '@/shared/ui/Icon';
import {Notice} from '@/shared/ui/Notice';
import {TimeField} from '@/shared/ui/TimeField';
import {usePeriodPicker} from '../model/usePeriodPicker';

interface Props {
  from: RentalPeriod;
  car?: RentalCar;
  onPick: (period: RentalPeriod) => void;
}

export function PeriodPicker({from, car, onPick}: Props): ReactNode {
  const {calendar, startTime, endTime, period, problem} = usePeriodPicker(
    from,
    car,
  );
  const {start, end} = calendar.range;
  // On a small phone, words around the times would push the button out of sight.
  const cramped = useCramped();
  const [startHint, endHint] = cramped
    ? []
    : [formatDay(start), end ? formatDay(end) : 'No date yet'];
  return (
    <>
      <View className={cramped ? '-mb-2 -mt-4' : ''}>
        <Calendar {...calendar} unavailable={car && takenDates(car)} />
      </View>
      <Field label="Times" hideLabel error={cramped ? problem : null}>
        <View
          className={`flex-row ${cramped ? 'items-center gap-1' : 'gap-3'}`}>
          <TimeField
            {...startTime}
            label="Pick-up time"
            hideLabel={cramped}
            hint={startHint}
            className="flex-1"
          />
          {cramped && <Icon name="arrow-right" size={20} />}
          <TimeField
            {...endTime}
            label="Return time"
            hideLabel={cramped}
            hint={endHint}
            className="flex-1"
          />
        </View>
      </Field>
      {/* In the button's place, it barely moves the calendar between two taps. */}
      {problem ? (
        !cramped && <Notice tone="danger" message={problem} />
      ) : (
        <Button
          label={
            period
              ? `Use these dates · ${counted(daysCharged(period), 'day')}`
              : 'Now tap the return date'
          }
          disabled={!period}
          onPress={() => period && onPick(period)}
        />
      )}
    </>
  );
}
