import type {ReactNode} from 'react';
import type {Order} from '@domain/orders/order';
import {counted} from '@domain/words';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Divider';
import {Row} from '@/shared/ui/Row';

interface Props {
  order: Order;
  onOpen: (screen: 'Chat' | 'Report') => void;
}

export function Help({order, onOpen}: Props): ReactNode {
  const messages = order.messages.customer + order.messages.provider;
  return (
    <Card variant="rows">
      {!order.open && messages > 0 && (
        <>
          <Row
            icon="message-text-outline"
            title="Read the chat"
            subtitle={counted(messages, 'message')}
            onPress={() => onOpen('Chat')}
          />
          <Divider />
        </>
      )}
      <Row
        icon="flag-outline"
        title="Report a problem"
        onPress={() => onOpen('Report')}
      />
    </Card>
  );
}
