import {tva} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import type {CheckProps} from './Checkbox';
import {Row} from './Row';
import {Spinner} from './Spinner';
import {useLockedPress} from './useLockedPress';

const track = tva({
  base: 'h-8 w-14 items-start rounded-full bg-outline p-1',
  variants: {on: {true: 'items-end bg-go'}, disabled: {true: 'opacity-40'}},
});

/** A whole row that is one switch. It waits for a promise that `onChange` returns. */
export function Toggle({
  label,
  hint,
  icon,
  value,
  onChange,
  disabled,
}: CheckProps): ReactNode {
  const {locked, press} = useLockedPress(() => onChange(!value));
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      aria-busy={locked}
      disabled={disabled || locked}
      onPress={press}
      className="active:opacity-60">
      <Row
        title={label}
        subtitle={hint}
        icon={icon}
        trailing={
          <View className={track({on: value, disabled})}>
            <View className="h-6 w-6 items-center justify-center rounded-full bg-inverse">
              {locked && <Spinner />}
            </View>
          </View>
        }
      />
    </Pressable>
  );
}
