import {messageForm} from '@domain/contract/forms';
import type {Order} from '@domain/orders/order';
import {queueMessage} from '@/entities/order/model/chat';
import {useSide} from '@/entities/order/model/useSide';
import {useSchemaForm, type SchemaForm} from '@/shared/actions/useSchemaForm';
import {keptStore} from '@/shared/storage/keptStore';
import {useDraftOf, type Drafts} from '@/shared/storage/useDraftOf';
import type {Action} from '@/shared/ui/Button';
import {quickReplies} from './quickReplies';

const BLANK = {text: ''};
/** By order id. */
const drafts = keptStore<Drafts<typeof BLANK>>(
  {name: 'messageDrafts', version: 1},
  {},
);

export function useComposer(
  order: Order,
): SchemaForm<typeof BLANK> & {replies: Action[]} {
  const draft = useDraftOf(drafts, order.id, () => BLANK);
  const composer = useSchemaForm({
    schema: messageForm,
    draft: draft.store,
    onSubmit({text}) {
      draft.discard();
      return queueMessage(order.id, text);
    },
  });
  const replies = quickReplies(order, useSide(order)).map(label => ({
    label,
    onPress: () => queueMessage(order.id, label),
  }));
  return {...composer, replies};
}
