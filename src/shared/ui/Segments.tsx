import {tva} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {useCramped} from '../theme/appearance';
import type {Chip} from './ChoiceChips';
import {Text} from './Text';

const target = tva({
  base: 'min-w-[4rem] max-w-full grow py-1 active:opacity-70',
  variants: {inPairs: {true: 'min-w-[45%]'}},
});

const segment = tva({
  base: 'min-h-10 grow justify-center rounded-xl border border-transparent px-1',
  variants: {
    chosen: {true: 'border-outline bg-card'},
    disabled: {true: 'opacity-40'},
  },
});

interface Props<Value> {
  label: string;
  options: readonly Omit<Chip<Value>, 'icon'>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Two to four short choices that share the full width. */
export function Segments<const Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const inPairs = useCramped() && options.length > 3;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-2xl bg-inset px-1">
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            className={target({inPairs})}>
            <View className={segment({chosen, disabled: option.disabled})}>
              <Text
                variant="label"
                tone={chosen ? 'ink' : 'muted'}
                className="text-center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
