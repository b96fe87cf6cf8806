import type {ReactNode} from 'react';
import {View} from 'react-native';
import {fullAddress} from '@/entities/place/model/words';
import {SearchBox} from '@/entities/place/ui/SearchBox';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Card} from '@/shared/ui/Card';
import {Notice} from '@/shared/ui/Notice';
import {Row} from '@/shared/ui/Row';
import {Screen} from '@/shared/ui/Screen';
import {usePlaceSearch} from '../model/usePlaceSearch';
import {LocationNotice} from './LocationNotice';
import {SearchResults} from './SearchResults';

export function PlaceSearchScreen(
  props: ScreenProps<'PlaceSearch'>,
): ReactNode {
  const picker = usePlaceSearch(props);
  const {text, pasted, pinAt} = picker;
  const {current} = props.route.params;
  const withoutLocation = (
    <LocationNotice
      fault={picker.fault}
      instead="Search with your area or town instead, then move the pin."
    />
  );

  return (
    <View className="flex-1">
      <View className="border-b border-line bg-card px-4 py-3">
        <SearchBox
          label="Search places"
          placeholder="Area, town or map link"
          onSearch={picker.search}
        />
      </View>
      <Screen>
        {text === '' && (
          <Card variant="rows">
            <Row
              icon="crosshairs-gps"
              title="Use my location"
              onPress={picker.pinHere}
            />
            {current ? (
              <Row
                icon="pencil-outline"
                title="Adjust pin or address"
                subtitle={fullAddress(current)}
                onPress={() => pinAt(current)}
              />
            ) : (
              <Row
                icon="map-outline"
                title="Choose on the map"
                onPress={picker.pinNearby}
              />
            )}
          </Card>
        )}
        {text === '' && withoutLocation}
        <SearchResults {...picker} />
        {pasted?.ok === false && (
          <Notice tone="warning" message={pasted.reason} />
        )}
        {pasted?.ok && (
          <Card variant="rows">
            <Row
              icon="map-marker-check-outline"
              title="Show on the map"
              subtitle={`${pasted.value.lat.toFixed(5)}, ${pasted.value.lng.toFixed(5)}`}
              onPress={() => pinAt(pasted.value)}
            />
          </Card>
        )}
        {text !== '' && !pasted && (
          <Card variant="rows">
            <Row
              icon="map-outline"
              title="Pin it on the map"
              subtitle="For any street or building"
              onPress={picker.pinNearby}
            />
          </Card>
        )}
        {text !== '' &&
          !pasted &&
          picker.listed.length === 0 &&
          withoutLocation}
      </Screen>
    </View>
  );
}
