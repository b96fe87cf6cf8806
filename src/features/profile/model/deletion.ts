import {signOut} from '@/entities/account/model/signOut';
import {call} from '@/shared/firebase/call';
import {toast} from '@/shared/ui/toast';

export async function deleteAccount(): Promise<void> {
  const {outcome} = await call('deleteAccount', {});
  if (outcome === 'deleted') {
    await signOut();
    toast('Your account has been deleted.');
  }
}

export const keepAccount = (): Promise<unknown> => call('keepAccount', {});
