import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {formatPhone} from '@domain/input/phone';
import {
  ITEM_NAMES,
  SERVICE_NAMES,
  SIZE_NAMES,
  type Order,
} from '@domain/orders/order';
import {CLASS_NAMES} from '@domain/providers/vehicle';
import {formatMoment, type Instant} from '@domain/time';
import {counted} from '@domain/words';
import {useContacts} from '@/entities/order/model/contacts';
import {RouteSummary} from '@/entities/order/ui/RouteSummary';
import {useCramped} from '@/shared/theme/appearance';
import {ServiceArt} from '@/shared/ui/art/ServiceArt';
import {FactRow} from '@/shared/ui/FactRow';
import {Text} from '@/shared/ui/Text';

const particularsOf = (order: Order): string =>
  compact([
    order.car?.name,
    order.itemType && ITEM_NAMES[order.itemType],
    order.size && SIZE_NAMES[order.size],
    order.vehicleClass && CLASS_NAMES[order.vehicleClass],
    order.passengers && counted(order.passengers, 'passenger'),
    order.scheduledAt === null && 'Now',
  ]).join(' · ');

interface Props {
  order: Order;
  now: Instant;
}

export function BookingSummary({order, now}: Props): ReactNode {
  const cramped = useCramped();
  const contacts = useContacts(order);
  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text role="heading" variant="title">
            {SERVICE_NAMES[order.service]}
          </Text>
          <Text variant="caption">{particularsOf(order)}</Text>
        </View>
        {!cramped && <ServiceArt service={order.service} width={80} />}
      </View>
      <RouteSummary
        inFull
        pickup={order.pickup}
        dropoff={order.dropoff}
        contacts={contacts}
      />
      {contacts?.recipient && (
        <FactRow
          label="Recipient"
          value={`${contacts.recipient.name}\n${formatPhone(contacts.recipient.phone)}`}
        />
      )}
      {order.scheduledAt !== null && (
        <View className="gap-2">
          <FactRow label="Start" value={formatMoment(order.scheduledAt, now)} />
          {order.returnAt !== null && (
            <FactRow label="Return" value={formatMoment(order.returnAt, now)} />
          )}
        </View>
      )}
    </>
  );
}
