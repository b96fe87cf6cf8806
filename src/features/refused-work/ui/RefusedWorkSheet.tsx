import type {ReactNode} from 'react';
import {Button} from '@/shared/ui/Button';
import {Sheet} from '@/shared/ui/Sheet';
import {Text} from '@/shared/ui/Text';
import {useRefusedWork} from '../model/useRefusedWork';

export function RefusedWorkSheet(): ReactNode {
  const {reasons, dismiss} = useRefusedWork();
  return (
    <Sheet
      open={reasons.length > 0}
      onClose={dismiss}
      icon="cloud-alert-outline"
      tone="warning"
      title="That didn’t go through">
      {reasons.map(reason => (
        <Text key={reason}>{reason}</Text>
      ))}
      <Button label="OK" onPress={dismiss} />
    </Sheet>
  );
}
