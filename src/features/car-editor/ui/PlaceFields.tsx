import {useState, type ReactNode} from 'react';
import type {Point} from '@domain/places/geo';
import {CityField} from '@/entities/place/ui/CityField';
import {PlaceField} from '@/entities/place/ui/PlaceField';
import type {CarControl} from '../model/useCarEditor';
import {useCarField} from '../model/useCarField';

export function PlaceFields({control}: {control: CarControl}): ReactNode {
  const city = useCarField(control, 'city');
  const [near, setNear] = useState<Point>();
  return (
    <>
      <CityField
        {...city}
        onChange={(label, {lat, lng}) => {
          city.onChange(label);
          setNear({lat, lng});
        }}
      />
      <PlaceField
        {...useCarField(control, 'place')}
        near={near}
        hint="Others see only the city until you approve them."
      />
    </>
  );
}
