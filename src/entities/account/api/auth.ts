import {onAuthStateChanged, signInWithCustomToken} from 'firebase/auth';
import {Unreachable} from '@/shared/actions/failure';
import {call} from '@/shared/firebase/call';
import {firebase} from '@/shared/firebase/client';
import type {Stop} from '@/shared/firebase/listen';

export async function signIn(phone: string, code: string): Promise<void> {
  const {token} = await call('verifyCode', {phone, code});
  await signInWithCustomToken(firebase().auth, token).catch(error => {
    throw new Unreachable(error);
  });
}

export const endSignIn = (): Promise<void> => firebase().auth.signOut();

export const watchSignIn = (listener: (uid: string | null) => void): Stop =>
  onAuthStateChanged(firebase().auth, user => listener(user?.uid ?? null));
