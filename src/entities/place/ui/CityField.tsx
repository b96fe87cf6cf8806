import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import type {Town} from '@domain/places/towns';
import {EmptyState} from '@/shared/ui/EmptyState';
import type {FieldProps} from '@/shared/ui/Field';
import {PickerField} from '@/shared/ui/PickerField';
import {Row} from '@/shared/ui/Row';
import {Sheet} from '@/shared/ui/Sheet';
import {usePlaceList} from '../model/placeList';
import {SearchBox} from './SearchBox';

function TownSearch({onPick}: {onPick: (town: Town) => void}): ReactNode {
  const [text, setText] = useState('');
  const towns = usePlaceList()?.searchTowns(text);
  return (
    <>
      <SearchBox
        label="Search cities"
        placeholder="City or town"
        onSearch={setText}
      />
      <View>
        {towns?.map(town => (
          <Row
            key={town.label}
            icon="city-variant-outline"
            title={town.name}
            subtitle={town.state}
            onPress={() => onPick(town)}
          />
        ))}
        {towns?.length === 0 && (
          <EmptyState
            icon="map-search-outline"
            title="No such town"
            message="Check the spelling, or try a larger town nearby."
          />
        )}
      </View>
    </>
  );
}

interface Props extends FieldProps {
  /** A town's label, such as "Aurangabad, Bihar". */
  value: string | null | undefined;
  onChange: (label: string, town: Town) => void;
}

export function CityField({value, onChange, ...field}: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        icon="city-variant-outline"
        value={value}
        placeholder="Choose a city"
        onPress={() => setOpen(true)}
      />
      <Sheet
        tall
        title={field.label}
        open={open}
        onClose={() => setOpen(false)}>
        <TownSearch
          onPick={town => {
            setOpen(false);
            onChange(town.label, town);
          }}
        />
      </Sheet>
    </>
  );
}
