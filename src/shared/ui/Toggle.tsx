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

const row = tva({
  base: 'active:opacity-60',
  variants: {
    main: {true: 'rounded-2xl border-2 border-go px-3'},
    on: {true: ''},
    disabled: {true: 'border-line'},
  },
  compoundVariants: [{main: true, on: true, class: 'bg-success-soft'}],
});

interface Props extends CheckProps {
  /** It is the main action of its screen. */
  main?: boolean;
}

/** A whole row that is one switch. It waits for a promise that `onChange` returns. */
export function Toggle({
  label,
  hint,
  icon,
  value,
  onChange,
  disabled,
  main,
}: Props): ReactNode {
  const {locked, press} = useLockedPress(() => onChange(!value));
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      aria-busy={locked}
      disabled={disabled || locked}
      onPress={press}
      className={row({main, on: value, disabled})}>
      <Row
        title={label}
        subtitle={hint}
        icon={icon}
        tone={main && !disabled ? 'success' : undefined}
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
