import {noop} from 'es-toolkit';
import {onlineKind} from '@/entities/provider/model/profiles';
import {isOnline} from '@/shared/connectivity/connectivity';
import {call} from '@/shared/firebase/call';
import {outbox, useOutbox} from '@/shared/outbox/outbox';
import {ports} from '@/shared/ports/ports';
import {clearKeptStores} from '@/shared/storage/keptStore';
import {endSignIn} from '../api/auth';

/** The job steps, photos and messages that signing out now would lose. */
export const useUnsentCount = (): number =>
  useOutbox(({waiting}) => waiting.filter(item => item.kind !== 'ping').length);

export async function forgetAccount(): Promise<void> {
  await Promise.all([
    clearKeptStores(),
    outbox.clear(),
    ports().handset.forgetSharedFiles().catch(noop),
  ]);
}

/** Works with no network too: the server passes over a provider who falls silent. */
export async function signOut(): Promise<void> {
  if (onlineKind() && isOnline()) {
    await call('goOffline', {}).catch(noop);
  }
  await Promise.all([forgetAccount(), endSignIn()]);
}
