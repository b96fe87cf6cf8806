import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {FirstCar} from '@/entities/car/ui/FirstCar';
import {StandingNotice} from '@/entities/provider/ui/StandingNotice';
import {useOnline} from '@/shared/connectivity/connectivity';
import {Screen} from '@/shared/ui/Screen';
import {useOwnerHome} from '../model/useOwnerHome';
import {Agenda} from './Agenda';
import {FleetSummary} from './FleetSummary';
import {MeetingCard} from './MeetingCard';
import {RequestCard} from './RequestCard';

export function OwnerHomeScreen(): ReactNode {
  const {navigate} = useNavigation();
  const home = useOwnerHome();
  const online = useOnline();
  // A request has a deadline, so it goes above the summary.
  const asked = home.requests.length > 0;
  const summary = (
    <FleetSummary
      {...home}
      onSeeCars={() => navigate('Main', {screen: 'Vehicles'})}
    />
  );
  return (
    <Screen>
      <StandingNotice kind="owner" />
      {home.cars?.length === 0 ? (
        <FirstCar />
      ) : (
        <>
          {!asked && summary}
          <Agenda
            title="Needs an answer"
            rentals={home.requests}
            card={RequestCard}
            none={
              online
                ? {icon: 'inbox-outline', title: 'No request is waiting'}
                : {
                    icon: 'cloud-off-outline',
                    title: 'New requests show when the network is back',
                  }
            }
            onSeeAll={() => navigate('Main', {screen: 'Requests'})}
          />
          {asked && summary}
          <Agenda
            title="Today"
            rentals={home.today}
            card={MeetingCard}
            none={{
              icon: 'calendar-check-outline',
              title: 'No hand-over or return today',
            }}
          />
          {home.later.length > 0 && (
            <Agenda
              title="Coming up"
              rentals={home.later}
              card={MeetingCard}
              onSeeAll={() => navigate('Main', {screen: 'Orders'})}
            />
          )}
        </>
      )}
    </Screen>
  );
}
