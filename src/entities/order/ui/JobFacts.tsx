import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Offer} from '@domain/orders/offer';
import {
  DELIVERY_PREF_NAMES,
  ITEM_NAMES,
  SIZE_NAMES,
  type Order,
} from '@domain/orders/order';
import {formatMoment} from '@domain/time';
import {counted} from '@domain/words';
import {serverNow} from '@/shared/clock/serverClock';
import {Badge} from '@/shared/ui/Badge';
import {routeWords} from '../model/routeWords';

/** What a provider weighs up in an offer, and looks back at on the job. */
export function JobFacts({job}: {job: Offer | Order}): ReactNode {
  const {size, itemType, passengers, scheduledAt, returnAt} = job;
  const now = serverNow();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Badge
        icon="map-marker-distance"
        label={`${routeWords(job)}${returnAt ? ' each way' : ''}`}
      />
      {job.payMethod === 'cash' ? (
        <Badge icon="cash" tone="warning" label="Cash" />
      ) : (
        <Badge icon="credit-card-outline" tone="success" label="Paid online" />
      )}
      {!!size && !!itemType && (
        <Badge
          icon="package-variant-closed"
          label={`${SIZE_NAMES[size]} ${ITEM_NAMES[itemType].toLowerCase()}`}
        />
      )}
      {'deliveryPref' in job && !!job.deliveryPref && (
        <Badge icon="door" label={DELIVERY_PREF_NAMES[job.deliveryPref]} />
      )}
      {!!passengers && (
        <Badge
          icon="account-multiple"
          label={counted(passengers, 'passenger')}
        />
      )}
      {!!scheduledAt && (
        <Badge
          icon="clock-outline"
          label={`Pick-up: ${formatMoment(scheduledAt, now)}`}
        />
      )}
      {!!returnAt && (
        <Badge
          icon="swap-horizontal"
          label={`Return: ${formatMoment(returnAt, now)}`}
        />
      )}
    </View>
  );
}
