import type {ReactNode} from 'react';
import {JobOpener} from '@/features/job/ui/JobOpener';
import {OfferSheet} from '@/features/offer/ui/OfferSheet';
import {RefusedWorkSheet} from '@/features/refused-work/ui/RefusedWorkSheet';
import {OnDuty} from '@/features/shift/ui/OnDuty';
import {useFirstOnboarding} from '@/features/profile-setup/model/useFirstOnboarding';
import {useResumeTracking} from '@/features/tracking/model/resumeTracking';

/** What runs and shows on every screen behind the sign-in. */
export function WhileSignedIn(): ReactNode {
  useFirstOnboarding();
  useResumeTracking();
  return (
    <>
      <OnDuty />
      <JobOpener />
      <OfferSheet />
      <RefusedWorkSheet />
    </>
  );
}
