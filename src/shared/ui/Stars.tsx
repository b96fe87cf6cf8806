import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {Icon} from './Icon';

const STARS = [1, 2, 3, 4, 5];

function Star({lit, size}: {lit: boolean; size: number}): ReactNode {
  return (
    <Icon
      name={lit ? 'star' : 'star-outline'}
      tone={lit ? 'star' : 'outline'}
      size={size}
    />
  );
}

interface Props {
  value: number;
  /** Without it, the stars are small and only for reading. */
  onChange?: (stars: number) => void;
}

export function Stars({value, onChange}: Props): ReactNode {
  return onChange ? (
    <View
      role="radiogroup"
      aria-label="Rating"
      className="flex-row justify-center">
      {STARS.map(stars => (
        <Pressable
          key={stars}
          role="radio"
          aria-label={stars === 1 ? '1 star' : `${stars} stars`}
          aria-checked={stars === value}
          onPress={() => onChange(stars)}
          className="h-14 w-14 min-w-12 shrink items-center justify-center active:opacity-60">
          <Star lit={stars <= value} size={44} />
        </Pressable>
      ))}
    </View>
  ) : (
    <View
      accessible
      role="img"
      aria-label={`${value} out of 5 stars`}
      className="flex-row">
      {STARS.map(stars => (
        <Star key={stars} lit={stars <= Math.round(value)} size={20} />
      ))}
    </View>
  );
}
