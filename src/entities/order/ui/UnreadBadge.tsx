import type {ReactNode} from 'react';
import type {Order} from '@domain/orders/order';
import {counted} from '@domain/words';
import {Badge} from '@/shared/ui/Badge';
import {useUnreadCount} from '../model/chat';

export function UnreadBadge({order}: {order: Order}): ReactNode {
  const unread = useUnreadCount(order);
  return (
    unread > 0 && (
      <Badge
        icon="message-text"
        tone="brand"
        label={counted(unread, 'new message')}
      />
    )
  );
}
