import type {ReactNode} from 'react';
import {View} from 'react-native';
import {formatPlate} from '@domain/input/plate';
import {otherSide, type Order} from '@domain/orders/order';
import {CLASS_NAMES, type Vehicle} from '@domain/providers/vehicle';
import {useCramped} from '@/shared/theme/appearance';
import {VehicleArt} from '@/shared/ui/art/VehicleArt';
import {Avatar} from '@/shared/ui/Avatar';
import {Score} from '@/shared/ui/Score';
import {Text} from '@/shared/ui/Text';
import {useSharedContacts} from '../model/contacts';
import {partyName, sideName} from '../model/partyWords';
import {isUnderWay} from '../model/stages';
import {useSide} from '../model/useSide';
import {CallButton} from './CallButton';
import {ChatButton} from './ChatButton';

function VehicleLine({vehicle}: {vehicle: Vehicle}): ReactNode {
  const cramped = useCramped();
  return (
    <View className="flex-row items-center gap-3 rounded-2xl bg-inset px-3 py-2">
      <VehicleArt kind={vehicle.class} width={cramped ? 40 : 72} />
      <View className="flex-1 items-end">
        <Text variant="title">{formatPlate(vehicle.plate)}</Text>
        <Text variant="caption" className="text-right">
          {vehicle.model} · {CLASS_NAMES[vehicle.class]}
        </Text>
      </View>
    </View>
  );
}

/** The person on the other side of an order, and the ways to reach them while it lasts. */
export function PersonCard({order}: {order: Order}): ReactNode {
  const side = otherSide(useSide(order));
  const reachable = isUnderWay(order);
  const phone = useSharedContacts(order)?.[`${side}Phone`];
  const cramped = useCramped();
  const person = order[side];
  if (!person) {
    return null;
  }
  const name = partyName(order, side);

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2">
        {!cramped && <Avatar name={name} />}
        <View className="flex-1 pl-1">
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          {person.name ? (
            <Score rating={person.rating} of={sideName(order, side)} />
          ) : (
            <Text variant="caption">Account deleted</Text>
          )}
        </View>
        {/* The number arrives late. After Chat, its button would push Chat from under a thumb. */}
        {!!phone && (
          <CallButton name={name} phone={phone} main={side === 'provider'} />
        )}
        {reachable && <ChatButton order={order} />}
      </View>
      {side === 'provider' && order.vehicle && (
        <VehicleLine vehicle={order.vehicle} />
      )}
    </View>
  );
}
