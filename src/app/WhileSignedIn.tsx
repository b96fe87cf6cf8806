import type {ReactNode} from 'react';
import {useFirstOnboarding} from '@/features/profile-setup/model/useFirstOnboarding';

/** What runs and shows on every screen behind the sign-in. */
export function WhileSignedIn(): ReactNode {
  useFirstOnboarding();
  return null;
}
