import {useNavigation} from '@react-navigation/native';
import {SERVICE_NAMES} from '@domain/orders/order';
import {currentUid} from '@/entities/account/model/account';
import {routeOf} from '@/entities/order/model/routeOf';
import {useActiveOrders} from '@/entities/order/model/useOrders';

interface OrderInTheWay {
  name: string;
  open: () => void;
}

/** An active order, on either side, for which the server would refuse to delete the account. */
export function useOrderInTheWay(): OrderInTheWay | undefined {
  const navigation = useNavigation();
  const [order] = [
    ...useActiveOrders('customer'),
    ...useActiveOrders('provider'),
  ];
  return (
    order && {
      name: `${SERVICE_NAMES[order.service].toLowerCase()} order`,
      open: () =>
        navigation.navigate(routeOf(order, currentUid()), {orderId: order.id}),
    }
  );
}
