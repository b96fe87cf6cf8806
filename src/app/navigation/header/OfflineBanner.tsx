import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useOnline} from '@/shared/connectivity/connectivity';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {useAnnouncement} from '@/shared/ui/useAnnouncement';

export function OfflineBanner(): ReactNode {
  const online = useOnline();
  // Each screen of the stack has a header, and only the top one should speak.
  const shown = useIsFocused() && !online;
  useAnnouncement(shown ? 'Offline. Waiting for a connection.' : null);
  return (
    shown && (
      <View
        accessible
        role="status"
        className="flex-row items-center gap-2 border-b border-line bg-warning-soft px-4 py-1.5">
        <Icon name="cloud-off-outline" size={16} tone="warning" />
        <Text variant="label" tone="warning" className="font-bold">
          Offline
        </Text>
        <Text variant="small" tone="warning" className="flex-1 font-normal">
          Waiting for a connection
        </Text>
      </View>
    )
  );
}
