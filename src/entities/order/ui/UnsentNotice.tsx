import {compact, countBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import {counted} from '@domain/words';
import {useOnline} from '@/shared/connectivity/connectivity';
import {useOutbox} from '@/shared/outbox/outbox';
import {Notice} from '@/shared/ui/Notice';

/** Reassures a provider that work which the server hasn't had yet is safe. */
export function UnsentNotice(): ReactNode {
  const online = useOnline();
  const unsent = useOutbox(({waiting}) => {
    const {step, photo} = countBy(waiting, item => item.kind);
    return compact([
      step && counted(step, 'step'),
      photo && counted(photo, 'photo'),
    ]).join(' and ');
  });
  return unsent && !online ? (
    <Notice
      icon="cloud-upload-outline"
      message={`${unsent} saved on this phone, to be sent when the network is back.`}
    />
  ) : null;
}
