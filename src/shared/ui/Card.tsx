import {tva} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactNode} from 'react';
import {Pressable, View, type ViewProps} from 'react-native';

const variants = {
  plain: 'gap-3 rounded-2xl p-4',
  summary: 'gap-3 rounded-3xl p-5',
  rows: 'rounded-2xl px-4 py-1',
};

const card = tva({
  base: 'border border-line bg-card shadow-sm',
  variants: {variant: variants, pressable: {true: 'active:bg-inset'}},
});

interface Props extends ViewProps {
  variant?: keyof typeof variants;
  /** Makes the whole card one button, so it must then hold no other control. */
  onPress?: () => void;
}

export function Card({
  variant = 'plain',
  onPress,
  className,
  ...props
}: Props): ReactNode {
  const classes = card({variant, pressable: !!onPress, class: className});
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={classes}
      {...props}
    />
  ) : (
    <View className={classes} {...props} />
  );
}
