import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Action} from '@/shared/ui/Button';
import type {IconName} from '@/shared/ui/Icon';
import {IconButton} from '@/shared/ui/IconButton';
import {Text} from '@/shared/ui/Text';
import {JobStrip} from './JobStrip';
import {OfflineBanner} from './OfflineBanner';

interface Props extends PropsWithChildren {
  route: string;
  /** A first screen with no title gets no bar, and can draw its own. */
  title?: string;
  lead?: Action & {icon: IconName};
}

export function Header({route, title, lead, children}: Props): ReactNode {
  const {top} = useSafeAreaInsets();
  return (
    <View className="bg-header" style={{paddingTop: top}}>
      {!!(title || lead) && (
        <View className="min-h-14 flex-row items-center gap-1 px-1">
          {lead ? (
            <IconButton tone="inverse" {...lead} />
          ) : (
            <View className="w-2" />
          )}
          <Text
            role="heading"
            variant="title"
            tone="inverse"
            numberOfLines={1}
            className="flex-1">
            {title}
          </Text>
          {children}
        </View>
      )}
      <OfflineBanner />
      {route !== 'Job' && <JobStrip />}
    </View>
  );
}
