import type {ReactNode} from 'react';
import type {Rental} from '@domain/rentals/rental';
import {InspectionRecord} from '@/entities/car/ui/InspectionRecord';
import {Section} from '@/shared/ui/Section';

export function Records({rental}: {rental: Rental}): ReactNode {
  return (
    rental.handover && (
      <Section title="Condition of the car">
        <InspectionRecord rental={rental} stage="handover" />
        <InspectionRecord rental={rental} stage="return" />
      </Section>
    )
  );
}
