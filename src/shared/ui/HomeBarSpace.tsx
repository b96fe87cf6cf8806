import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Keeps what is above it clear of the phone's home bar. */
export function HomeBarSpace(): ReactNode {
  const {bottom} = useSafeAreaInsets();
  return <View style={{height: bottom}} />;
}
