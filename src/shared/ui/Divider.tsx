import type {ReactNode} from 'react';
import {View} from 'react-native';

export function Divider(): ReactNode {
  return <View className="h-px bg-line" />;
}
