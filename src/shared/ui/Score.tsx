import type {ReactNode} from 'react';
import {View} from 'react-native';
import {formatRating} from '@domain/accounts/rating';
import {Icon} from './Icon';
import {Text} from './Text';

interface Props {
  rating: number | null;
  /** Whose it is, such as "Driver". */
  of?: string;
}

/** A person's average rating. */
export function Score({rating, of}: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="star" size={16} tone="star" />
      <Text variant="caption" numberOfLines={1} className="shrink">
        <Text variant="label">{formatRating(rating)}</Text>
        {!!of && ` · ${of}`}
      </Text>
    </View>
  );
}
