import {tva} from '@gluestack-ui/utils/nativewind-utils';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import {pastels, type Tone} from '../theme/tones';
import {Icon, type IconName} from './Icon';

const tile = tva({
  base: 'h-11 w-11 items-center justify-center rounded-xl',
  variants: {tone: pastels, large: {true: 'h-20 w-20 rounded-3xl'}},
});

interface Props {
  icon: IconName;
  tone?: Tone;
  large?: boolean;
}

export const IconTile = memo(function IconTile({
  icon,
  tone = 'info',
  large,
}: Props): ReactNode {
  return (
    <View className={tile({tone, large})}>
      <Icon name={icon} tone={tone} size={large ? 40 : 24} />
    </View>
  );
});
