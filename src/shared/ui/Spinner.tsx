import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';
import {usePalette} from '../theme/appearance';
import type {Ink} from '../theme/tones';

interface Props {
  tone?: Ink;
  size?: 'small' | 'large';
}

export function Spinner({tone = 'info', size = 'small'}: Props): ReactNode {
  const palette = usePalette();
  return <ActivityIndicator aria-hidden size={size} color={palette[tone]} />;
}
