import {tva} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useCramped} from '../theme/appearance';
import {pastels, type Tone} from '../theme/tones';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const badge = tva({
  base: 'max-w-full flex-row items-center gap-1 self-start rounded-2xl px-2.5 py-1',
  variants: {tone: pastels},
});

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Badge({
  label,
  tone = 'info',
  icon,
  className,
}: Props): ReactNode {
  const cramped = useCramped();
  return (
    <View className={badge({tone, class: className})}>
      {icon && !cramped && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="small" tone={tone} className="shrink font-bold">
        {label}
      </Text>
    </View>
  );
}
