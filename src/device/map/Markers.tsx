import {useEffect, useState, type ReactElement} from 'react';
import {Animated, Easing} from 'react-native';
import {Marker, MarkerAnimated} from 'react-native-maps';
import type {MapPin, MapVehicle} from '@/shared/ports/map';
import {toLatLng} from './coordinates';
import dropoff from './images/dropoff.png';
import me from './images/me.png';
import pickup from './images/pickup.png';
import arrow from './images/vehicle.png';

const GLIDE_MS = 2_000;
const MIDDLE = {x: 0.5, y: 0.5};
const TIP = {x: 0.5, y: 1};

// Pictures rather than views, which the map would photograph again and again.
const LOOKS = {
  pickup: {image: pickup, anchor: MIDDLE},
  dropoff: {image: dropoff, anchor: TIP},
  me: {image: me, anchor: MIDDLE},
};

export function PinMarker({pin}: {pin: MapPin}): ReactElement {
  return (
    <Marker
      {...LOOKS[pin.kind]}
      coordinate={toLatLng(pin)}
      title={pin.label}
      accessibilityLabel={pin.label}
    />
  );
}

export function VehicleMarker({vehicle}: {vehicle: MapVehicle}): ReactElement {
  const {lat, lng, heading, label} = vehicle;
  const [at] = useState(() => new Animated.ValueXY({x: lng, y: lat}));

  // The marker's own `animateMarkerToCoordinate` jumps on iOS's Google map.
  useEffect(() => {
    const glide = Animated.timing(at, {
      toValue: {x: lng, y: lat},
      duration: GLIDE_MS,
      easing: Easing.linear,
      useNativeDriver: false,
    });
    glide.start();
    return glide.stop;
  }, [at, lat, lng]);

  return (
    <MarkerAnimated
      flat
      image={arrow}
      anchor={MIDDLE}
      coordinate={{latitude: at.y, longitude: at.x}}
      rotation={heading}
      title={label}
      accessibilityLabel={label}
      zIndex={1}
    />
  );
}
