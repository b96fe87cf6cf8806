import type {ReactNode} from 'react';
import type {AddressedPlace} from '@domain/places/place';
import {loadPlaceList, usePlaceList} from '@/entities/place/model/placeList';
import {CityField} from '@/entities/place/ui/CityField';
import {PlaceField} from '@/entities/place/ui/PlaceField';
import type {CarControl} from '../model/useCarEditor';
import {useCarField} from '../model/useCarField';

export function PlaceFields({control}: {control: CarControl}): ReactNode {
  const place = useCarField(control, 'place');
  const city = useCarField(control, 'city');
  const list = usePlaceList();
  const mismatch =
    city.value && place.value
      ? list?.cityProblem(city.value, place.value)
      : null;

  async function moveTo(address: AddressedPlace): Promise<void> {
    place.onChange(address);
    const {cityProblem, nearestTown} = await loadPlaceList();
    const {label} = nearestTown(address);
    const sameTown = place.value && nearestTown(place.value).label === label;
    // A move within one town keeps the city that the owner chose for it.
    if (!sameTown || cityProblem(city.value, address)) {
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
      <CityField
        {...city}
        error={mismatch ?? city.error}
        onChange={label => city.onChange(label)}
      />
    </>
  );
}
