import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Order} from '@domain/orders/order';
import {IconButton} from '@/shared/ui/IconButton';
import {Text} from '@/shared/ui/Text';
import {useUnreadCount} from '../model/chat';

export function ChatButton({order}: {order: Order}): ReactNode {
  const navigation = useNavigation();
  const unread = useUnreadCount(order);
  return (
    <View>
      <IconButton
        variant="soft"
        icon="message-text-outline"
        label={unread > 0 ? `Chat, ${unread} unread` : 'Chat'}
        onPress={() => navigation.navigate('Chat', {orderId: order.id})}
      />
      {unread > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute -right-1 -top-1 min-h-5 min-w-5 items-center justify-center rounded-full bg-action px-1">
          <Text variant="small" tone="inverse">
            {unread}
          </Text>
        </View>
      )}
    </View>
  );
}
