import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {User} from '@domain/accounts/user';
import {DELIVERY_PREF_NAMES, DELIVERY_PREFS} from '@domain/orders/order';
import {CLASS_NAMES, VEHICLE_CLASSES} from '@domain/providers/vehicle';
import {useOnline} from '@/shared/connectivity/connectivity';
import {Card} from '@/shared/ui/Card';
import {ChoiceChips} from '@/shared/ui/ChoiceChips';
import {Divider} from '@/shared/ui/Divider';
import {Row} from '@/shared/ui/Row';
import {Section} from '@/shared/ui/Section';
import {Toggle} from '@/shared/ui/Toggle';
import {changePreference} from '../model/changePreference';

export function BookingPreferences({user}: {user: User}): ReactNode {
  const navigation = useNavigation();
  const disabled = !useOnline();
  return (
    <Section title="When you book">
      <Card variant="rows">
        <Row
          icon="map-marker-star-outline"
          title="Saved places"
          subtitle="Home, Work and more"
          onPress={() => navigation.navigate('SavedPlaces')}
        />
        <Divider />
        <Toggle
          icon="shield-key-outline"
          label="Use a PIN"
          hint="To start a ride or hand over a parcel"
          value={user.wantsPin}
          disabled={disabled}
          onChange={wantsPin => changePreference({wantsPin})}
        />
      </Card>
      <Card>
        <ChoiceChips
          label="Usual vehicle"
          value={user.defaultVehicleClass}
          onChange={defaultVehicleClass =>
            changePreference({defaultVehicleClass})
          }
          options={[
            ...VEHICLE_CLASSES.map(value => ({
              value,
              label: CLASS_NAMES[value],
              disabled,
            })),
            {value: null, label: 'Any', disabled},
          ]}
        />
        <Divider />
        <ChoiceChips
          label="Delivery preference"
          value={user.deliveryPref}
          onChange={deliveryPref => changePreference({deliveryPref})}
          options={DELIVERY_PREFS.map(value => ({
            value,
            label: DELIVERY_PREF_NAMES[value],
            disabled,
          }))}
        />
        <Divider />
        <ChoiceChips
          label="Payment method"
          hint="Cash is for taxi and outstation trips. Chowk stores no card details."
          value={user.payMethod}
          onChange={payMethod => changePreference({payMethod})}
          options={[
            {
              value: 'online',
              label: 'Online',
              icon: 'credit-card-outline',
              disabled,
            },
            {value: 'cash', label: 'Cash', icon: 'cash', disabled},
          ]}
        />
      </Card>
    </Section>
  );
}
