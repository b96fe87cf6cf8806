import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Field, type FieldProps} from './Field';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface Props extends Pick<FieldProps, 'label' | 'hint' | 'error'> {
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  hint,
  error,
  value,
  min,
  max,
  onChange,
}: Props): ReactNode {
  return (
    <Field label={label} hideLabel hint={hint} error={error}>
      <View className="flex-row flex-wrap items-center justify-between gap-2 py-2">
        <Text className="font-medium">{label}</Text>
        <View className="flex-row items-center">
          <IconButton
            variant="soft"
            icon="minus"
            label={`Fewer ${label.toLowerCase()}`}
            disabled={value <= min}
            onPress={() => onChange(value - 1)}
          />
          <Text
            accessibilityLiveRegion="polite"
            variant="title"
            className="min-w-9 text-center">
            {value}
          </Text>
          <IconButton
            variant="soft"
            icon="plus"
            label={`More ${label.toLowerCase()}`}
            disabled={value >= max}
            onPress={() => onChange(value + 1)}
          />
        </View>
      </View>
    </Field>
  );
}
