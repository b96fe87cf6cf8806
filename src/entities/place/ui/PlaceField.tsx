import type {ReactNode} from 'react';
import type {Point} from '@domain/places/geo';
import type {AddressedPlace} from '@domain/places/place';
import type {FieldProps} from '@/shared/ui/Field';
import {PickerField} from '@/shared/ui/PickerField';
import {usePlacePicker} from '../model/placePicker';
import {fullAddress} from '../model/words';

interface Props extends FieldProps {
  value: AddressedPlace | null | undefined;
  onChange: (place: AddressedPlace) => void;
  /** Where the map starts while the field is empty. */
  near?: Point | null;
}

export function PlaceField({
  value,
  onChange,
  near,
  ...field
}: Props): ReactNode {
  const pick = usePlacePicker();
  return (
    <PickerField
      {...field}
      icon="map-marker-outline"
      value={value && fullAddress(value)}
      placeholder="Choose a place"
      onPress={() => pick({title: field.label, current: value, near}, onChange)}
    />
  );
}
