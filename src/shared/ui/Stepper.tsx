import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Field, type FieldProps} from './Field';
import {IconButton} from './IconButton';
import {Row} from './Row';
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
    <Field label={label} hideLabel error={error}>
      <Row
        title={label}
        subtitle={hint}
        trailing={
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
              className="min-w-10 text-center">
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
        }
      />
    </Field>
  );
}
