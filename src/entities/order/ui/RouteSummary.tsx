import type {ReactNode} from 'react';
import {View} from 'react-native';
import {END_MARKS, END_NAMES, type End} from '@/entities/place/ui/ends';
import {Icon} from '@/shared/ui/Icon';
import type {OrderContacts} from '@domain/orders/order';
import type {Place} from '@domain/places/place';
import {Text} from '@/shared/ui/Text';

interface StopProps {
  end: End;
  place: Pick<Place, 'label'>;
  address?: string;
  continues?: boolean;
  inFull?: boolean;
}

function Stop({
  end,
  place,
  address = '',
  continues,
  inFull,
}: StopProps): ReactNode {
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${END_NAMES[end]}: ${place.label} ${address}`}
      className="flex-row gap-2">
      <View className="items-center gap-0.5 pt-px">
        <Icon {...END_MARKS[end]} size={20} />
        {continues && <View className="w-0.5 flex-1 rounded-full bg-line" />}
      </View>
      <View className={continues ? 'flex-1 pb-2.5' : 'flex-1'}>
        <Text numberOfLines={inFull ? undefined : 2} className="font-medium">
          {place.label}
        </Text>
        {!!address && <Text variant="caption">{address}</Text>}
      </View>
    </View>
  );
}

interface Props {
  pickup: Pick<Place, 'label'>;
  dropoff: Pick<Place, 'label'> | null;
  /** With these, each stop shows its flat or landmark. */
  contacts?: OrderContacts | null;
  /** No name is cut short, however long. */
  inFull?: boolean;
}

export function RouteSummary({
  pickup,
  dropoff,
  contacts,
  inFull,
}: Props): ReactNode {
  return (
    <View role="list">
      <Stop
        end="pickup"
        place={pickup}
        address={contacts?.pickupAddress}
        continues={!!dropoff}
        inFull={inFull}
      />
      {dropoff && (
        <Stop
          end="dropoff"
          place={dropoff}
          address={contacts?.dropoffAddress}
          inFull={inFull}
        />
      )}
    </View>
  );
}
