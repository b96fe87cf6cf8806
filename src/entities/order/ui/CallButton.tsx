import type {ReactNode} from 'react';
import {ports} from '@/shared/ports/ports';
import {IconButton} from '@/shared/ui/IconButton';

export function CallButton({
  name,
  phone,
}: {
  name: string;
  phone: string;
}): ReactNode {
  return (
    <IconButton
      variant="soft"
      icon="phone"
      label={`Call ${name}`}
      onPress={() => ports().handset.dial(phone)}
    />
  );
}
