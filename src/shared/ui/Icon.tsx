import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {memo, type ReactNode} from 'react';
import {usePalette} from '../theme/appearance';
import type {Palette} from '../theme/palette';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: keyof Palette;
}

/** Decoration only: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  tone = 'info',
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={palette[tone]}
    />
  );
});
