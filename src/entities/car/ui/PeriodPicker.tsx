import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {RentalCar} from '@domain/rentals/car';
import {
  daysCharged,
  takenDates,
  type RentalPeriod,
} from '@domain/rentals/period';
import {formatDay} from '@domain/time';
import {counted} from '@domain/words';
import {useCramped} from '@/shared/theme/appearance';
import {Button} from '@/shared/ui/Button';
import {Calendar} from '@/shared/ui/Calendar';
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
  // On a small phone, the dates under the times would push the button out of sight.
  const [startHint, endHint] = useCramped()
    ? []
    : [formatDay(start), end ? formatDay(end) : 'No date yet'];
  return (
    <>
      <Calendar {...calendar} unavailable={car && takenDates(car)} />
      <View className="flex-row gap-3">
        <TimeField
          {...startTime}
          label="Pick-up time"
          hint={startHint}
          className="flex-1"
        />
        <TimeField
          {...endTime}
          label="Return time"
          hint={endHint}
          className="flex-1"
        />
      </View>
      {!!problem && <Notice tone="danger" message={problem} />}
      <Button
        label={
          period
            ? `Use these dates · ${counted(daysCharged(period), 'day')}`
            : 'Now tap the return date'
        }
        disabled={!period || !!problem}
        onPress={() => period && onPick(period)}
      />
    </>
  );
}
