import {tva} from '@gluestack-ui/utils/nativewind-utils';
import {chunk} from 'es-toolkit';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {
  CLASS_NAMES,
  CLASS_SEATS,
  VEHICLE_CLASSES,
  type VehicleClass,
} from '@domain/providers/vehicle';
import {counted} from '@domain/words';
import type {Quoting} from '@/entities/order/model/useQuote';
import {VehicleArt} from '@/shared/ui/art/VehicleArt';
import {Field} from '@/shared/ui/Field';
import {Text} from '@/shared/ui/Text';
import {figureOf} from '../model/prices';
import type {Waits} from '../model/useWaits';

const tile = tva({
  base: 'flex-1 items-center rounded-2xl border-2 border-transparent py-2 active:opacity-70',
  variants: {chosen: {true: 'border-info bg-info-soft'}},
});

// In pairs, so that a narrow phone or large text gets two rows of two.
const PAIRS = chunk(VEHICLE_CLASSES, 2);

function Wait({minutes}: {minutes: number | null}): ReactNode {
  return (
    <Text
      variant="small"
      tone={minutes === null ? 'muted' : 'success'}
      className="text-center">
      {minutes === null ? 'None nearby' : `In ${minutes} min`}
    </Text>
  );
}

function hintOf(chosen: VehicleClass, waits: Waits | undefined): string {
  const room = `For ${chosen === 'bike' ? '' : 'up to '}${counted(CLASS_SEATS[chosen], 'passenger')}.`;
  return waits?.[chosen] === null
    ? `${room} None is near now, but one may come while we search.`
    : room;
}

interface Props {
  quoting: Quoting;
  waits: Waits | undefined;
  value: VehicleClass | null;
  onChange: (chosen: VehicleClass) => void;
}

/** Every class's fare and wait, side by side. */
export function ClassPicker({
  quoting,
  waits,
  value,
  onChange,
}: Props): ReactNode {
  const tileOf = (kind: VehicleClass): ReactNode => {
    const figure = figureOf(quoting, kind);
    return (
      <Pressable
        key={kind}
        role="radio"
        aria-checked={kind === value}
        onPress={() => onChange(kind)}
        className={tile({chosen: kind === value})}>
        <VehicleArt kind={kind} width={68} />
        <Text variant="label">{CLASS_NAMES[kind]}</Text>
        {!!figure && (
          <Text adjustsFontSizeToFit numberOfLines={1} className="font-black">
            {figure}
          </Text>
        )}
        {waits && <Wait minutes={waits[kind]} />}
      </Pressable>
    );
  };

  return (
    <Field
      hideLabel
      label="Vehicle"
      hint={value ? hintOf(value, waits) : undefined}>
      <View
        role="radiogroup"
        aria-label="Vehicle"
        className="flex-row flex-wrap gap-0.5">
        {PAIRS.map(pair => (
          <View key={pair[0]} className="grow basis-[9.5rem] flex-row gap-0.5">
            {pair.map(tileOf)}
          </View>
        ))}
      </View>
    </Field>
  );
}
