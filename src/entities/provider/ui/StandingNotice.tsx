import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {ProviderKind} from '@domain/providers/provider';
import {Notice} from '@/shared/ui/Notice';
import {useStanding} from '../model/profiles';
import {STANDING_NAMES} from '../model/standingWords';

/** What keeps a provider from working, and what to do about it. Nothing once approved. */
export function StandingNotice({kind}: {kind: ProviderKind}): ReactNode {
  const navigation = useNavigation();
  const standing = useStanding(kind);
  const onPress = (): void => navigation.navigate('Onboarding', {kind});

  if (standing === null) {
    return (
      <Notice
        icon="card-account-details-outline"
        title="Finish signing up"
        message="Send us your details. You can start earning once they are approved."
        action={{label: 'Add your details', onPress}}
      />
    );
  }
  switch (standing?.status) {
    case 'pending':
      return (
        <Notice
          tone="warning"
          icon="clock-outline"
          title={STANDING_NAMES.pending}
          message="We are checking your details. This screen changes as soon as that is done."
        />
      );
    case 'rejected':
      return (
        <Notice
          tone="danger"
          title={STANDING_NAMES.rejected}
          message={standing.reason || 'Check your details and send them again.'}
          action={{label: 'Edit and resubmit', onPress}}
        />
      );
    case 'suspended':
      return (
        <Notice
          tone="danger"
          title={STANDING_NAMES.suspended}
          message={`You can’t take new work until Chowk lifts the suspension.${standing.reason ? `\nReason: ${standing.reason}` : ''}`}
        />
      );
    default:
      return null;
  }
}
