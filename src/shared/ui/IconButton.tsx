import {tva} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactNode} from 'react';
import {Pressable} from 'react-native';
import type {Ink} from '../theme/tones';
import type {Action} from './Button';
import {Icon, type IconName} from './Icon';
import {Spinner} from './Spinner';
import {useLockedPress} from './useLockedPress';

const variants = {
  plain: '',
  soft: 'bg-info-soft',
  go: 'bg-go',
  floating: 'border border-line bg-card shadow-lg',
};

const button = tva({
  base: 'h-12 w-12 items-center justify-center rounded-full active:opacity-60',
  variants: {variant: variants, disabled: {true: 'opacity-40'}},
});

interface Props extends Action {
  icon: IconName;
  variant?: keyof typeof variants;
  tone?: Ink;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = 'info',
  disabled = false,
  className,
}: Props): ReactNode {
  const {locked, press} = useLockedPress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={locked}
      disabled={disabled || locked}
      onPress={press}
      className={button({variant, disabled, class: className})}>
      {locked ? <Spinner tone={tone} /> : <Icon name={icon} tone={tone} />}
    </Pressable>
  );
}
