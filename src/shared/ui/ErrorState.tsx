import type {ReactNode} from 'react';
import {View} from 'react-native';
import {EmptyState} from './EmptyState';
import {useAnnouncement} from './useAnnouncement';

const TITLE = 'This didn’t load';
const MESSAGE = 'Check your connection and try again.';

export function ErrorState({onRetry}: {onRetry?: () => unknown}): ReactNode {
  useAnnouncement(`${TITLE}. ${MESSAGE}`);
  return (
    <View role="alert" className="grow">
      <EmptyState
        icon="cloud-alert-outline"
        tone="danger"
        title={TITLE}
        message={MESSAGE}
        action={onRetry && {label: 'Retry', onPress: onRetry}}
      />
    </View>
  );
}
