import type {ReactNode} from 'react';
import {FIXED_SLOTS, SLOT_NAMES} from '@domain/places/savedPlaces';
import {slotIcon} from '@/entities/place/ui/slotIcon';
import {ChoiceChips} from '@/shared/ui/ChoiceChips';
import {FormField} from '@/shared/ui/FormField';
import {optionsOf} from '@/shared/ui/optionsOf';
import {NEW_SLOT, type PlaceDetails} from '../model/usePlaceDetails';

const SAVE_AS = [
  ...optionsOf(FIXED_SLOTS, SLOT_NAMES),
  {value: NEW_SLOT, label: 'Other'},
];

export function PlaceDetailsFields({
  form,
  mustSave,
  canSave,
  saveAs,
  toggleSaveAs,
  asksName,
  replaces,
}: PlaceDetails): ReactNode {
  return (
    <>
      <FormField
        control={form.control}
        name="area"
        label="Street or area"
        placeholder="Optional, such as 5th Cross"
        hint="Shown before someone accepts."
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('address')}
      />
      <FormField
        control={form.control}
        name="address"
        label="Flat, building or landmark"
        placeholder="Private until someone accepts"
        autoCapitalize="words"
        autoComplete="street-address"
      />
      {!mustSave && (
        <ChoiceChips
          label="Save this place"
          hint={replaces && `This replaces your saved ${replaces}.`}
          value={saveAs}
          onChange={toggleSaveAs}
          options={SAVE_AS.map(option => ({
            ...option,
            icon: slotIcon(option.value),
            disabled: !canSave && option.value !== saveAs,
          }))}
        />
      )}
      {asksName && (
        <FormField
          control={form.control}
          name="name"
          label="Name of this place"
          placeholder="Such as Gym"
          autoFocus={!mustSave}
        />
      )}
    </>
  );
}
