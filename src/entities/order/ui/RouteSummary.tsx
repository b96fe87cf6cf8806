import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Place} from '@domain/places/place';
import {Text} from '@/shared/ui/Text';

interface StopProps {
  name: 'Pick-up' | 'Drop-off';
  place: Pick<Place, 'label'>;
  address?: string;
  continues?: boolean;
}

function Stop({name, place, address = '', continues}: StopProps): ReactNode {
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${name}: ${place.label} ${address}`}
      className="flex-row gap-3">
      <View className="w-3 items-center gap-1.5 pt-1.5">
        <View
          className={
            name === 'Pick-up'
              ? 'h-3 w-3 rounded-full border-[3px] border-success'
              : 'h-3 w-3 rounded-sm bg-brand'
          }
        />
        {continues && <View className="w-0.5 flex-1 rounded-full bg-line" />}
      </View>
      <View className={continues ? 'flex-1 pb-2.5' : 'flex-1'}>
        <Text numberOfLines={2} className="font-medium">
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
  pickupAddress?: string;
  dropoffAddress?: string;
}

export function RouteSummary({
  pickup,
  dropoff,
  pickupAddress,
  dropoffAddress,
}: Props): ReactNode {
  return (
    <View role="list">
      <Stop
        name="Pick-up"
        place={pickup}
        address={pickupAddress}
        continues={!!dropoff}
      />
      {dropoff && (
        <Stop name="Drop-off" place={dropoff} address={dropoffAddress} />
      )}
    </View>
  );
}
