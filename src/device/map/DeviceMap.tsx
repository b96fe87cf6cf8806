import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {PROVIDER_GOOGLE} from 'react-native-maps';
import type {MapProps} from '@/shared/ports/map';
import {palettes} from '@/shared/theme/palette';
import {DashedLine} from './DashedLine';
import {mapStyles} from './mapStyles';
import {PinMarker, VehicleMarker} from './Markers';
import {useFraming} from './useFraming';

export function DeviceMap(props: MapProps): ReactElement {
  const {dark, pins, line, vehicle, onGrab, onSettle} = props;
  const framing = useFraming(props);
  const scheme = dark ? 'dark' : 'light';
  return (
    <MapView
      {...framing}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      // Android reads this only once, so the style carries the app's theme.
      userInterfaceStyle="light"
      customMapStyle={mapStyles[scheme]}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeStart={(_, {isGesture}) => isGesture && onGrab?.()}
      onRegionChangeComplete={({latitude, longitude}, {isGesture}) =>
        isGesture && onSettle?.({lat: latitude, lng: longitude})
      }>
      {line && <DashedLine line={line} colour={palettes[scheme].info} />}
      {pins?.map(pin => (
        <PinMarker key={`${pin.kind} ${pin.label}`} pin={pin} />
      ))}
      {vehicle && <VehicleMarker vehicle={vehicle} />}
    </MapView>
  );
}
