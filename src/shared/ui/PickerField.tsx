import type {ReactNode} from 'react';
import {Pressable} from 'react-native';
import {useCramped} from '../theme/appearance';
import {Field, fieldBox, type FieldProps} from './Field';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface Props extends FieldProps {
  icon: IconName;
  value?: string | null;
  placeholder: string;
  onPress: () => void;
}

/** Looks like a field, and opens a picker. */
export function PickerField({
  icon,
  value,
  placeholder,
  onPress,
  ...field
}: Props): ReactNode {
  const cramped = useCramped();
  const shown = value || placeholder;
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}: ${shown}`}
        onPress={() => onPress()}
        className={fieldBox({
          invalid: !!field.error,
          class: 'py-2 active:bg-inset',
        })}>
        {!cramped && <Icon name={icon} size={22} />}
        <Text
          tone={value ? 'ink' : 'muted'}
          numberOfLines={2}
          className="flex-1">
          {shown}
        </Text>
      </Pressable>
    </Field>
  );
}
