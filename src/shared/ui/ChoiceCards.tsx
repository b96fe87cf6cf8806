import {tva} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {Field, type FieldProps} from './Field';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const card = tva({
  base: 'min-h-14 items-center rounded-2xl border border-line bg-card p-[9px] active:opacity-70',
  variants: {
    across: {true: 'flex-1 gap-1', false: 'flex-row gap-3'},
    chosen: {true: 'border-2 border-info bg-info-soft p-2'},
    disabled: {true: 'opacity-50'},
  },
});

const words = tva({
  base: '',
  variants: {
    across: {true: '-mx-1.5 grow self-stretch', false: 'flex-1'},
    first: {true: 'pl-1.5'},
  },
});

export interface Choice<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  icon?: IconName;
  picture?: ReactNode;
  /** Such as a price. */
  figure?: string;
  disabled?: boolean;
}

interface Props<Value> extends FieldProps {
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Side by side, for two or three short choices. */
  across?: boolean;
}

export function ChoiceCards<const Value>({
  options,
  value,
  onChange,
  across = false,
  ...field
}: Props<Value>): ReactNode {
  return (
    <Field {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        className={across ? 'flex-row gap-2' : 'gap-2'}>
        {options.map(
          ({title, subtitle, icon, picture, figure, disabled, value: own}) => {
            const chosen = own === value;
            return (
              <Pressable
                key={title}
                role="radio"
                aria-checked={chosen}
                disabled={disabled}
                onPress={() => onChange(own)}
                className={card({across, chosen, disabled})}>
                {icon ? (
                  <View className="px-1">
                    <Icon name={icon} size={28} />
                  </View>
                ) : (
                  picture
                )}
                <View
                  className={words({
                    across,
                    first: !across && !icon && !picture,
                  })}>
                  <Text
                    variant="strong"
                    className={across ? 'text-center' : ''}>
                    {title}
                  </Text>
                  {!!subtitle && (
                    <Text
                      variant={across ? 'small' : 'caption'}
                      tone="muted"
                      className={across ? 'px-0.5 text-center' : ''}>
                      {subtitle}
                    </Text>
                  )}
                </View>
                {figure ? (
                  <Text variant="heading" className="px-1 font-black">
                    {figure}
                  </Text>
                ) : (
                  !across && (
                    <Icon
                      name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
                    />
                  )
                )}
              </Pressable>
            );
          },
        )}
      </View>
    </Field>
  );
}
