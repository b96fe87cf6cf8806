import type {ReactNode} from 'react';
import type {Order} from '@domain/orders/order';
import {Notice} from '@/shared/ui/Notice';
import {PROVIDER_NOUNS} from '../model/partyWords';

export function PinUnchecked({order}: {order: Order}): ReactNode {
  return (
    order.pin === 'unchecked' && (
      <Notice
        tone="warning"
        icon="shield-alert-outline"
        message={`The PIN was not checked, as the ${PROVIDER_NOUNS[order.kind]} had no network.`}
      />
    )
  );
}
