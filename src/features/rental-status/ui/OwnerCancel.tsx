import {useState, type ReactNode} from 'react';
import type {Rental} from '@domain/rentals/rental';
import {partyName} from '@/entities/order/model/partyWords';
import {useOnline} from '@/shared/connectivity/connectivity';
import {Button} from '@/shared/ui/Button';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {cancelAsOwner} from '../model/cancelAsOwner';

export function OwnerCancel({rental}: {rental: Rental}): ReactNode {
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        label="Cancel rental"
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        icon="close-circle-outline"
        title="Cancel this rental?"
        message={`${partyName(rental, 'customer')} is counting on your car. They get a full refund, and you earn nothing.`}
        cancelLabel="Keep rental"
        confirmLabel="Cancel rental"
        disabled={!online}
        onConfirm={() => cancelAsOwner(rental)}
      />
    </>
  );
}
