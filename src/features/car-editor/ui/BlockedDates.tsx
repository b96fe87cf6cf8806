import {difference, xor} from 'es-toolkit';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {RentalCar} from '@domain/rentals/car';
import {isFreeDuring, rentableDays} from '@domain/rentals/period';
import {counted} from '@domain/words';
import {useOwnersRentals} from '@/entities/car/model/useOwnersRentals';
import {serverNow} from '@/shared/clock/serverClock';
import {Button} from '@/shared/ui/Button';
import {Calendar} from '@/shared/ui/Calendar';
import {CalendarCard} from '@/shared/ui/CalendarCard';
import {Divider} from '@/shared/ui/Divider';
import {Field} from '@/shared/ui/Field';
import {Text} from '@/shared/ui/Text';
import type {CarControl} from '../model/useCarEditor';
import {useCarField} from '../model/useCarField';

const HINT = 'Tap the dates on which you need the car yourself.';
const RENTED_HINT = `${HINT} Those crossed out are rented.`;

interface Props {
  control: CarControl;
  /** As it was last saved. */
  car?: RentalCar;
}

export function BlockedDates({control, car}: Props): ReactNode {
  const {value, onChange, ...field} = useCarField(control, 'blockedDates');
  const {requests} = useOwnersRentals();
  const rented = car?.rentedDates ?? [];
  const bounds = rentableDays(serverNow());
  const blocked = difference(value, rented).filter(day => day >= bounds.min);
  const declined = requests.filter(
    request =>
      request.rentalCarId === car?.id &&
      !isFreeDuring({...car, blockedDates: blocked}, request),
  );
  return (
    <Field {...field} hideLabel>
      <Text variant="caption" className="pb-1 pl-1">
        {rented.length > 0 ? RENTED_HINT : HINT}
      </Text>
      <CalendarCard>
        <Calendar
          {...bounds}
          selected={blocked}
          unavailable={rented}
          onPick={day => onChange(xor(blocked, [day]).sort())}
        />
        {blocked.length > 0 && (
          <>
            <Divider />
            <View className="flex-row items-center pl-4 pr-2">
              <Text variant="label" className="flex-1">
                {counted(blocked.length, 'date')} blocked
              </Text>
              <Button
                variant="link"
                label="Unblock all"
                onPress={() => onChange([])}
              />
            </View>
          </>
        )}
        {declined.length > 0 && (
          <Text variant="caption" tone="warning" className="px-4 pb-2">
            Saving declines {counted(declined.length, 'request')} for these
            dates.
          </Text>
        )}
      </CalendarCard>
    </Field>
  );
}
