import {ROLE_NAMES} from '@domain/accounts/user';
import {standingOf, type ProviderProfile} from '@domain/providers/provider';
import {notify} from '@/shared/actions/notify';
import {stopAll, watchQuery, type Stop} from '@/shared/firebase/listen';
import {runWhile} from '@/shared/storage/runWhile';
import {profilesOf} from '../api/queries';
import {watchOffer} from './offer';
import {onlineKind, useProfiles} from './profiles';
import {STANDING_NAMES} from './standingWords';

function announceDecision(profile: ProviderProfile): void {
  const before = useProfiles
    .getState()
    .profiles?.find(({id}) => id === profile.id);
  const {status, reason} = standingOf(profile);
  if (before && standingOf(before).status !== status && status !== 'pending') {
    notify({
      id: profile.id,
      title: `${ROLE_NAMES[profile.kind]} account: ${STANDING_NAMES[status].toLowerCase()}`,
      body: reason || 'Open Chowk to see what comes next.',
    });
  }
}

export const watchProvider = (uid: string): Stop =>
  stopAll(
    watchQuery(profilesOf(uid), profiles => {
      profiles.forEach(announceDecision);
      useProfiles.setState({profiles});
    }),
    runWhile(useProfiles, onlineKind, () => watchOffer(uid)),
  );
