import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {Pressable} from 'react-native';
import type {Rental} from '@domain/rentals/rental';
import {partyName} from '@/entities/order/model/partyWords';
import {Card} from '@/shared/ui/Card';

interface Props extends PropsWithChildren {
  rental: Rental;
  actions: ReactNode;
}

/** Its children open the rental, and its actions stand under them. */
export function RentalCard({rental, actions, children}: Props): ReactNode {
  const {navigate} = useNavigation();
  return (
    <Card
      role="group"
      aria-label={`${rental.car.name} for ${partyName(rental, 'customer')}`}>
      <Pressable
        role="button"
        onPress={() => navigate('Rental', {orderId: rental.id})}
        className="gap-3 active:opacity-60">
        {children}
      </Pressable>
      {actions}
    </Card>
  );
}
