import type {Preferences} from '@domain/accounts/user';
import {savePreferences} from '@/entities/account/api/preferences';
import {messageOf} from '@/shared/actions/failure';
import {toast} from '@/shared/ui/toast';

/** The choice shows at once, as Firestore's listeners include writes on their way. */
export function changePreference(change: Partial<Preferences>): void {
  savePreferences(change).catch(error => toast(messageOf(error)));
}
