import {useNavigation} from '@react-navigation/native';
import {useController} from 'react-hook-form';
import {ratingForm} from '@domain/contract/forms';
import type {Order} from '@domain/orders/order';
import {draftAboutOrder} from '@/entities/order/model/draftAboutOrder';
import {useSchemaForm, type SchemaForm} from '@/shared/actions/useSchemaForm';
import {useOnline} from '@/shared/connectivity/connectivity';
import {call} from '@/shared/firebase/call';
import {toast} from '@/shared/ui/toast';

const BLANK = {stars: 0, comment: ''};
const useDraft = draftAboutOrder('ratingDraft', BLANK);

interface Rating extends SchemaForm<typeof BLANK> {
  stars: number;
  setStars: (stars: number) => void;
  ready: boolean;
  skip: () => void;
}

export function useRating(order: Order): Rating {
  const navigation = useNavigation();
  const online = useOnline();
  const rating = useSchemaForm({
    schema: ratingForm,
    draft: useDraft(order.id),
    async onSubmit(given) {
      await call('rateOrder', {orderId: order.id, ...given});
      toast('Thank you for your rating.');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
  const {field} = useController({control: rating.form.control, name: 'stars'});

  return {
    ...rating,
    stars: field.value,
    setStars: field.onChange,
    ready: online && field.value > 0 && order.status === 'completed',
    skip: navigation.goBack,
  };
}
