import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useKnownOrders} from '@/entities/order/model/knownOrders';
import {keptStore} from '@/shared/storage/keptStore';

const tracked = keptStore({name: 'trackedOrder', version: 1}, {orderId: ''});

/** Only leaving the screen forgets it, as Android also unmounts an app that it ends. */
export function useRememberTracking(orderId: string): void {
  const navigation = useNavigation();
  useEffect(() => {
    tracked.setState({orderId});
    return navigation.addListener('beforeRemove', () =>
      tracked.setState({orderId: ''}),
    );
  }, [navigation, orderId]);
}

/** An app that was closed on an active order opens on it again. */
export function useResumeTracking(): void {
  const navigation = useNavigation();
  useEffect(() => {
    const {orderId} = tracked.getState();
    if (useKnownOrders.getState()[orderId]?.open) {
      navigation.navigate('Order', {orderId});
    }
  }, [navigation]);
}
