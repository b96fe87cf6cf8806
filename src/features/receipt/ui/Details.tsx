import type {ReactNode} from 'react';
import type {Order, OrderContacts} from '@domain/orders/order';
import {RouteSummary} from '@/entities/order/ui/RouteSummary';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Divider';
import {FactRow} from '@/shared/ui/FactRow';
import {Section} from '@/shared/ui/Section';
import {factsOf} from '../model/facts';

interface Props {
  order: Order;
  contacts: OrderContacts | null;
}

export function Details({order, contacts}: Props): ReactNode {
  return (
    <Section title="Details">
      <Card className="gap-2">
        {order.dropoff && (
          <>
            <RouteSummary
              inFull
              pickup={order.pickup}
              dropoff={order.dropoff}
              contacts={contacts}
            />
            <Divider />
          </>
        )}
        {factsOf(order).map(fact => (
          <FactRow key={fact.label} {...fact} />
        ))}
        {contacts?.recipient && (
          <FactRow label="Recipient" value={contacts.recipient.name} />
        )}
        {!!contacts?.notes && <FactRow label="Note" value={contacts.notes} />}
      </Card>
    </Section>
  );
}
