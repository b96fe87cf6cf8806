import type {ReactNode} from 'react';
import {View} from 'react-native';
import {formatRupees} from '@domain/money';
import type {Order} from '@domain/orders/order';
import {useOnline} from '@/shared/connectivity/connectivity';
import {Button} from '@/shared/ui/Button';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {FactRow} from '@/shared/ui/FactRow';
import {useCancel} from '../model/useCancel';

export function CancelOrder({order}: {order: Order}): ReactNode {
  const {asking, fee, terms, ask, keep, confirm} = useCancel(order);
  const online = useOnline();
  const rental = order.service === 'rental';
  const rentalNoun = order.status === 'assigned' ? 'rental' : 'request';
  const noun = rental ? rentalNoun : 'order';
  // Beside Pay, it must not look like the thing to press.
  const unpaid = order.status === 'awaiting_payment';
  return (
    <>
      <Button
        variant={unpaid ? 'link' : 'danger'}
        label={rental || unpaid ? `Cancel ${noun}` : 'Cancel'}
        disabled={!online}
        onPress={ask}
      />
      <ConfirmSheet
        open={asking}
        onClose={keep}
        icon="close-circle-outline"
        title={`Cancel this ${noun}?`}
        message={terms}
        cancelLabel={`Keep ${noun}`}
        confirmLabel={`Cancel ${noun}`}
        disabled={!online}
        onConfirm={confirm}>
        {fee > 0 && (
          <View className="rounded-2xl bg-inset p-4">
            <FactRow
              strong
              label="Cancellation fee (10%)"
              value={formatRupees(fee)}
            />
          </View>
        )}
      </ConfirmSheet>
    </>
  );
}
