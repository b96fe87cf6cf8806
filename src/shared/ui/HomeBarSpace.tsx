import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardUp} from './useKeyboardUp';

/** Keeps what is above it clear of the phone's home bar, unless the keyboard covers that. */
export function HomeBarSpace(): ReactNode {
  const {bottom} = useSafeAreaInsets();
  return <View style={{height: useKeyboardUp() ? 0 : bottom}} />;
}
