import type {ReactNode} from 'react';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Loading} from '@/shared/ui/Loading';
import {useOnboarding} from '../model/useOnboarding';
import {ApplicationForm} from './ApplicationForm';
import {ApplicationStatus} from './ApplicationStatus';

export function OnboardingScreen(props: ScreenProps<'Onboarding'>): ReactNode {
  const {profile, showsForm, edit, stopEditing, goHome} = useOnboarding(props);
  if (showsForm) {
    return (
      <ApplicationForm kind={props.route.params.kind} onSent={stopEditing} />
    );
  }
  return profile ? (
    <ApplicationStatus profile={profile} onEdit={edit} onDone={goHome} />
  ) : (
    <Loading />
  );
}
