import type {ReactNode} from 'react';
import type {Order} from '@domain/orders/order';
import {PROVIDER_NOUNS} from '@/entities/order/model/words';
import {call} from '@/shared/firebase/call';
import {Notice} from '@/shared/ui/Notice';
import {useSilence} from '../model/useSilence';

export function LongSilence({order}: {order: Order}): ReactNode {
  return (
    useSilence(order).letDown && (
      <Notice
        tone="warning"
        message={`We haven’t heard from your ${PROVIDER_NOUNS[order.kind]} for over 10 minutes. You can wait, cancel free, or search for someone else.`}
        action={{
          label: 'Search again',
          onPress: () => call('searchAgain', {orderId: order.id}),
        }}
      />
    )
  );
}
