import type {ReactNode} from 'react';
import {DELIVERY_PREF_NAMES, DELIVERY_PREFS} from '@domain/orders/order';
import {Card} from '@/shared/ui/Card';
import {FormField} from '@/shared/ui/FormField';
import {optionsOf} from '@/shared/ui/optionsOf';
import {Row} from '@/shared/ui/Row';
import {Section} from '@/shared/ui/Section';
import {Segments} from '@/shared/ui/Segments';
import {Toggle} from '@/shared/ui/Toggle';
import type {CourierForm} from '../model/useCourierForm';

const PREFS = optionsOf(DELIVERY_PREFS, DELIVERY_PREF_NAMES);

export function HandOverFields({
  values,
  control,
  pin,
  change,
}: CourierForm): ReactNode {
  return (
    <Section title="At the door">
      <Segments
        label="Delivery preference"
        options={PREFS}
        value={values.deliveryPref}
        onChange={deliveryPref => change({deliveryPref})}
      />
      <Card variant="rows">
        {values.deliveryPref === 'leave_at_door' ? (
          <Row
            icon="camera-outline"
            title="You get a photo"
            subtitle="It shows where the parcel was left."
          />
        ) : (
          <Toggle
            icon="shield-key-outline"
            label="Use a PIN"
            hint="The recipient gives it to get the parcel."
            {...pin}
          />
        )}
      </Card>
      <FormField
        multiline
        control={control}
        name="notes"
        label="Note for the delivery person"
        placeholder="Optional, such as “Keep it upright”"
      />
    </Section>
  );
}
