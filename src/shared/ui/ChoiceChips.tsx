import {tva} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {Field, type FieldProps} from './Field';
import {Icon, type IconName} from './Icon';
import {SideScroll} from './SideScroll';
import {Text} from './Text';

const chip = tva({
  base: 'min-h-10 min-w-12 flex-row items-center justify-center gap-1.5 rounded-full border border-line bg-card px-3',
  variants: {
    chosen: {true: 'border-info bg-info'},
    disabled: {true: 'opacity-40'},
  },
});

export interface Chip<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  disabled?: boolean;
}

interface Props<Value> extends FieldProps {
  options: readonly Chip<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** One line that scrolls sideways, where the chips would otherwise wrap. */
  scroll?: boolean;
}

export function ChoiceChips<const Value>({
  options,
  value,
  onChange,
  scroll,
  ...field
}: Props<Value>): ReactNode {
  const chips = (
    <View
      role="radiogroup"
      aria-label={field.label}
      className="flex-row flex-wrap gap-x-2">
      {options.map(({label, icon, disabled, value: own}) => {
        const chosen = own === value;
        return (
          <Pressable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(own)}
            className="py-1 active:opacity-70">
            <View className={chip({chosen, disabled})}>
              {icon && (
                <Icon name={icon} size={18} tone={chosen ? 'card' : 'info'} />
              )}
              <Text variant="label" className={chosen ? 'text-card' : ''}>
                {label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
  return (
    <Field {...field}>
      {scroll ? <SideScroll>{chips}</SideScroll> : chips}
    </Field>
  );
}
