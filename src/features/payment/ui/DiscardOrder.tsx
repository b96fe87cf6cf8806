import {useState, type ReactNode} from 'react';
import type {Order} from '@domain/orders/order';
import {useOnline} from '@/shared/connectivity/connectivity';
import {call} from '@/shared/firebase/call';
import {Button} from '@/shared/ui/Button';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';

export function DiscardOrder({order}: {order: Order}): ReactNode {
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="link"
        label="Cancel order"
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        icon="close-circle-outline"
        tone="danger"
        title="Cancel this order?"
        message="Cancelling now is free."
        confirmLabel="Yes, cancel"
        cancelLabel="Keep it"
        onConfirm={() => call('cancelOrder', {orderId: order.id, fee: 0})}
      />
    </>
  );
}
