import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useAction} from '../actions/useAction';
import {Button} from './Button';
import {Notice} from './Notice';
import {Sheet, type SheetProps} from './Sheet';
import {Text} from './Text';

interface Props extends Omit<SheetProps, 'tall' | 'locked'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  disabled?: boolean;
  /** The sheet closes after this, unless it gives false, or throws a reason to show. */
  onConfirm: () => unknown;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  disabled,
  onConfirm,
  onClose,
  tone = 'brand',
  children,
  ...sheet
}: Props): ReactNode {
  const {run, busy, error, reset} = useAction(async () => {
    if ((await onConfirm()) !== false) {
      onClose();
    }
  });

  function close(): void {
    reset();
    onClose();
  }

  return (
    <Sheet {...sheet} tone={tone} locked={busy} onClose={close}>
      <Text tone="muted">{message}</Text>
      {children}
      {!!error && <Notice tone="danger" message={error} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="quiet"
          label={cancelLabel}
          disabled={busy}
          onPress={close}
          className="min-w-[40%] max-w-full grow"
        />
        <Button
          variant={tone === 'success' ? 'go' : 'main'}
          label={confirmLabel}
          disabled={disabled}
          onPress={run}
          className="min-w-[40%] max-w-full grow"
        />
      </View>
    </Sheet>
  );
}
