import {uniq} from 'es-toolkit';
import type {Refused} from '@/shared/outbox/createOutbox';
import {outbox, useOutbox} from '@/shared/outbox/outbox';

function explain({item, message}: Refused): string {
  switch (item.kind) {
    case 'message':
      return `Your message “${item.text}” was not sent. ${message}`;
    case 'photo':
      return `Your photo of the parcel was not saved. ${message}`;
    default:
      return `${message} The steps that you took since then don’t count. If you had already picked up, Chowk support will look into it.`;
  }
}

/** Why the server turned down work that had waited in the outbox. */
export function useRefusedWork(): {reasons: string[]; dismiss: () => void} {
  const refused = useOutbox(state => state.refused);
  return {
    reasons: uniq(refused.map(explain)),
    dismiss: () => refused.forEach(({item}) => outbox.dismiss(item.id)),
  };
}
