import {uniq} from 'es-toolkit';
import {useEffect} from 'react';
import type {Refused} from '@/shared/outbox/createOutbox';
import {outbox, useOutbox, whenRefused} from '@/shared/outbox/outbox';
import {toast} from '@/shared/ui/toast';

const explain = ({item, message}: Refused): string =>
  item.kind === 'photo'
    ? `Your photo of the parcel was not saved. ${message}`
    : `${message} The steps that you took since then don’t count. If you had already picked up, Chowk support will look into it.`;

/** Why the server turned down work that had waited in the outbox. */
export function useRefusedWork(): {reasons: string[]; dismiss: () => void} {
  const refused = useOutbox(state =>
    state.refused.filter(({item}) => item.kind !== 'message'),
  );

  // A refused message waits in its chat, where it can be sent again.
  useEffect(
    () =>
      whenRefused(({item, message}) => {
        if (item.kind === 'message') {
          toast(`Your message was not sent. ${message}`);
        }
      }),
    [],
  );

  return {
    reasons: uniq(refused.map(explain)),
    dismiss: () => refused.forEach(({item}) => outbox.dismiss(item.id)),
  };
}
