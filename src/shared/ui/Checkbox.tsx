import type {ReactNode} from 'react';
import {Pressable} from 'react-native';
import {Icon, type IconName} from './Icon';
import {Row} from './Row';

export interface CheckProps {
  label: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

export function Checkbox({
  label,
  hint,
  icon,
  value,
  onChange,
  disabled,
}: CheckProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="active:opacity-60">
      <Row
        title={label}
        subtitle={hint}
        icon={icon}
        trailing={
          <Icon
            name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={28}
            tone={disabled ? 'outline' : 'info'}
          />
        }
      />
    </Pressable>
  );
}
