import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {classesFor, type ProviderKind} from '@domain/providers/provider';
import {CLASS_NAMES, type VehicleClass} from '@domain/providers/vehicle';
import {VehicleArt} from '@/shared/ui/art/VehicleArt';
import {ChoiceCards} from '@/shared/ui/ChoiceCards';
import {FormField} from '@/shared/ui/FormField';
import {Section} from '@/shared/ui/Section';
import type {ApplicationState} from '../model/useApplication';

const EXAMPLES: Record<VehicleClass, string> = {
  bike: 'Activa, Splendor',
  mini: 'WagonR, Swift',
  sedan: 'Dzire, Amaze',
  suv: 'Ertiga, Innova',
};

interface Props extends Pick<ApplicationState, 'form'> {
  kind: ProviderKind;
}

export function VehicleFields({kind, form}: Props): ReactNode {
  const {control} = form;
  const {field, fieldState} = useController({control, name: 'vehicle.class'});
  const classes = classesFor(kind).map(value => ({
    value,
    title: CLASS_NAMES[value],
    subtitle: `Like ${EXAMPLES[value]}`,
    picture: <VehicleArt kind={value} width={64} />,
  }));
  return (
    <Section
      title={kind === 'owner' ? 'The first car you’ll list' : 'Your vehicle'}>
      <ChoiceCards
        hideLabel
        label="Kind of vehicle"
        options={classes}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <FormField
        control={control}
        name="vehicle.model"
        label="Make and model"
        placeholder={
          field.value === 'bike'
            ? 'Such as Honda Activa'
            : 'Such as Maruti Dzire'
        }
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('vehicle.plate')}
      />
      <FormField
        control={control}
        name="vehicle.plate"
        label="Number plate"
        placeholder="Such as KA 01 AB 1234"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Section>
  );
}
