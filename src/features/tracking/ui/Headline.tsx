import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '@/shared/ui/Text';
import {useAnnouncement} from '@/shared/ui/useAnnouncement';

interface Props extends PropsWithChildren {
  title: string;
  detail: string;
}

export function Headline({title, detail, children}: Props): ReactNode {
  useAnnouncement(title);
  return (
    <View className="min-h-14 flex-row items-center gap-3">
      <View className="flex-1">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
}
