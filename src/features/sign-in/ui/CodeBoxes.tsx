import {tva} from '@gluestack-ui/utils/nativewind-utils';
import {range} from 'es-toolkit';
import type {ReactNode} from 'react';
import {Platform, TextInput, View} from 'react-native';
import {CODE_DIGITS} from '@domain/input/code';
import {Field} from '@/shared/ui/Field';
import {Text} from '@/shared/ui/Text';

const LABEL = 'Six-digit code';

const box = tva({
  base: 'min-h-14 flex-1 items-center justify-center rounded-xl border border-outline bg-card',
  variants: {
    next: {true: 'border-2 border-info'},
    invalid: {true: 'border-danger'},
  },
});

interface Props {
  value: string;
  onChange: (text: string) => void;
  error: string | null;
}

/** One unseen field lies over the boxes, so that pasting and SMS autofill work. */
export function CodeBoxes({value, onChange, error}: Props): ReactNode {
  return (
    <Field hideLabel label={LABEL} error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {range(CODE_DIGITS).map(index => (
            <View
              key={index}
              className={box({next: index === value.length, invalid: !!error})}>
              <Text variant="figure">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={LABEL}
          aria-invalid={!!error}
          inputMode="numeric"
          autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
          value={value}
          onChangeText={onChange}
          // iOS passes no touches to a view with no opacity at all.
          className="absolute h-full w-full text-transparent opacity-[0.02] web:outline-none"
        />
      </View>
    </Field>
  );
}
