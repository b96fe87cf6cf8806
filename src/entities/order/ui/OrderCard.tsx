import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {formatRupees} from '@domain/money';
import {earningsOf, SERVICE_NAMES, type Order} from '@domain/orders/order';
import {formatMoment, MINUTE} from '@domain/time';
import {useUid} from '@/entities/account/model/account';
import {useNow} from '@/shared/clock/useNow';
import {useCramped} from '@/shared/theme/appearance';
import {Badge} from '@/shared/ui/Badge';
import {Card} from '@/shared/ui/Card';
import {IconTile} from '@/shared/ui/IconTile';
import {Text} from '@/shared/ui/Text';
import {useWithTakenSteps} from '../model/jobProgress';
import {paymentWords} from '../model/moneyWords';
import {routeOf} from '../model/routeOf';
import {statusWords} from '../model/statusWords';
import {useSide} from '../model/useSide';
import {RouteSummary} from './RouteSummary';
import {SERVICE_ICONS} from './serviceIcons';
import {UnreadBadge} from './UnreadBadge';

/** The one card of every list. It opens its order; its children are further actions. */
export function OrderCard({
  order: stored,
  children,
}: PropsWithChildren<{order: Order}>): ReactNode {
  const navigation = useNavigation();
  const uid = useUid();
  const cramped = useCramped();
  const now = useNow(MINUTE);
  const order = useWithTakenSteps(stored);
  const side = useSide(order);
  const status = statusWords(order, side, now);
  const fellThrough = !order.open && order.status !== 'completed';

  return (
    <Card>
      <Pressable
        role="button"
        onPress={() =>
          navigation.navigate(routeOf(stored, uid), {orderId: order.id})
        }
        className="gap-3 active:opacity-60">
        <View className="flex-row items-center gap-3">
          {!cramped && (
            <IconTile
              icon={SERVICE_ICONS[order.service]}
              tone={order.open ? 'brand' : 'info'}
            />
          )}
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text variant="strong" className="shrink">
                {order.car?.name ?? SERVICE_NAMES[order.service]}
              </Text>
              <Text variant="heading" tone={fellThrough ? 'muted' : 'ink'}>
                {formatRupees(order.total)}
              </Text>
            </View>
            <View className="flex-row flex-wrap justify-between gap-x-2">
              <Text variant="caption" className="shrink">
                {formatMoment(order.scheduledAt ?? order.createdAt, now)}
              </Text>
              {side === 'provider' && !fellThrough && (
                <Text variant="label" tone="success">
                  You earn {formatRupees(earningsOf(order))}
                </Text>
              )}
            </View>
          </View>
        </View>
        {order.service === 'rental' ? (
          <Text>
            {order.pickup.label} · until{' '}
            {formatMoment(order.returnAt ?? now, now)}
          </Text>
        ) : (
          <RouteSummary pickup={order.pickup} dropoff={order.dropoff} />
        )}
        <View className="flex-row flex-wrap gap-2">
          <Badge label={status.label} tone={status.tone} />
          <Badge
            icon={order.payMethod === 'cash' ? 'cash' : 'credit-card-outline'}
            {...paymentWords(order, side)}
          />
          <UnreadBadge order={order} />
        </View>
      </Pressable>
      {children}
    </Card>
  );
}
