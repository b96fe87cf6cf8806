import {tva} from '@gluestack-ui/utils/nativewind-utils';
import {clamp} from 'es-toolkit';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Tone} from '../theme/tones';

const bar = tva({
  base: 'h-full rounded-full',
  variants: {
    tone: {
      neutral: 'bg-outline',
      info: 'bg-info',
      brand: 'bg-action',
      success: 'bg-go',
      warning: 'bg-star',
      danger: 'bg-danger',
    },
  },
});

interface Props {
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
}

export function ProgressBar({label, value, tone = 'brand'}: Props): ReactNode {
  const percent = clamp(value, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-2 overflow-hidden rounded-full bg-line">
      <View className={bar({tone})} style={{width: `${percent}%`}} />
    </View>
  );
}
