import type {ComponentType, ReactNode} from 'react';
import type {Rental} from '@domain/rentals/rental';
import {Section} from '@/shared/ui/Section';

const SHOWN = 3;

interface Props {
  title: string;
  rentals: Rental[];
  card: ComponentType<{rental: Rental}>;
  /** With it, only the first few are drawn. */
  onSeeAll?: () => void;
}

export function Agenda({
  title,
  rentals,
  card: RentalCard,
  onSeeAll,
}: Props): ReactNode {
  if (rentals.length === 0) {
    return null;
  }
  const seeAll =
    onSeeAll && rentals.length > SHOWN
      ? {label: `See all ${rentals.length}`, onPress: onSeeAll}
      : undefined;
  return (
    <Section title={title} action={seeAll}>
      {(seeAll ? rentals.slice(0, SHOWN) : rentals).map(rental => (
        <RentalCard key={rental.id} rental={rental} />
      ))}
    </Section>
  );
}
