import type {ReactNode} from 'react';
import {ports} from '@/shared/ports/ports';
import {IconButton} from '@/shared/ui/IconButton';

interface Props {
  name: string;
  phone: string;
  /** It is the main action of its screen. */
  main?: boolean;
}

export function CallButton({name, phone, main}: Props): ReactNode {
  return (
    <IconButton
      variant={main ? 'go' : 'soft'}
      tone={main ? 'inverse' : 'info'}
      icon="phone"
      label={`Call ${name}`}
      onPress={() => ports().handset.dial(phone)}
    />
  );
}
