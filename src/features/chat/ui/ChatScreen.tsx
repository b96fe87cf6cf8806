import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, type ReactNode} from 'react';
import type {Order} from '@domain/orders/order';
import {LoadedOrder} from '@/entities/order/ui/LoadedOrder';
import type {ScreenProps} from '@/shared/navigation/routes';
import {ports} from '@/shared/ports/ports';
import {IconButton} from '@/shared/ui/IconButton';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';
import {useChat} from '../model/useChat';
import {Composer} from './Composer';
import {Conversation} from './Conversation';

function Chat({order}: {order: Order}): ReactNode {
  const navigation = useNavigation();
  const {name, phone, closed} = useChat(order);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: name,
      headerRight: () =>
        !!phone && (
          <IconButton
            icon="phone"
            tone="inverse"
            label={`Call ${name}`}
            onPress={() => ports().handset.dial(phone)}
          />
        ),
    });
  }, [navigation, name, phone]);

  return (
    <Screen
      scroll={false}
      footer={
        closed ? (
          <Notice icon="lock-outline" message={closed} />
        ) : (
          <Composer order={order} />
        )
      }>
      <Conversation order={order} name={name} closed={!!closed} />
    </Screen>
  );
}

export function ChatScreen({route}: ScreenProps<'Chat'>): ReactNode {
  return (
    <LoadedOrder orderId={route.params.orderId}>
      {order => <Chat order={order} />}
    </LoadedOrder>
  );
}
