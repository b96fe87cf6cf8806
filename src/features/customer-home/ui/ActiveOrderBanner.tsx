import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {SERVICE_NAMES, type Order} from '@domain/orders/order';
import type {Instant} from '@domain/time';
import {routeOf} from '@/entities/order/model/routeOf';
import {statusWords} from '@/entities/order/model/statusWords';
import {SERVICE_ICONS} from '@/entities/order/ui/serviceIcons';
import {UnreadBadge} from '@/entities/order/ui/UnreadBadge';
import {useCramped} from '@/shared/theme/appearance';
import {Badge} from '@/shared/ui/Badge';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {IconTile} from '@/shared/ui/IconTile';
import {Text} from '@/shared/ui/Text';

interface Props {
  order: Order;
  now: Instant;
}

export function ActiveOrderBanner({order, now}: Props): ReactNode {
  const navigation = useNavigation();
  const cramped = useCramped();
  const {label, tone, detail} = statusWords(order, 'customer', now);
  const subject = order.dropoff
    ? `${SERVICE_NAMES[order.service]} to ${order.dropoff.label}`
    : order.car?.name;

  return (
    <Card
      className="flex-row items-center border-info p-3"
      onPress={() =>
        navigation.navigate(routeOf(order, order.customerId), {
          orderId: order.id,
        })
      }>
      {!cramped && (
        <IconTile icon={SERVICE_ICONS[order.service]} tone="brand" />
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{detail}</Text>
        <Text variant="caption" numberOfLines={1}>
          {subject}
        </Text>
        <View className="flex-row flex-wrap gap-2 pt-1">
          <Badge label={label} tone={tone} />
          <UnreadBadge order={order} />
        </View>
      </View>
      {!cramped && <Icon name="chevron-right" tone="outline" />}
    </Card>
  );
}
