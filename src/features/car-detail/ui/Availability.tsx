import type {ReactNode} from 'react';
import type {RentalCar} from '@domain/rentals/car';
import {
  rentableDays,
  takenDates,
  type RentalPeriod,
} from '@domain/rentals/period';
import {dayOf} from '@domain/time';
import {serverNow} from '@/shared/clock/serverClock';
import {Calendar} from '@/shared/ui/Calendar';
import {Card} from '@/shared/ui/Card';
import {Section} from '@/shared/ui/Section';
import {Text} from '@/shared/ui/Text';

interface Props {
  car: RentalCar;
  period: RentalPeriod;
}

export function Availability({car, period}: Props): ReactNode {
  const start = dayOf(period.scheduledAt);
  return (
    <Section title="Availability">
      <Card className="gap-1 px-2 pt-1">
        <Calendar
          // New dates turn it to their month.
          key={start}
          {...rentableDays(serverNow())}
          range={{start, end: dayOf(period.returnAt)}}
          unavailable={takenDates(car)}
        />
        <Text variant="caption" className="text-center">
          Dates that are crossed out are taken.
        </Text>
      </Card>
    </Section>
  );
}
