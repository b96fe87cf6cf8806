import {tva} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactNode} from 'react';
import {Pressable} from 'react-native';
import type {Ink} from '../theme/tones';
import {Icon, type IconName} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {useLockedPress} from './useLockedPress';

const INKS = {
  main: 'inverse',
  go: 'inverse',
  quiet: 'ink',
  danger: 'danger',
  link: 'brand',
} satisfies Record<string, Ink>;

type ButtonVariant = keyof typeof INKS;

const button = tva({
  base: 'min-h-12 min-w-12 flex-row items-center justify-center gap-2 rounded-xl px-4 py-2 active:opacity-75',
  variants: {
    variant: {
      main: 'min-h-[52px] bg-action',
      go: 'min-h-[52px] bg-go',
      quiet: 'border border-line bg-info-soft',
      danger: 'bg-danger-soft',
      link: 'px-2',
    },
    disabled: {true: 'bg-line'},
  },
  compoundVariants: [
    {variant: 'link', disabled: true, class: 'bg-transparent'},
  ],
});

export interface Action {
  label: string;
  /** Return a promise, and the button stays locked until it settles. */
  onPress: () => unknown;
}

interface Props extends Action {
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  /** For work that something other than this button started. */
  busy?: boolean;
  'aria-label'?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'main',
  icon,
  disabled = false,
  busy = false,
  'aria-label': spoken = label,
  className,
}: Props): ReactNode {
  const {locked, press} = useLockedPress(onPress);
  const working = busy || locked;
  const tone = disabled ? 'muted' : INKS[variant];
  return (
    <Pressable
      role="button"
      aria-label={spoken}
      aria-busy={working}
      disabled={disabled || working}
      onPress={press}
      className={button({variant, disabled, class: className})}>
      {working ? (
        <Spinner tone={tone} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
