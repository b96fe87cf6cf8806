import type {ReactNode} from 'react';
import type {AddressedPlace} from '@domain/places/place';
import {loadPlaceList} from '@/entities/place/model/placeList';
import {CityField} from '@/entities/place/ui/CityField';
import {PlaceField} from '@/entities/place/ui/PlaceField';
import type {CarControl} from '../model/useCarEditor';
import {useCarField} from '../model/useCarField';

export function PlaceFields({control}: {control: CarControl}): ReactNode {
  const place = useCarField(control, 'place');
  const city = useCarField(control, 'city');

  async function moveTo(address: AddressedPlace): Promise<void> {
    place.onChange(address);
    const {nearestTown} = await loadPlaceList();
    const {label} = nearestTown(address);
    // A move within one town keeps the city that the owner chose for it.
    if (!place.value || nearestTown(place.value).label !== label) {
      city.onChange(label);
    }
  }

  return (
    <>
      <PlaceField
        {...place}
        onChange={moveTo}
        hint="Others see only the city until you approve them."
      />
      <CityField {...city} onChange={label => city.onChange(label)} />
    </>
  );
}
