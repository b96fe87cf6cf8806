import type {ReactNode} from 'react';
import {View} from 'react-native';
import {formatRupees} from '@domain/money';
import {earningsOf} from '@domain/orders/order';
import type {Rental} from '@domain/rentals/rental';
import {PeriodSummary} from '@/entities/car/ui/PeriodSummary';
import {RentedCar} from '@/entities/car/ui/RentedCar';
import {RequestAnswers} from '@/entities/car/ui/RequestAnswers';
import {TimeLeft} from '@/entities/car/ui/TimeLeft';
import {partyName} from '@/entities/order/model/partyWords';
import {Score} from '@/shared/ui/Score';
import {Text} from '@/shared/ui/Text';
import {RentalCard} from './RentalCard';

export function RequestCard({rental}: {rental: Rental}): ReactNode {
  return (
    <RentalCard
      rental={rental}
      // A list reuses its rows, and an open question must not pass to another request.
      actions={<RequestAnswers key={rental.id} request={rental} />}>
      <RentedCar rental={rental}>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text numberOfLines={1} className="max-w-full">
            {partyName(rental, 'customer')}
          </Text>
          <Score rating={rental.customer.rating} />
        </View>
      </RentedCar>
      <View className="rounded-xl bg-inset px-3 py-2">
        <PeriodSummary period={rental} />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="flex-row items-baseline gap-2">
          <Text variant="caption">You earn</Text>
          <Text variant="figure">{formatRupees(earningsOf(rental))}</Text>
        </View>
        <TimeLeft request={rental} />
      </View>
    </RentalCard>
  );
}
