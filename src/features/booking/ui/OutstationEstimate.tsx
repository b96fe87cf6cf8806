import type {ReactNode} from 'react';
import {View} from 'react-native';
import {nightsOf} from '@domain/fares/fare';
import type {Price} from '@domain/fares/quote';
import type {Route} from '@domain/fares/route';
import {formatMinutes} from '@domain/time';
import {counted} from '@domain/words';
import type {OutstationDraft} from '@/entities/order/model/drafts';
import {FareBreakdown} from '@/entities/order/ui/FareBreakdown';
import {Card} from '@/shared/ui/Card';
import {Section} from '@/shared/ui/Section';
import {Text} from '@/shared/ui/Text';
import {SelfDriveCard} from './SelfDriveCard';

function Figure({value, label}: {value: string; label: string}): ReactNode {
  return (
    <View accessible className="grow rounded-xl bg-inset px-3 py-2">
      <Text variant="strong">{value}</Text>
      <Text variant="small" tone="muted">
        {label}
      </Text>
    </View>
  );
}

interface Props {
  trip: OutstationDraft;
  route: Route;
  price: Price;
}

export function OutstationEstimate({trip, route, price}: Props): ReactNode {
  const {scheduledAt, returnAt, roundTrip} = trip;
  const nights =
    roundTrip && scheduledAt ? nightsOf({scheduledAt, returnAt}) : 0;
  return (
    <Section title="Estimate">
      <Card>
        <View className="flex-row flex-wrap gap-2">
          <Figure
            value={`${route.km.toFixed(1)} km`}
            label={roundTrip ? 'each way' : 'by road'}
          />
          <Figure
            value={formatMinutes(route.minutes)}
            label={roundTrip ? 'each way' : 'of driving'}
          />
          {roundTrip && (
            <Figure
              value={counted(nights, 'night')}
              label={nights === 0 ? 'no allowance' : 'away'}
            />
          )}
        </View>
        <FareBreakdown parts={price.parts} />
      </Card>
      <SelfDriveCard trip={trip} />
    </Section>
  );
}
