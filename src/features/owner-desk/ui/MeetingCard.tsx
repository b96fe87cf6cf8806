import type {ReactNode} from 'react';
import {View} from 'react-native';
import {nextMeeting, type Rental} from '@domain/rentals/rental';
import {dayOf, formatMoment, MINUTE} from '@domain/time';
import {STAGE_NAMES} from '@/entities/car/model/words';
import {InspectButton} from '@/entities/car/ui/InspectButton';
import {RentedCar} from '@/entities/car/ui/RentedCar';
import {partyName} from '@/entities/order/model/partyWords';
import {UnreadBadge} from '@/entities/order/ui/UnreadBadge';
import {useNow} from '@/shared/clock/useNow';
import {Badge} from '@/shared/ui/Badge';
import {Text} from '@/shared/ui/Text';
import {RentalCard} from './RentalCard';

export function MeetingCard({rental}: {rental: Rental}): ReactNode {
  const now = useNow(MINUTE);
  const {stage, at} = nextMeeting(rental);
  return (
    <RentalCard
      rental={rental}
      actions={dayOf(at) <= dayOf(now) && <InspectButton rental={rental} />}>
      <RentedCar rental={rental}>
        <Text numberOfLines={2}>{partyName(rental, 'customer')}</Text>
      </RentedCar>
      <View className="flex-row flex-wrap gap-2">
        <Badge
          icon={stage === 'handover' ? 'arrow-top-right' : 'arrow-bottom-left'}
          label={`${STAGE_NAMES[stage]}: ${formatMoment(at, now)}`}
        />
        {at < now && <Badge tone="warning" label="Overdue" />}
        <UnreadBadge order={rental} />
      </View>
    </RentalCard>
  );
}
