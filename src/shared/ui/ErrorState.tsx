import type {ReactNode} from 'react';
import {View} from 'react-native';
import {EmptyState} from './EmptyState';
import {useAnnouncement} from './useAnnouncement';

interface Props {
  title?: string;
  message?: string;
  onRetry?: () => unknown;
}

export function ErrorState({
  title = 'This didn’t load',
  message = 'Check your connection and try again.',
  onRetry,
}: Props): ReactNode {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View role="alert" className="grow">
      <EmptyState
        icon="cloud-alert-outline"
        tone="danger"
        title={title}
        message={message}
        action={onRetry && {label: 'Retry', onPress: onRetry}}
      />
    </View>
  );
}
