import type {ReactNode} from 'react';
import {View} from 'react-native';
import {
  CAR_CATEGORIES,
  CAR_SEATS,
  FUELS,
  TRANSMISSIONS,
} from '@domain/rentals/car';
import {
  CATEGORY_NAMES,
  FUEL_NAMES,
  TRANSMISSION_NAMES,
} from '@/entities/car/model/words';
import {useCramped} from '@/shared/theme/appearance';
import {ChoiceChips} from '@/shared/ui/ChoiceChips';
import {FormField} from '@/shared/ui/FormField';
import {optionsOf} from '@/shared/ui/optionsOf';
import {Stepper} from '@/shared/ui/Stepper';
import {LABELS, type CarField} from '../model/labels';
import type {CarControl} from '../model/useCarEditor';
import {useCarField} from '../model/useCarField';

export function CarFields({control}: {control: CarControl}): ReactNode {
  const cramped = useCramped();
  const typed = (name: CarField) => ({
    control,
    name,
    label: LABELS[name],
    autoCorrect: false,
  });
  return (
    <>
      <FormField
        {...typed('make')}
        placeholder="Such as Maruti Suzuki"
        autoCapitalize="words"
      />
      <View className={cramped ? 'gap-4' : 'flex-row gap-3'}>
        <FormField
          {...typed('model')}
          placeholder="Such as Swift"
          autoCapitalize="words"
          className={cramped ? '' : 'flex-[3]'}
        />
        <FormField
          {...typed('year')}
          inputMode="numeric"
          className={cramped ? '' : 'flex-[2]'}
        />
      </View>
      <FormField
        {...typed('plate')}
        placeholder="Such as KA 01 AB 1234"
        hint="Only a renter whom you approve sees it."
        autoCapitalize="characters"
      />
      <ChoiceChips
        {...useCarField(control, 'category')}
        options={optionsOf(CAR_CATEGORIES, CATEGORY_NAMES)}
      />
      <ChoiceChips
        {...useCarField(control, 'transmission')}
        options={optionsOf(TRANSMISSIONS, TRANSMISSION_NAMES)}
      />
      <ChoiceChips
        {...useCarField(control, 'fuel')}
        options={optionsOf(FUELS, FUEL_NAMES)}
      />
      <Stepper
        {...useCarField(control, 'seats')}
        hint="Including the driver’s"
        min={CAR_SEATS.least}
        max={CAR_SEATS.most}
      />
    </>
  );
}
