import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {TIMES} from '@domain/limits';
import type {Order} from '@domain/orders/order';
import {formatMoment, MINUTE, SECOND} from '@domain/time';
import {counted} from '@domain/words';
import {PROVIDER_NOUNS} from '@/entities/order/model/partyWords';
import {isScheduled} from '@/entities/order/model/stages';
import {statusWords} from '@/entities/order/model/statusWords';
import {RouteSummary} from '@/entities/order/ui/RouteSummary';
import {useNow} from '@/shared/clock/useNow';
import {useCramped} from '@/shared/theme/appearance';
import {ServiceArt} from '@/shared/ui/art/ServiceArt';
import {Notice} from '@/shared/ui/Notice';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Text} from '@/shared/ui/Text';
import {Headline} from './Headline';

function SearchClock({order, left}: {order: Order; left: number}): ReactNode {
  const minutes = Math.max(1, Math.ceil(Math.min(left, TIMES.search) / MINUTE));
  const otherwise =
    order.payMethod === 'online' ? 'you get a full refund' : 'you pay nothing';
  return (
    <View className="gap-2">
      <ProgressBar label="Search time used" value={1 - left / TIMES.search} />
      <Text variant="caption">
        Up to {counted(minutes, 'more minute')}. If nobody is free, {otherwise}.
      </Text>
    </View>
  );
}

function SearchStatus({order, art}: {order: Order; art: ReactNode}): ReactNode {
  const now = useNow(SECOND);
  const {label, detail} = statusWords(order, 'customer', now);

  return isScheduled(order, now) ? (
    <>
      <Headline
        title={label}
        detail={compact([order.scheduledAt, order.returnAt])
          .map(at => formatMoment(at, now))
          .join('\nto ')}>
        {art}
      </Headline>
      <Notice icon="calendar-clock" message={detail} />
    </>
  ) : (
    <>
      <Headline
        title={label}
        detail={`Finding the nearest ${PROVIDER_NOUNS[order.kind]}`}>
        {art}
      </Headline>
      {order.formerProviderIds.length > 0 && (
        <Notice tone="warning" icon="account-switch" message={detail} />
      )}
      <SearchClock order={order} left={(order.search?.endsAt ?? now) - now} />
    </>
  );
}

export function SearchPanel({order}: {order: Order}): ReactNode {
  const cramped = useCramped();
  return (
    <>
      <SearchStatus
        order={order}
        art={!cramped && <ServiceArt service={order.service} width={88} />}
      />
      <RouteSummary pickup={order.pickup} dropoff={order.dropoff} />
    </>
  );
}
