import {useNavigation} from '@react-navigation/native';
import type {ComponentProps} from 'react';
import {otherSide} from '@domain/orders/order';
import {wasLetDown, type Rental} from '@domain/rentals/rental';
import {useSharedContacts} from '@/entities/order/model/contacts';
import {draftFromOrder} from '@/entities/order/model/draftFromOrder';
import {sideName} from '@/entities/order/model/partyWords';
import {useSide} from '@/entities/order/model/useSide';
import {ports} from '@/shared/ports/ports';
import type {Button} from '@/shared/ui/Button';

/** The main action, wherever the owner has no answer or inspection to give. */
export function useNextStep(
  rental: Rental,
): ComponentProps<typeof Button> | null {
  const {navigate} = useNavigation();
  const side = useSide(rental);
  const phone = useSharedContacts(rental)?.providerPhone;

  if (rental.status === 'completed' && rental.stars[side] === null) {
    return {
      label: `Rate the ${sideName(rental, otherSide(side)).toLowerCase()}`,
      icon: 'star-outline',
      onPress: () => navigate('Rating', {orderId: rental.id}),
    };
  }
  if (side === 'provider') {
    return rental.status === 'completed'
      ? {
          label: 'See earnings',
          onPress: () => navigate('Main', {screen: 'Earnings'}, {pop: true}),
        }
      : null;
  }
  if (!rental.open) {
    return {
      label: wasLetDown(rental) ? 'Find another car' : 'Book again',
      onPress: async () => navigate(...(await draftFromOrder(rental))),
    };
  }
  return phone
    ? {
        label: 'Call the owner',
        icon: 'phone',
        onPress: () => ports().handset.dial(phone),
      }
    : null;
}
