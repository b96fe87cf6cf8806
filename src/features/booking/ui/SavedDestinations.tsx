import {uniqBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import type {AddressedPlace} from '@domain/places/place';
import {useSavedPlaces} from '@/entities/place/model/savedPlaces';
import {slotIcon} from '@/entities/place/ui/slotIcon';
import {ChoiceChips} from '@/shared/ui/ChoiceChips';

/** Home, Work and the other saved places, each one tap from being the drop-off. */
export function SavedDestinations({
  onChoose,
}: {
  onChoose: (place: AddressedPlace) => void;
}): ReactNode {
  const {data: saved = []} = useSavedPlaces();
  return (
    saved.length > 0 && (
      <ChoiceChips
        scroll
        hideLabel
        label="Go to a saved place"
        options={uniqBy(saved, ({name}) => name).map(({name, slot, place}) => ({
          value: place,
          label: name,
          icon: slotIcon(slot),
        }))}
        value={null}
        onChange={onChoose}
      />
    )
  );
}
