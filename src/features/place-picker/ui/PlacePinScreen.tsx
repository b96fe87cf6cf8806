import type {ReactNode} from 'react';
import {View, ScrollView} from 'react-native';
import {usePlaceList, type PlaceList} from '@/entities/place/model/placeList';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {HomeBarSpace} from '@/shared/ui/HomeBarSpace';
import {Loading} from '@/shared/ui/Loading';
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
      <View className="max-h-[62%] rounded-t-[28px] border border-b-0 border-line bg-card pt-4 shadow-lg">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-3 px-4 pb-2">
          <View>
            <Text role="heading" variant="heading">
              {details.whereabouts}
            </Text>
            <Text variant="caption">
              Move the map to put the pin on the spot.
            </Text>
          </View>
          <LocationNotice
            fault={pin.fault}
            instead="Move the map by hand instead."
          />
          <PlaceDetailsFields {...details} />
        </ScrollView>
        <View className="gap-2 border-t border-line px-4 py-3">
          {!!details.error && <Notice tone="danger" message={details.error} />}
          <Button
            label={details.mustSave ? 'Save place' : 'Use this place'}
            disabled={pin.moving || (!!details.saveAs && !details.canSave)}
            busy={details.busy}
            onPress={details.submit}
          />
        </View>
        <HomeBarSpace />
      </View>
    </View>
  );
}

export function PlacePinScreen(props: Props): ReactNode {
  const list = usePlaceList();
  return list ? <PinAndDetails {...props} list={list} /> : <Loading />;
}
