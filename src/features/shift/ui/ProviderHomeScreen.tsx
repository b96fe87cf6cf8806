import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {OrderCard} from '@/entities/order/ui/OrderCard';
import {UnsentNotice} from '@/entities/order/ui/UnsentNotice';
import {LocationNotice} from '@/entities/provider/ui/LocationNotice';
import {NotYetApplied} from '@/entities/provider/ui/NotYetApplied';
import {StandingNotice} from '@/entities/provider/ui/StandingNotice';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';
import {Section} from '@/shared/ui/Section';
import {Toggle} from '@/shared/ui/Toggle';
import {useShift} from '../model/useShift';
import {DutyCard} from './DutyCard';
import {TodayCard} from './TodayCard';

export function ProviderHomeScreen(): ReactNode {
  const navigation = useNavigation();
  const {kind, profile, job, obstacle, hint, resumes, setOnline} = useShift();
  if (profile === null) {
    return <NotYetApplied kind={kind} />;
  }
  return (
    <Screen
      footer={
        <>
          {!!setOnline.error && (
            <Notice tone="danger" message={setOnline.error} />
          )}
          <Toggle
            main
            icon="power"
            label={profile?.online ? 'Online' : 'Go online'}
            hint={obstacle ?? hint}
            value={profile?.online ?? false}
            disabled={obstacle !== null}
            onChange={setOnline.run}
          />
        </>
      }>
      <StandingNotice kind={kind} />
      <LocationNotice />
      <UnsentNotice />
      {!!resumes && (
        <Notice
          icon="calendar-clock"
          title="Outside your working hours"
          message={`Offers start again ${resumes}.`}
          action={{
            label: 'Change hours',
            onPress: () => navigation.navigate('Main', {screen: 'Schedule'}),
          }}
        />
      )}
      {job && (
        <Section title="Your job">
          <OrderCard order={job} />
        </Section>
      )}
      <TodayCard />
      {profile && !job && (
        <DutyCard profile={profile} outsideHours={resumes !== null} />
      )}
    </Screen>
  );
}
