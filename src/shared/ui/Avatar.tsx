import {tva} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from './Text';

const avatar = tva({
  base: 'h-12 w-12 items-center justify-center rounded-full bg-brand-soft',
  variants: {large: {true: 'h-16 w-16'}},
});

function initialsOf(name: string): string {
  const [first = '', ...rest] = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0]);
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

export function Avatar({
  name,
  large,
}: {
  name: string;
  large?: boolean;
}): ReactNode {
  return (
    <View aria-hidden className={avatar({large})}>
      <Text
        variant={large ? 'title' : 'strong'}
        tone="brand"
        allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
