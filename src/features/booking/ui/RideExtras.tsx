import type {ReactNode} from 'react';
import type {Path} from 'react-hook-form';
import type {TripDraft} from '@/entities/order/model/drafts';
import {Card} from '@/shared/ui/Card';
import {FormField} from '@/shared/ui/FormField';
import {Toggle} from '@/shared/ui/Toggle';
import type {BookingForm} from '../model/useBookingForm';

export function RideExtras<Draft extends TripDraft>({
  control,
  pin,
}: Pick<BookingForm<Draft>, 'control' | 'pin'>): ReactNode {
  return (
    <>
      <Card variant="rows">
        <Toggle
          icon="shield-key-outline"
          label="Use a PIN"
          hint="The driver needs it to start."
          {...pin}
        />
      </Card>
      <FormField
        control={control}
        name={'notes' as Path<Draft>}
        label="Note for the driver"
        placeholder="Optional"
      />
    </>
  );
}
