import type {ReactNode} from 'react';

/** What runs and shows on every screen behind the sign-in. */
export function WhileSignedIn(): ReactNode {
  return null;
}
