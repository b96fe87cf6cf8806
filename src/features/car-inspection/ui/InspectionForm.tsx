import type {ReactNode} from 'react';
import {Controller} from 'react-hook-form';
import type {Rental, Stage} from '@domain/rentals/rental';
import {FUEL_LEVELS, STAGE_NAMES} from '@/entities/car/model/words';
import {InspectionRecord} from '@/entities/car/ui/InspectionRecord';
import {RentedCar} from '@/entities/car/ui/RentedCar';
import {SubmitBar} from '@/entities/car/ui/SubmitBar';
import {partyName} from '@/entities/order/model/partyWords';
import {PhotoField} from '@/entities/photo/ui/PhotoField';
import {Card} from '@/shared/ui/Card';
import {ChoiceChips} from '@/shared/ui/ChoiceChips';
import {FormField} from '@/shared/ui/FormField';
import {Screen} from '@/shared/ui/Screen';
import {Section} from '@/shared/ui/Section';
import {Text} from '@/shared/ui/Text';
import {useInspection} from '../model/useInspection';

interface Props {
  rental: Rental;
  stage: Stage;
}

export function InspectionForm({rental, stage}: Props): ReactNode {
  const {form, photos, submit, busy, error} = useInspection(rental, stage);
  return (
    <Screen
      footer={
        <SubmitBar
          variant="go"
          label={`Confirm ${STAGE_NAMES[stage].toLowerCase()}`}
          uploads={photos.uploads}
          error={error}
          busy={busy}
          onPress={submit}
        />
      }>
      <Card>
        <RentedCar rental={rental}>
          <Text numberOfLines={2}>{partyName(rental, 'customer')}</Text>
        </RentedCar>
        <Text variant="caption">
          {stage === 'handover' && 'Check their driving licence. '}
          Go round the car together. You both keep this record, and it can’t be
          changed.
        </Text>
      </Card>
      <FormField
        large
        control={form.control}
        name="odometerKm"
        label="Odometer"
        inputMode="numeric"
        trailing={<Text tone="muted">km</Text>}
      />
      <Controller
        control={form.control}
        name="fuelPercent"
        render={({field, fieldState}) => (
          <ChoiceChips
            label="Fuel or charge"
            options={FUEL_LEVELS}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error && 'Choose what the gauge shows.'}
          />
        )}
      />
      <PhotoField
        {...photos}
        label="Photos"
        hint="Each side, the dashboard, and any scratch or dent."
      />
      {stage === 'return' && (
        <Section title="To compare">
          <InspectionRecord rental={rental} stage="handover" />
        </Section>
      )}
    </Screen>
  );
}
