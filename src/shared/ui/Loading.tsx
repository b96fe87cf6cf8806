import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Spinner} from './Spinner';
import {Text} from './Text';

export function Loading({label = 'Loading…'}: {label?: string}): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      className="grow items-center justify-center gap-3 p-8">
      <Spinner size="large" />
      <Text variant="caption" className="text-center">
        {label}
      </Text>
    </View>
  );
}
