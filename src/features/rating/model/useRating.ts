import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useController} from 'react-hook-form';
import {ratingForm} from '@domain/contract/forms';
import type {Order} from '@domain/orders/order';
import {stopAskingAbout} from '@/entities/order/model/ratingPrompt';
import {useSide} from '@/entities/order/model/useSide';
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

/** `tapped` is the star that opened the screen, if one did. */
export function useRating(order: Order, tapped?: number): Rating {
  const navigation = useNavigation();
  const online = useOnline();
  const draft = useDraftOf(drafts, order.id, () => BLANK);
  const side = useSide(order);

  function leave(): void {
    draft.discard();
    if (side === 'customer') {
      stopAskingAbout(order);
    }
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
  const {onChange: setStars} = field;
  useEffect(() => {
    if (tapped) {
      setStars(tapped);
    }
  }, [tapped, setStars]);

  return {
    ...rating,
    stars: field.value,
    setStars,
    ready: online && field.value > 0 && order.status === 'completed',
    skip: leave,
  };
}
