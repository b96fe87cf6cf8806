import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {AddressedPlace} from '@domain/places/place';
import type {Rental} from '@domain/rentals/rental';
import {PeriodSummary} from '@/entities/car/ui/PeriodSummary';
import {Plate} from '@/entities/car/ui/Plate';
import {RentedCar} from '@/entities/car/ui/RentedCar';
import {useSharedContacts} from '@/entities/order/model/contacts';
import {fullAddress} from '@/entities/place/model/words';
import {ports} from '@/shared/ports/ports';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Divider';
import {IconButton} from '@/shared/ui/IconButton';
import {Notice} from '@/shared/ui/Notice';
import {Text} from '@/shared/ui/Text';

function MeetingPlace({place}: {place: AddressedPlace}): ReactNode {
  return (
    <>
      <Divider />
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="small" tone="muted">
            Pick-up and return at
          </Text>
          <Text className="font-medium">{fullAddress(place)}</Text>
        </View>
        <IconButton
          variant="soft"
          icon="directions"
          label="Directions"
          onPress={() => ports().handset.navigateTo(place)}
        />
      </View>
    </>
  );
}

/** Which car, when and where. */
export function Booking({rental}: {rental: Rental}): ReactNode {
  const car = useSharedContacts(rental)?.car;
  return (
    <Card>
      <RentedCar rental={rental}>
        {car ? (
          <Plate plate={car.plate} />
        ) : (
          <Text variant="caption">{rental.pickup.label}</Text>
        )}
      </RentedCar>
      <Divider />
      <PeriodSummary period={rental} />
      {car && <MeetingPlace place={car.place} />}
      {rental.status === 'searching' && (
        <Notice
          icon="lock-outline"
          message="The plate, the address and phone numbers are shared on approval."
        />
      )}
    </Card>
  );
}
