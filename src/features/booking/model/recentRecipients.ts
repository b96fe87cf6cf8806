import {uniqBy} from 'es-toolkit';
import type {CourierDraft} from '@/entities/order/model/drafts';
import {keptStore} from '@/shared/storage/keptStore';

export type Recipient = CourierDraft['recipient'];

const MOST = 6;

export const useRecentRecipients = keptStore<{recipients: Recipient[]}>(
  {name: 'recentRecipients', version: 1},
  {recipients: []},
);

export function rememberRecipient(recipient: Recipient): void {
  useRecentRecipients.setState(({recipients}) => ({
    recipients: uniqBy([recipient, ...recipients], ({phone}) => phone).slice(
      0,
      MOST,
    ),
  }));
}
