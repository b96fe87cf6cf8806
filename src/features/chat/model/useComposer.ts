import {messageForm} from '@domain/contract/forms';
import type {Order} from '@domain/orders/order';
import {queueMessage} from '@/entities/order/model/chat';
import {draftAboutOrder} from '@/entities/order/model/draftAboutOrder';
import {useSide} from '@/entities/order/model/useSide';
import {useSchemaForm, type SchemaForm} from '@/shared/actions/useSchemaForm';
import type {Action} from '@/shared/ui/Button';
import {quickReplies} from './quickReplies';

const BLANK = {text: ''};
const useDraft = draftAboutOrder('messageDraft', BLANK);

export function useComposer(
  order: Order,
): SchemaForm<typeof BLANK> & {replies: Action[]} {
  const draft = useDraft(order.id);
  const composer = useSchemaForm({
    schema: messageForm,
    draft,
    onSubmit({text}) {
      draft.setState(BLANK);
      return queueMessage(order.id, text);
    },
  });
  const replies = quickReplies(order, useSide(order)).map(label => ({
    label,
    onPress: () => queueMessage(order.id, label),
  }));
  return {...composer, replies};
}
