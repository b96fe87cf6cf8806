import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import type {Role} from '@domain/accounts/user';
import {useRole} from '@/entities/account/model/account';
import {OrderCard} from '@/entities/order/ui/OrderCard';
import {listProps} from '@/shared/firebase/usePages';
import {EmptyState} from '@/shared/ui/EmptyState';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';
import {keyOfRow, useHistory, type HistoryRow} from '../model/useHistory';

const FIRST_STEPS: Record<Role, string> = {
  customer:
    'Book a ride, send a parcel or rent a car, and you will find it here with its receipt.',
  driver: 'Go online and accept a trip, and you will find it here.',
  delivery: 'Go online and accept a delivery, and you will find it here.',
  owner: 'When someone asks to rent one of your cars, you will find it here.',
};

const drawRow = (row: HistoryRow): ReactElement =>
  typeof row === 'string' ? (
    <Text role="heading" variant="section" className="pl-1 pt-1">
      {row}
    </Text>
  ) : (
    <OrderCard order={row} />
  );

export function OrdersScreen(): ReactNode {
  const navigation = useNavigation();
  const role = useRole();
  return (
    <Screen scroll={false}>
      <PagedList
        {...listProps(useHistory(role))}
        keyOf={keyOfRow}
        kindOf={row => typeof row}
        renderItem={drawRow}
        empty={
          <EmptyState
            icon="receipt-text-outline"
            title="No orders yet"
            message={FIRST_STEPS[role]}
            action={{
              label: 'Go to Home',
              onPress: () => navigation.navigate('Main', {screen: 'Home'}),
            }}
          />
        }
      />
    </Screen>
  );
}
