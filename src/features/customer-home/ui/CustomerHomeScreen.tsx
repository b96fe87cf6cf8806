import type {ReactNode} from 'react';
import {View} from 'react-native';
import {OrderCard} from '@/entities/order/ui/OrderCard';
import {Loaded} from '@/shared/firebase/Loaded';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import {Section} from '@/shared/ui/Section';
import {Text} from '@/shared/ui/Text';
import {useCustomerHome} from '../model/useCustomerHome';
import {ActiveOrderBanner} from './ActiveOrderBanner';
import {RatingPrompt} from './RatingPrompt';
import {RecentOrders} from './RecentOrders';
import {ServiceTiles} from './ServiceTiles';

export function CustomerHomeScreen(): ReactNode {
  const {name, now, active, upcoming, recent, toRate, book, bookAgain, seeAll} =
    useCustomerHome();
  const hasOpenOrders = active.length + upcoming.length > 0;

  return (
    <Screen>
      <View className="px-1">
        <Text tone="muted" numberOfLines={1}>
          Namaste, {name}
        </Text>
        <Text role="heading" variant="figure">
          Where to today?
        </Text>
      </View>
      {active.map(order => (
        <ActiveOrderBanner key={order.id} order={order} now={now} />
      ))}
      {toRate && <RatingPrompt order={toRate} />}
      <ServiceTiles onChoose={book} />
      {upcoming.length > 0 && (
        <Section title="Upcoming">
          {upcoming.map(order => (
            <OrderCard key={order.id} order={order} />
          ))}
        </Section>
      )}
      {recent.data?.length === 0 ? (
        !hasOpenOrders && (
          <EmptyState
            icon="map-marker-path"
            title="No orders yet"
            message="Choose a service above. You see the price before you book."
          />
        )
      ) : (
        <Section
          title="Recent orders"
          action={recent.data && {label: 'See all', onPress: seeAll}}>
          <Loaded live={recent}>
            {orders => <RecentOrders orders={orders} onBookAgain={bookAgain} />}
          </Loaded>
        </Section>
      )}
    </Screen>
  );
}
