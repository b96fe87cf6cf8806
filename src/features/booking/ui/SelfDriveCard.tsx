import type {ReactNode} from 'react';
import {View} from 'react-native';
import {formatRupees} from '@domain/money';
import {carName} from '@domain/rentals/car';
import {counted} from '@domain/words';
import {CarCover} from '@/entities/car/ui/CarCover';
import type {OutstationDraft} from '@/entities/order/model/drafts';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {useSelfDrive} from '../model/useSelfDrive';

export function SelfDriveCard({trip}: {trip: OutstationDraft}): ReactNode {
  const offer = useSelfDrive(trip);
  return (
    offer && (
      <Card onPress={offer.open}>
        <View className="flex-row items-center gap-3">
          <CarCover car={offer.car} />
          <View className="flex-1">
            <Text variant="label" tone="info">
              Or self-drive
            </Text>
            <Text variant="title" className="font-black">
              {formatRupees(offer.total)}
            </Text>
            <Text variant="caption">
              {carName(offer.car)} · {counted(offer.days, 'day')}
            </Text>
          </View>
          <Icon name="chevron-right" tone="outline" />
        </View>
        <Text variant="small" tone="muted">
          The cheapest car free on your dates. It has{' '}
          {counted(offer.car.seats, 'seat')}, and you bring it back to{' '}
          {offer.town}.
        </Text>
      </Card>
    )
  );
}
