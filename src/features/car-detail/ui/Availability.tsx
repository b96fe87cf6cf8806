import type {ReactNode} from 'react';
import type {RentalCar} from '@domain/rentals/car';
import {rentableDays, takenDates} from '@domain/rentals/period';
import type {WantedPeriod} from '@/entities/car/model/wantedPeriod';
import {serverNow} from '@/shared/clock/serverClock';
import {Calendar} from '@/shared/ui/Calendar';
import {CalendarCard} from '@/shared/ui/CalendarCard';
import {Section} from '@/shared/ui/Section';
import {Text} from '@/shared/ui/Text';
import {useTappedDates} from '../model/useTappedDates';

export function Availability({
  car,
  ...wanted
}: WantedPeriod & {car: RentalCar}): ReactNode {
  const tapped = useTappedDates(wanted);
  const note = tapped.range.end
    ? (wanted.problem ?? 'Dates that are crossed out are taken.')
    : 'Now tap the return date.';
  return (
    <Section title="Availability">
      <CalendarCard>
        <Calendar
          // New dates turn it to their month.
          key={wanted.period.scheduledAt}
          {...rentableDays(serverNow())}
          {...tapped}
          unavailable={takenDates(car)}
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
