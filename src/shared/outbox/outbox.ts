import {pick} from 'es-toolkit';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {Unreachable} from '../actions/failure';
import {isOnline} from '../connectivity/connectivity';
import {call} from '../firebase/call';
import {write} from '../firebase/write';
import {ports} from '../ports/ports';
import {createOutbox, type OutboxState, type Refused} from './createOutbox';
import {isKind, type Batch} from './items';

async function send(batch: Batch, attachment: string | null): Promise<unknown> {
  if (!isOnline()) {
    throw new Unreachable();
  }
  const [item] = batch;
  const {id, orderId} = item;
  switch (item.kind) {
    case 'ping':
      return write(writes =>
        batch
          .filter(isKind('ping'))
          .forEach(({kind, ...ping}) => writes.set('locationPings', ping)),
      );
    case 'step':
      return call(
        'advanceJob',
        pick(item, ['orderId', 'step', 'at', 'photoKey', 'pinSkipped']),
      );
    case 'photo':
      return call('uploadPhoto', {
        photoKey: id,
        purpose: 'order',
        orderId,
        dataUrl: attachment ?? '',
      });
    case 'message':
      return call('sendMessage', {orderId, messageId: id, text: item.text});
  }
}

export const outbox = createOutbox({
  storage: {
    getItem: key => ports().storage.getItem(key),
    setItem: (key, value) => ports().storage.setItem(key, value),
    removeItem: key => ports().storage.removeItem(key),
  },
  send,
});

export const useOutbox = <Part>(select: (state: OutboxState) => Part): Part =>
  useStore(outbox.store, useShallow(select));

/** Tells of each refusal as it comes, and not of those that an earlier run kept. */
export const whenRefused = (
  listener: (refused: Refused) => void,
): (() => void) =>
  outbox.store.subscribe(({refused}, before) =>
    refused.filter(({item}) => before.waiting.includes(item)).forEach(listener),
  );
