import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {useCramped} from '@/shared/theme/appearance';
import {Badge} from '@/shared/ui/Badge';
import {Text} from '@/shared/ui/Text';
import {useAnnouncement} from '@/shared/ui/useAnnouncement';

interface Props extends PropsWithChildren {
  title: string;
  detail: string;
  /** Takes the detail's place. */
  warning?: string | null;
}

export function Headline({title, detail, warning, children}: Props): ReactNode {
  useAnnouncement(title);
  const cramped = useCramped();
  const note = warning ? (
    <Badge tone="warning" icon="clock-alert-outline" label={warning} />
  ) : (
    <Text variant="caption" numberOfLines={2}>
      {detail}
    </Text>
  );
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text role="heading" variant="title">
            {title}
          </Text>
          {!cramped && note}
        </View>
        {children}
      </View>
      {cramped && note}
    </View>
  );
}
