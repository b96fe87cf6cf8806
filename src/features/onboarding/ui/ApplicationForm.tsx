import {useRef, type ReactNode} from 'react';
import {Controller} from 'react-hook-form';
import type {ScrollView} from 'react-native';
import {TRAVEL_MODES, type ProviderKind} from '@domain/providers/provider';
import {PhotoField} from '@/entities/photo/ui/PhotoField';
import {Button} from '@/shared/ui/Button';
import {ChoiceCards} from '@/shared/ui/ChoiceCards';
import {FormField} from '@/shared/ui/FormField';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';
import {Section} from '@/shared/ui/Section';
import {useApplication} from '../model/useApplication';
import {MODE_NAMES} from '../model/words';
import {ApplicationIntro} from './ApplicationIntro';
import {VehicleFields} from './VehicleFields';

const MODE_ICONS = {
  foot: 'walk',
  bicycle: 'bicycle',
  vehicle: 'moped-outline',
} as const;
const MODES = TRAVEL_MODES.map(value => ({
  value,
  title: MODE_NAMES[value],
  icon: MODE_ICONS[value],
}));

interface Props {
  kind: ProviderKind;
  onSent: () => void;
}

export function ApplicationForm({kind, onSent}: Props): ReactNode {
  const {form, error, hasVehicle, ...application} = useApplication(
    kind,
    onSent,
  );
  const scroller = useRef<ScrollView>(null);

  function submit(): void {
    // The form brings a wrong text field into view by itself, but not a missing photo.
    if (application.idPhoto.keys.length === 0)
      scroller.current?.scrollTo({y: 0});
    application.submit();
  }

  return (
    <Screen
      scrollRef={scroller}
      footer={
        <>
          {!!error && <Notice tone="danger" message={error} />}
          <Button
            label="Submit for approval"
            busy={application.busy}
            disabled={!application.canSubmit}
            onPress={submit}
          />
        </>
      }>
      <ApplicationIntro kind={kind} />
      {kind === 'delivery' && (
        <Controller
          control={form.control}
          name="mode"
          render={({field}) => (
            <ChoiceCards
              across
              label="How will you deliver?"
              options={MODES}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <Section title="Your papers">
        <PhotoField
          label="Photo of your ID"
          hint="Any government ID, with all four corners in view. Customers never see it."
          uploads={application.idPhoto}
          error={application.idPhotoError}
        />
        {hasVehicle && (
          <FormField
            control={form.control}
            name="licenceNo"
            label="Driving licence number"
            placeholder="Such as KA01 20200012345"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      </Section>
      {hasVehicle && <VehicleFields kind={kind} form={form} />}
    </Screen>
  );
}
