import type {LatLng} from 'react-native-maps';
import type {Point} from '@domain/places/geo';

export const toLatLng = ({lat, lng}: Point): LatLng => ({
  latitude: lat,
  longitude: lng,
});
