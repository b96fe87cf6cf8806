import {signInWithCustomToken} from 'firebase/auth';
import {switchRole, useAccount} from '@/entities/account/model/account';
import {signOut} from '@/entities/account/model/signOut';
import {probeStream} from '@/shared/firebase/streams';
import {useAppearance} from '@/shared/theme/appearance';
import type {Role} from '@domain/accounts/user';
import {askDesk} from '../desk/client';
import {screen} from './screen';
import {started} from './standIns/backend';
import {device} from './standIns/device';
import {driveTo, placeAt, setMocked} from './standIns/gps';
import {setNetwork} from './standIns/network';

const DRIVE_SECONDS = 20;

/** Skips the sign-in screens with a token such as they would have got. */
async function signInAs(login: {phone: string; role: Role}): Promise<void> {
  const {auth} = await started;
  const token = await askDesk('signInToken', login.phone);
  await auth.authStateReady();
  if (auth.currentUser) {
    await signOut();
  }
  await new Promise<void>((resolve, reject) => {
    const stop = useAccount.subscribe(({user}) => {
      if (user?.phone === login.phone) {
        stop();
        switchRole(login.role);
        resolve();
      }
    });
    signInWithCustomToken(auth, token).catch(reject);
  });
}

async function driveToNextStop(seconds = DRIVE_SECONDS): Promise<void> {
  const stop = await askDesk('nextStop', useAccount.getState().uid ?? '');
  if (!stop) {
    throw new Error('Accept a job first. This phone has no stop to drive to.');
  }
  driveTo(stop, seconds);
}

/** Closes the app, and waits until Firestore has heard that its listeners are gone. */
async function hangUp(): Promise<void> {
  screen.unmount();
  await probeStream();
}

/** How the panel and the tests work a phone from outside its screen. */
export const remote = {
  started,
  device,
  account: useAccount,
  appearance: useAppearance,
  signInAs,
  hangUp,
  setNetwork,
  placeAt,
  setMocked,
  driveTo,
  driveToNextStop,
};

export type Remote = typeof remote;

declare global {
  interface Window {
    remote: Remote;
  }
}
