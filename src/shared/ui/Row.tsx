import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {useCramped} from '../theme/appearance';
import type {Tone} from '../theme/tones';
import {Icon, type IconName} from './Icon';
import {IconTile} from './IconTile';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {useLockedPress} from './useLockedPress';

const ROW = 'min-h-12 flex-row items-center gap-3 py-2';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stands where the icon would. */
  leading?: ReactNode;
  /** Replaces the chevron. In a row that can be pressed, it must not be a control. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: Props): ReactNode {
  const {locked, press} = useLockedPress(onPress);
  const cramped = useCramped();
  // Where room is short, a picture stays only to show that its row can be pressed.
  const pictured = !cramped || (!!onPress && !trailing);
  const picture = icon ? <IconTile icon={icon} tone={tone} /> : leading;
  const chevron = onPress && !cramped && (
    <Icon name="chevron-right" tone="outline" />
  );
  const content = (
    <>
      {pictured && picture}
      <View className="flex-1">
        <Text
          tone={tone === 'danger' ? 'danger' : 'ink'}
          className="font-medium">
          {title}
        </Text>
        {!!subtitle && <Text variant="caption">{subtitle}</Text>}
      </View>
      {locked ? <Spinner /> : (trailing ?? chevron)}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      disabled={locked}
      onPress={press}
      className={`${ROW} active:opacity-60`}>
      {content}
    </Pressable>
  ) : (
    <View className={ROW}>{content}</View>
  );
}
