import {useLayoutEffect, useRef, type ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import type {AddressedPlace} from '@domain/places/place';
import {Card} from '@/shared/ui/Card';
import {Field} from '@/shared/ui/Field';
import {Icon} from '@/shared/ui/Icon';
import {IconButton} from '@/shared/ui/IconButton';
import {Text} from '@/shared/ui/Text';
import {usePlacePicker} from '../model/placePicker';
import {fullAddress} from '../model/words';
import {END_MARKS, END_NAMES, type End} from './ends';

type Ends = Record<End, AddressedPlace | null>;

const PLACEHOLDERS = {pickup: 'Where from?', dropoff: 'Where to?'};

interface EndProps {
  end: End;
  label: string;
  place: AddressedPlace | null;
  /** It came from the phone's position. */
  here?: boolean;
  doorToDoor?: boolean;
  error?: string | null;
  onPress: () => void;
}

function RouteEnd({
  end,
  label,
  place,
  here,
  doorToDoor,
  error,
  onPress,
}: EndProps): ReactNode {
  const placeholder = PLACEHOLDERS[end];
  return (
    <Field hideLabel label={label} error={error} className="py-2">
      <Pressable
        role="button"
        aria-label={`${label}: ${place ? fullAddress(place) : placeholder}`}
        onPress={onPress}
        className="min-h-12 flex-row items-center gap-3 active:opacity-60">
        <Icon {...END_MARKS[end]} />
        <View className="flex-1">
          <Text variant="small" tone="muted">
            {here ? 'Your location' : label}
          </Text>
          <Text
            variant="strong"
            tone={place ? 'ink' : 'muted'}
            numberOfLines={2}>
            {place?.label ?? placeholder}
          </Text>
          {!!place?.address && (
            <Text variant="caption" numberOfLines={1}>
              {place.address}
            </Text>
          )}
          {doorToDoor && place?.address === '' && (
            <Text variant="label" tone="info" className="underline">
              Add flat or landmark
            </Text>
          )}
        </View>
      </Pressable>
    </Field>
  );
}

interface Props extends Partial<Ends> {
  onChange: (ends: Ends) => void;
  errors?: Partial<Record<End, string | null>>;
  labels?: Record<End, string>;
  startsHere?: boolean;
  /** Someone must find a door at each end, where a kerb won't do. */
  doorToDoor?: boolean;
}

/** Both ends of a trip in one card. */
export function RouteFields({
  pickup = null,
  dropoff = null,
  onChange,
  errors,
  labels = END_NAMES,
  startsHere,
  doorToDoor,
}: Props): ReactNode {
  const pick = usePlacePicker();
  const ends = {pickup, dropoff};
  // The other end may change while the picker is open, as when a GPS fix arrives.
  const latest = useRef(ends);
  useLayoutEffect(() => {
    latest.current = ends;
  });

  const propsOf = (end: End): EndProps => ({
    end,
    doorToDoor,
    label: labels[end],
    place: ends[end],
    error: errors?.[end],
    onPress: () =>
      pick(
        {title: labels[end], current: ends[end], near: pickup ?? dropoff},
        place => onChange({...latest.current, [end]: place}),
      ),
  });

  return (
    <Card variant="rows" className="flex-row items-center gap-2 pr-3">
      <View className="flex-1">
        <RouteEnd {...propsOf('pickup')} here={startsHere} />
        <View className="ml-9 h-px bg-line" />
        <RouteEnd {...propsOf('dropoff')} />
      </View>
      <IconButton
        variant="soft"
        icon="swap-vertical"
        label="Swap places"
        disabled={!pickup && !dropoff}
        onPress={() => onChange({pickup: dropoff, dropoff: pickup})}
      />
    </Card>
  );
}
