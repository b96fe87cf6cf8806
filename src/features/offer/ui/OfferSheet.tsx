import type {ReactNode} from 'react';
import {View} from 'react-native';
import {formatRupees} from '@domain/money';
import {SERVICE_NAMES} from '@domain/orders/order';
import {formatDistance} from '@domain/places/distance';
import {JobFacts} from '@/entities/order/ui/JobFacts';
import {RouteSummary} from '@/entities/order/ui/RouteSummary';
import {SERVICE_ICONS} from '@/entities/order/ui/serviceIcons';
import {useCramped} from '@/shared/theme/appearance';
import {Button} from '@/shared/ui/Button';
import {Sheet} from '@/shared/ui/Sheet';
import {Text} from '@/shared/ui/Text';
import {useIncomingOffer} from '../model/useIncomingOffer';
import {Countdown} from './Countdown';

export function OfferSheet(): ReactNode {
  const {offer, open, accept, decline} = useIncomingOffer();
  const cramped = useCramped();
  if (!offer) {
    return null;
  }
  return (
    <Sheet
      key={offer.orderId}
      locked
      open={open}
      onClose={decline}
      tone="brand"
      icon={SERVICE_ICONS[offer.service]}
      title={`New ${SERVICE_NAMES[offer.service].toLowerCase()} job`}>
      <View className="flex-row flex-wrap items-end justify-between gap-x-4 gap-y-2 rounded-2xl bg-inset p-4">
        <View accessible>
          <Text variant="section">You earn</Text>
          <Text variant="hero">{formatRupees(offer.earnings)}</Text>
        </View>
        <View accessible>
          <Text variant="section">To pick-up</Text>
          <Text variant="figure">{formatDistance(offer.metresToPickup)}</Text>
        </View>
      </View>
      <RouteSummary pickup={offer.pickup} dropoff={offer.dropoff} />
      {!cramped && <JobFacts job={offer} />}
      <Countdown until={offer.expiresAt} />
      <View className="flex-row gap-2">
        <Button
          variant="quiet"
          label="Decline"
          className="grow"
          onPress={decline}
        />
        <Button
          variant="go"
          label="Accept"
          className="grow-[3]"
          onPress={accept}
        />
      </View>
      {/* With 30 seconds to answer, Accept must be in view without scrolling. */}
      {cramped && <JobFacts job={offer} />}
    </Sheet>
  );
}
