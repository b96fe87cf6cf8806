import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Ink} from '../theme/tones';
import {Text} from './Text';

interface Props {
  label: string;
  value: string;
  /** For a total. */
  strong?: boolean;
  tone?: Ink;
}

export function FactRow({label, value, strong, tone}: Props): ReactNode {
  return (
    <View accessible className="flex-row items-baseline gap-4">
      <Text
        variant={strong ? 'strong' : 'body'}
        tone={strong ? 'ink' : 'muted'}
        className="flex-1">
        {label}
      </Text>
      <Text
        tone={tone}
        className={`max-w-[62%] text-right ${strong ? 'font-black text-xl' : 'font-medium'}`}>
        {value}
      </Text>
    </View>
  );
}
