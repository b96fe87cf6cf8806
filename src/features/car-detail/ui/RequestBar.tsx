import type {ReactNode} from 'react';
import {View} from 'react-native';
import {formatRupees} from '@domain/money';
import type {RentalCar} from '@domain/rentals/car';
import {daysCharged, rentalTotal} from '@domain/rentals/period';
import {counted} from '@domain/words';
import type {WantedPeriod} from '@/entities/car/model/wantedPeriod';
import {useOnline} from '@/shared/connectivity/connectivity';
import {Button} from '@/shared/ui/Button';
import {Notice} from '@/shared/ui/Notice';
import {Text} from '@/shared/ui/Text';
import {useRequest} from '../model/useRequest';

interface Props extends WantedPeriod {
  car: RentalCar;
  onChangeDates: () => void;
}

export function RequestBar({
  car,
  period,
  problem,
  onChangeDates,
}: Props): ReactNode {
  const online = useOnline();
  const request = useRequest(car, period);
  if (problem) {
    return (
      <View className="flex-row flex-wrap items-center gap-x-5 gap-y-2">
        <View>
          <Text variant="strong" tone="danger">
            Not available
          </Text>
          <Text variant="small" tone="muted">
            for your dates
          </Text>
        </View>
        <Button label="Change dates" onPress={onChangeDates} className="grow" />
      </View>
    );
  }
  return (
    <>
      {!!request.error && <Notice tone="danger" message={request.error} />}
      <View className="flex-row items-center gap-5">
        <View className="shrink">
          <Text variant="figure">{formatRupees(rentalTotal(car, period))}</Text>
          <Text variant="small" tone="muted">
            for {counted(daysCharged(period), 'day')}
          </Text>
        </View>
        <Button
          label="Request"
          disabled={!online}
          onPress={request.run}
          className="grow"
        />
      </View>
    </>
  );
}
