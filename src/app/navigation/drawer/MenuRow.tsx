import {tva} from '@gluestack-ui/utils/nativewind-utils';
import {useDrawerStatus} from '@react-navigation/drawer';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import type {News} from '@/features/profile/model/news';
import type {Action} from '@/shared/ui/Button';
import {Icon, type IconName} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';

const row = tva({
  base: 'min-h-14 flex-row items-center gap-3 rounded-3xl border border-line bg-card px-4 py-1.5 active:opacity-70',
  variants: {current: {true: 'border-info bg-info-soft'}},
});

interface Props extends Action {
  icon: IconName;
  news?: News;
  current?: boolean;
}

export function MenuRow({
  icon,
  label,
  news,
  current = false,
  onPress,
}: Props): ReactNode {
  const closed = useDrawerStatus() === 'closed';
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityValue={{text: news?.text}}
      accessibilityState={{selected: current}}
      disabled={closed}
      onPress={() => onPress()}
      className={row({current})}>
      <Icon name={icon} />
      <View className="flex-1">
        <Text className={current ? 'font-bold' : 'font-medium'}>{label}</Text>
        {news && (
          <Text variant="small" tone={news.tone} className="font-bold">
            {news.text}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
