import {useState} from 'react';
import type {SavedPlace} from '@domain/places/place';
import {isFixedSlot, SLOT_NAMES} from '@domain/places/savedPlaces';
import {removeSavedPlace} from '@/entities/place/api/savedPlaces';
import {usePlacePicker} from '@/entities/place/model/placePicker';
import {useSavedPlaces} from '@/entities/place/model/savedPlaces';
import type {Live} from '@/shared/firebase/useLive';

export interface PlaceBook {
  saved: Live<SavedPlace[]>;
  /** Fills the slot, or changes what it holds. */
  edit: (slot: string) => void;
  askToRemove: (place: SavedPlace) => void;
  removal: {
    open: boolean;
    title: string;
    onClose: () => void;
    onConfirm: () => unknown;
  };
}

export function usePlaceBook(): PlaceBook {
  const saved = useSavedPlaces();
  const pick = usePlacePicker();
  const [unwanted, setUnwanted] = useState<SavedPlace>();
  const [asking, setAsking] = useState(false);

  return {
    saved,
    edit(slot) {
      const held = saved.data?.find(each => each.slot === slot);
      const title =
        held?.name ?? `Add ${isFixedSlot(slot) ? SLOT_NAMES[slot] : 'a place'}`;
      pick({title, slot, current: held?.place});
    },
    askToRemove(place) {
      setUnwanted(place);
      setAsking(true);
    },
    removal: {
      open: asking,
      title: `Remove ${unwanted?.name}?`,
      onClose: () => setAsking(false),
      onConfirm: () => unwanted && removeSavedPlace(unwanted),
    },
  };
}
