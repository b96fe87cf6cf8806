import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {Button} from './Button';
import {Notice} from './Notice';
import {Sheet, type SheetProps} from './Sheet';
import {Text} from './Text';

interface Props extends Omit<SheetProps, 'tall' | 'locked'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  disabled?: boolean;
  /** The sheet closes once this succeeds, and shows the reason if it throws. */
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
  const [working, setWorking] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  function close(): void {
    setFailure(null);
    onClose();
  }

  async function confirm(): Promise<void> {
    setWorking(true);
    try {
      await onConfirm();
      close();
    } catch (error) {
      setFailure((error as Error).message);
    } finally {
      setWorking(false);
    }
  }

  return (
    <Sheet {...sheet} tone={tone} locked={working} onClose={close}>
      <Text tone="muted">{message}</Text>
      {children}
      {!!failure && <Notice tone="danger" message={failure} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="quiet"
          label={cancelLabel}
          disabled={working}
          onPress={close}
          className="min-w-[40%] max-w-full grow"
        />
        <Button
          variant={tone === 'success' ? 'go' : 'main'}
          label={confirmLabel}
          disabled={disabled}
          onPress={confirm}
          className="min-w-[40%] max-w-full grow"
        />
      </View>
    </Sheet>
  );
}
