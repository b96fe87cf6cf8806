import {useNavigation} from '@react-navigation/native';
import {useController} from 'react-hook-form';
import {ratingForm} from '@domain/contract/forms';
import type {Order} from '@domain/orders/order';
import {useSchemaForm, type SchemaForm} from '@/shared/actions/useSchemaForm';
import {useOnline} from '@/shared/connectivity/connectivity';
import {call} from '@/shared/firebase/call';
import {keptStore} from '@/shared/storage/keptStore';
import {useDraftOf, type Drafts} from '@/shared/storage/useDraftOf';
import {toast} from '@/shared/ui/toast';

const BLANK = {stars: 0, comment: ''};
/** By order id. */
const drafts = keptStore<Drafts<typeof BLANK>>(
  {name: 'ratingDrafts', version: 1},
  {},
);

interface Rating extends SchemaForm<typeof BLANK> {
  stars: number;
  setStars: (stars: number) => void;
  ready: boolean;
  skip: () => void;
}

export function useRating(order: Order): Rating {
  const navigation = useNavigation();
  const online = useOnline();
  const draft = useDraftOf(drafts, order.id, () => BLANK);

  function leave(): void {
    draft.discard();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const rating = useSchemaForm({
    schema: ratingForm,
    draft: draft.store,
    async onSubmit(given) {
      await call('rateOrder', {orderId: order.id, ...given});
      toast('Thank you for your rating.');
      leave();
    },
  });
  const {field} = useController({control: rating.form.control, name: 'stars'});

  return {
    ...rating,
    stars: field.value,
    setStars: field.onChange,
    ready: online && field.value > 0 && order.status === 'completed',
    skip: leave,
  };
}
