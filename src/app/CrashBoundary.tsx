import type {PropsWithChildren, ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';

interface Props extends PropsWithChildren {
  navigation?: {canGoBack(): boolean; goBack(): void};
}

/** Keeps a crash to the screen where it happened, and offers a way on. */
export function CrashBoundary({navigation, children}: Props): ReactNode {
  return (
    <ErrorBoundary
      fallbackRender={({resetErrorBoundary}) => (
        <Screen
          footer={
            <>
              <Button label="Try again" onPress={resetErrorBoundary} />
              {navigation?.canGoBack() && (
                <Button
                  variant="quiet"
                  label="Go back"
                  onPress={navigation.goBack}
                />
              )}
            </>
          }>
          <EmptyState
            icon="traffic-cone"
            tone="warning"
            title="This screen ran into a problem"
            message="Your orders and drafts are safe."
          />
        </Screen>
      )}>
      {children}
    </ErrorBoundary>
  );
}
