import {useState, type ReactNode} from 'react';
import {useOnline} from '@/shared/connectivity/connectivity';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {Notice} from '@/shared/ui/Notice';
import {Row} from '@/shared/ui/Row';
import {deleteAccount} from '../model/deletion';
import {useOrderInTheWay} from '../model/useOrderInTheWay';

export function DeleteAccount(): ReactNode {
  const [asking, setAsking] = useState(false);
  const online = useOnline();
  const order = useOrderInTheWay();
  const sheet = {open: asking, onClose: () => setAsking(false)};
  return (
    <>
      <Row
        icon="delete-outline"
        tone="danger"
        title="Delete account"
        onPress={() => setAsking(true)}
      />
      {order ? (
        <ConfirmSheet
          {...sheet}
          icon="progress-clock"
          tone="warning"
          title="An order is still active"
          message={`You can delete your account once your ${order.name} has ended.`}
          confirmLabel="View order"
          onConfirm={order.open}
        />
      ) : (
        <ConfirmSheet
          {...sheet}
          icon="delete-outline"
          tone="danger"
          title="Delete your account?"
          message="Your name, number, places, photos and listings are removed for good. Other people’s receipts keep only the city."
          confirmLabel="Delete for good"
          disabled={!online}
          onConfirm={deleteAccount}>
          {!online && (
            <Notice tone="warning" message="This needs a connection." />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
