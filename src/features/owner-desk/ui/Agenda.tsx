import type {ComponentType, ReactNode} from 'react';
import type {Rental} from '@domain/rentals/rental';
import {Card} from '@/shared/ui/Card';
import type {IconName} from '@/shared/ui/Icon';
import {Row} from '@/shared/ui/Row';
import {Section} from '@/shared/ui/Section';

const SHOWN = 3;

interface Props {
  title: string;
  rentals: Rental[];
  card: ComponentType<{rental: Rental}>;
  none?: {icon: IconName; title: string};
  /** With it, only the first few are drawn. */
  onSeeAll?: () => void;
}

export function Agenda({
  title,
  rentals,
  card: RentalCard,
  none,
  onSeeAll,
}: Props): ReactNode {
  const seeAll =
    onSeeAll && rentals.length > SHOWN
      ? {label: `See all ${rentals.length}`, onPress: onSeeAll}
      : undefined;
  return (
    <Section title={title} action={seeAll}>
      {(seeAll ? rentals.slice(0, SHOWN) : rentals).map(rental => (
        <RentalCard key={rental.id} rental={rental} />
      ))}
      {none && rentals.length === 0 && (
        <Card variant="rows">
          <Row {...none} tone="neutral" />
        </Card>
      )}
    </Section>
  );
}
