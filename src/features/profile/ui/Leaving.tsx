import {useState, type ReactNode} from 'react';
import type {User} from '@domain/accounts/user';
import {counted} from '@domain/words';
import {signOut, useUnsentCount} from '@/entities/account/model/signOut';
import {useCurrentJob} from '@/entities/order/model/jobProgress';
import {Card} from '@/shared/ui/Card';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {Divider} from '@/shared/ui/Divider';
import {Notice} from '@/shared/ui/Notice';
import {Row} from '@/shared/ui/Row';
import {Section} from '@/shared/ui/Section';
import {keepAccount} from '../model/deletion';
import {DeleteAccount} from './DeleteAccount';

function SignOut(): ReactNode {
  const [asking, setAsking] = useState(false);
  const unsent = useUnsentCount();
  const job = useCurrentJob();
  return (
    <>
      <Row icon="logout" title="Sign out" onPress={() => setAsking(true)} />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        icon="logout"
        title="Sign out?"
        message="This clears your drafts and recent places from this phone."
        confirmLabel={unsent > 0 || job ? 'Sign out anyway' : 'Sign out'}
        onConfirm={signOut}>
        {unsent > 0 && (
          <Notice
            tone="warning"
            title={`${counted(unsent, 'update')} not sent yet`}
            message="Job steps, photos and messages that still wait will be lost. Get back online first."
          />
        )}
        {job && (
          <Notice
            tone="warning"
            message="You have a job under way. Your customer will stop seeing where you are."
          />
        )}
      </ConfirmSheet>
    </>
  );
}

export function Leaving({user}: {user: User}): ReactNode {
  return (
    <Section title="Account">
      {user.deletion === 'waiting' && (
        <Notice
          tone="warning"
          title="Waiting to be deleted"
          message="Money is still owed to you or by you. Your account goes as soon as that is settled."
          action={{label: 'Keep my account', onPress: keepAccount}}
        />
      )}
      <Card variant="rows">
        <SignOut />
        <Divider />
        <DeleteAccount />
      </Card>
    </Section>
  );
}
