import {noop} from 'es-toolkit';
import {AppState} from 'react-native';
import {watchOrders} from '@/entities/order/model/watchOrders';
import {watchProvider} from '@/entities/provider/model/watchProvider';
import {
  connection,
  isOnline,
  watchNetwork,
  whenBackOnline,
} from '@/shared/connectivity/connectivity';
import {call} from '@/shared/firebase/call';
import {stopAll, watchDoc, type Stop} from '@/shared/firebase/listen';
import {outbox} from '@/shared/outbox/outbox';
import {runWhile} from '@/shared/storage/runWhile';
import {watchSignIn} from '../api/auth';
import {receiveUser, useAccount} from './account';
import {forgetAccount, signOut} from './signOut';

function askTheTime(): void {
  if (isOnline()) {
    call('hello', {}).catch(noop);
  }
}

async function admit(uid: string | null): Promise<void> {
  if (uid === null) {
    useAccount.setState({uid, user: null});
    return;
  }
  if (useAccount.getState().keptFor !== uid) {
    await forgetAccount();
  }
  useAccount.setState({uid, keptFor: uid});
}

function serve(uid: string): Stop {
  outbox.start();
  askTheTime();
  const foreground = AppState.addEventListener('change', state => {
    if (state === 'active') {
      connection.checkNow();
      outbox.flush();
      askTheTime();
    }
  });
  return stopAll(
    watchDoc('users', uid, user => (user ? receiveUser(user) : signOut())),
    watchOrders(uid),
    watchProvider(uid),
    whenBackOnline(outbox.flush),
    outbox.stop,
    () => foreground.remove(),
  );
}

/**
 * Runs all that listens for whoever is signed in. Call it once the kept stores
 * are open: it trusts them until Auth, which first asks the network, has spoken.
 */
export const startSession = (): Stop =>
  stopAll(
    watchNetwork(),
    watchSignIn(admit),
    runWhile(useAccount, ({uid}) => uid, serve),
  );
