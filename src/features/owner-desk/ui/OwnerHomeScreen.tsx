import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {FirstCar} from '@/entities/car/ui/FirstCar';
import {StandingNotice} from '@/entities/provider/ui/StandingNotice';
import {Screen} from '@/shared/ui/Screen';
import {useOwnerHome} from '../model/useOwnerHome';
import {Agenda} from './Agenda';
import {FleetSummary} from './FleetSummary';
import {MeetingCard} from './MeetingCard';
import {RequestCard} from './RequestCard';

export function OwnerHomeScreen(): ReactNode {
  const {navigate} = useNavigation();
  const home = useOwnerHome();
  return (
    <Screen>
      <StandingNotice kind="owner" />
      {home.cars?.length === 0 ? (
        <FirstCar />
      ) : (
        <>
          <FleetSummary
            {...home}
            onPress={() => navigate('Main', {screen: 'Vehicles'})}
          />
          <Agenda
            title="Needs an answer"
            rentals={home.requests}
            card={RequestCard}
            none={{icon: 'inbox-outline', title: 'No request is waiting'}}
            onSeeAll={() => navigate('Main', {screen: 'Requests'})}
          />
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
