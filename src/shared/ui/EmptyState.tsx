import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useCramped} from '../theme/appearance';
import type {Tone} from '../theme/tones';
import {Button, type Action} from './Button';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {Text} from './Text';

interface Props {
  icon?: IconName;
  tone?: Tone;
  picture?: ReactNode;
  title: string;
  /** What to do next. */
  message: string;
  action?: Action;
}

export function EmptyState({
  icon,
  tone,
  picture,
  title,
  message,
  action,
}: Props): ReactNode {
  const cramped = useCramped();
  return (
    <View className="grow items-center justify-center gap-4 px-6 py-8">
      {icon ? <IconTile large={!cramped} icon={icon} tone={tone} /> : picture}
      <View className="w-full max-w-80 gap-1">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      </View>
      {action && <Button className="min-w-40 px-6" {...action} />}
    </View>
  );
}
