import type {ReactNode} from 'react';
import {EmptyState} from './EmptyState';

export function NoConnection({
  message = 'This will load when the network is back.',
}: {
  message?: string;
}): ReactNode {
  return (
    <EmptyState
      icon="cloud-off-outline"
      title="No connection"
      message={message}
    />
  );
}
