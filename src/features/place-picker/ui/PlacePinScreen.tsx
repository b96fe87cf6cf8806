import type {ReactNode} from 'react';
import {View} from 'react-native';
import {usePlaceList, type PlaceList} from '@/entities/place/model/placeList';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {Loading} from '@/shared/ui/Loading';
import {MapPanel} from '@/shared/ui/MapPanel';
import {Notice} from '@/shared/ui/Notice';
import {Text} from '@/shared/ui/Text';
import {useMapPin} from '../model/useMapPin';
import {usePlaceDetails} from '../model/usePlaceDetails';
import {LocationNotice} from './LocationNotice';
import {PinMap} from './PinMap';
import {PlaceDetailsFields} from './PlaceDetailsFields';

type Props = ScreenProps<'PlacePin'>;

function PinAndDetails({
  list,
  ...screen
}: Props & {list: PlaceList}): ReactNode {
  const pin = useMapPin(screen.route.params.start);
  const details = usePlaceDetails(screen, list, pin.point);
  return (
    <View className="flex-1">
      <PinMap {...pin} />
      <MapPanel
        footer={
          <>
            {!!details.error && (
              <Notice tone="danger" message={details.error} />
            )}
            <Button
              label={details.mustSave ? 'Save place' : 'Use this place'}
              disabled={pin.moving || (!!details.saveAs && !details.canSave)}
              busy={details.busy}
              onPress={details.submit}
            />
          </>
        }>
        <View>
          <Text role="heading" variant="heading">
            {details.whereabouts}
          </Text>
          <Text variant="caption">Move the map to place the pin.</Text>
        </View>
        <LocationNotice
          fault={pin.fault}
          instead="Move the map by hand instead."
        />
        <PlaceDetailsFields {...details} />
      </MapPanel>
    </View>
  );
}

export function PlacePinScreen(props: Props): ReactNode {
  const list = usePlaceList();
  return list ? <PinAndDetails {...props} list={list} /> : <Loading />;
}
