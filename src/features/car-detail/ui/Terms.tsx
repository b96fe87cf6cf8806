import {Fragment, type ReactNode} from 'react';
import {TIMES} from '@domain/limits';
import {HOUR} from '@domain/time';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Divider';
import {Row} from '@/shared/ui/Row';
import {Section} from '@/shared/ui/Section';

const TERMS = [
  {
    icon: 'timer-sand',
    title: `An answer within ${TIMES.rentalRequest / HOUR} hours`,
    subtitle:
      'You pay now. If the owner declines or doesn’t answer, you get it all back.',
  },
  {
    icon: 'cash-refund',
    title: 'Free to cancel until approved',
    subtitle: 'After that, cancelling costs 10% of the rent.',
  },
  {
    icon: 'map-marker-outline',
    title: 'Address once approved',
    subtitle: 'You then see the plate and where to collect the car.',
  },
  {
    icon: 'card-account-details-outline',
    title: 'You drive it yourself',
    subtitle: 'Bring your driving licence to the hand-over.',
  },
  {
    icon: 'camera-outline',
    title: 'A record for both of you',
    subtitle: 'Odometer, fuel and photos, at hand-over and at return.',
  },
] as const;

export function Terms(): ReactNode {
  return (
    <Section title="Good to know">
      <Card variant="rows">
        {TERMS.map((term, index) => (
          <Fragment key={term.icon}>
            {index > 0 && <Divider />}
            <Row {...term} />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
