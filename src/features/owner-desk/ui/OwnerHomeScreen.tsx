import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {FirstCar} from '@/entities/car/ui/FirstCar';
import {useProfile} from '@/entities/provider/model/profiles';
import {NotYetApplied} from '@/entities/provider/ui/NotYetApplied';
import {StandingNotice} from '@/entities/provider/ui/StandingNotice';
import {useOnline} from '@/shared/connectivity/connectivity';
import {Card} from '@/shared/ui/Card';
import {Row} from '@/shared/ui/Row';
import {Screen} from '@/shared/ui/Screen';
import {useOwnerHome} from '../model/useOwnerHome';
import {Agenda} from './Agenda';
import {FleetSummary} from './FleetSummary';
import {MeetingCard} from './MeetingCard';
import {RequestCard} from './RequestCard';

const NO_REQUEST = {
  icon: 'inbox-outline',
  title: 'No request is waiting',
} as const;
const NO_NETWORK = {
  icon: 'cloud-off-outline',
  title: 'New requests show when the network is back',
} as const;

/** What is due goes above the summary, and the rest below it. */
export function OwnerHomeScreen(): ReactNode {
  const {navigate} = useNavigation();
  const home = useOwnerHome();
  const online = useOnline();
  const profile = useProfile('owner');
  if (profile === null) {
    return <NotYetApplied kind="owner" />;
  }
  return (
    <Screen>
      <StandingNotice kind="owner" />
      {home.cars?.length === 0 ? (
        <FirstCar />
      ) : (
        <>
          <Agenda
            title="Needs an answer"
            rentals={home.requests}
            card={RequestCard}
            onSeeAll={() => navigate('Main', {screen: 'Requests'})}
          />
          <Agenda title="Today" rentals={home.today} card={MeetingCard} />
          <FleetSummary
            {...home}
            onSeeCars={() => navigate('Main', {screen: 'Vehicles'})}
          />
          {home.requests.length === 0 && (
            <Card variant="rows">
              <Row {...(online ? NO_REQUEST : NO_NETWORK)} tone="neutral" />
            </Card>
          )}
          <Agenda
            title="Coming up"
            rentals={home.later}
            card={MeetingCard}
            onSeeAll={() => navigate('Main', {screen: 'Orders'})}
          />
        </>
      )}
    </Screen>
  );
}
