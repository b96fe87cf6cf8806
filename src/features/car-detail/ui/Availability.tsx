import type {ReactNode} from 'react';
import type {RentalCar} from '@domain/rentals/car';
import {takenDates} from '@domain/rentals/dates';
import {rentableDays} from '@domain/rentals/period';
import type {WantedPeriod} from '@/entities/car/model/wantedPeriod';
import {serverNow} from '@/shared/clock/serverClock';
import {Calendar} from '@/shared/ui/Calendar';
import {CalendarCard} from '@/shared/ui/CalendarCard';
import {Section} from '@/shared/ui/Section';
import {Text} from '@/shared/ui/Text';
import {useTappedDates} from '../model/useTappedDates';

const HINT = 'Tap a pick-up date, then a return date.';
const TAKEN_HINT = `${HINT} Those crossed out are taken.`;

export function Availability({
  car,
  ...wanted
}: WantedPeriod & {car: RentalCar}): ReactNode {
  const tapped = useTappedDates(wanted);
  const bounds = rentableDays(serverNow());
  const taken = takenDates(car).filter(day => day >= bounds.min);
  const note = tapped.range.end
    ? (wanted.problem ?? (taken.length > 0 ? TAKEN_HINT : HINT))
    : 'Now tap the return date.';
  return (
    <Section title="Availability">
      <CalendarCard>
        <Calendar
          // New dates turn it to their month.
          key={wanted.period.scheduledAt}
          {...bounds}
          {...tapped}
          unavailable={taken}
        />
        <Text
          variant="caption"
          tone={note === wanted.problem ? 'danger' : 'muted'}
          className="px-4 pb-2 text-center">
          {note}
        </Text>
      </CalendarCard>
    </Section>
  );
}
