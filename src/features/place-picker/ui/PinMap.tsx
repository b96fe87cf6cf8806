import type {ReactNode} from 'react';
import {View} from 'react-native';
import {ports} from '@/shared/ports/ports';
import {useDark} from '@/shared/theme/appearance';
import {IconButton} from '@/shared/ui/IconButton';
import type {Pin} from '../model/useMapPin';

/** The panel's rounded top lies over this much of the map. */
const UNDER_PANEL = 28;

export function PinMap({map, moving, moveHere}: Pin): ReactNode {
  const {Map} = ports();
  return (
    <View className="min-h-40 flex-1">
      <View
        className="absolute left-0 right-0 top-0 bg-inset"
        style={{bottom: -UNDER_PANEL}}>
        <Map {...map} dark={useDark()} bottomInset={UNDER_PANEL} />
      </View>
      <View className="pointer-events-none absolute bottom-1/2 left-0 right-0 items-center">
        <View className="h-8 w-8 items-center justify-center rounded-full border-2 border-inverse bg-action shadow-lg">
          <View className="h-2.5 w-2.5 rounded-full bg-inverse" />
        </View>
        <View className="h-4 w-0.5 bg-ink" />
        {moving && <View className="h-3" />}
        <View className="-my-[3px] h-1.5 w-1.5 rounded-full bg-ink" />
      </View>
      <IconButton
        variant="floating"
        icon="crosshairs-gps"
        label="Move the pin to my location"
        className="absolute bottom-3 right-4"
        onPress={moveHere}
      />
    </View>
  );
}
