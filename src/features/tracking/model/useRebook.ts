import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {formatRupees} from '@domain/money';
import type {Order} from '@domain/orders/order';
import {bookingOf} from '@/entities/order/model/bookingOf';
import {draftFromOrder} from '@/entities/order/model/draftFromOrder';
import {placeDraft} from '@/entities/order/model/placeDraft';
import {isRefusal} from '@/shared/actions/failure';
import {call} from '@/shared/firebase/call';
import type {ScreenProps} from '@/shared/navigation/routes';
import type {Action} from '@/shared/ui/Button';
import {toast} from '@/shared/ui/toast';

/**
 * A trip for now that found nobody is placed and paid as before, in one tap. Any
 * other opens its form filled in, as does one whose price has since changed.
 */
export function useRebook(order: Order): Action {
  const navigation = useNavigation<ScreenProps<'Order'>['navigation']>();
  // The id lasts, so that a second tap after a lost answer makes no second order.
  const placed = useRef<string>(null);
  const {total, payMethod: method} = order;

  async function openForm(): Promise<void> {
    navigation.replace(...(await draftFromOrder(order)));
  }

  async function repeat(): Promise<void> {
    const [form, booking] = await Promise.all([
      draftFromOrder(order),
      bookingOf(order),
    ]);
    try {
      const orderId = (placed.current ??= await placeDraft(booking, total));
      const {outcome} = await call('payOrder', {orderId, method, total});
      navigation.replace(outcome === 'confirmed' ? 'Order' : 'Payment', {
        orderId,
      });
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      toast(error.message);
      navigation.replace(...form);
    }
  }

  return order.ending === 'nobody' && order.scheduledAt === null
    ? {label: `Book again for ${formatRupees(total)}`, onPress: repeat}
    : {label: 'Book again', onPress: openForm};
}
