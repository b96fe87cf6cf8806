import type {ReactNode} from 'react';
import type {ProviderKind} from '@domain/providers/provider';
import {ROLE_LOOKS} from '@/entities/account/ui/roleLooks';
import {useStanding} from '@/entities/provider/model/profiles';
import {STANDING_NAMES} from '@/entities/provider/model/standingWords';
import {Notice} from '@/shared/ui/Notice';
import {ONCE_APPROVED} from '../model/words';

/** Why the form is open, and what sending it will do. */
export function ApplicationIntro({kind}: {kind: ProviderKind}): ReactNode {
  const standing = useStanding(kind);
  if (!standing) {
    return (
      <Notice
        icon={ROLE_LOOKS[kind].icon}
        title="Earn with Chowk"
        message={`We check your details first. Once approved, you can ${ONCE_APPROVED[kind]}.`}
      />
    );
  }
  return standing.status === 'rejected' ? (
    <Notice
      tone="danger"
      title={STANDING_NAMES.rejected}
      message={standing.reason || 'Check your details and send them again.'}
    />
  ) : (
    <Notice
      tone="warning"
      message={`New details need approval again, and ${kind === 'owner' ? 'your cars are hidden' : 'you can’t take work'} until then.`}
    />
  );
}
