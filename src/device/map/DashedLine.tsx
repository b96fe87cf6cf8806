import type {ReactNode} from 'react';
import {Platform} from 'react-native';
import {Polyline} from 'react-native-maps';
import {metresBetween, type Point} from '@domain/places/geo';
import {toLatLng} from './coordinates';

interface Props {
  line: readonly Point[];
  colour: string;
}

export function DashedLine({line, colour}: Props): ReactNode {
  const [start, ...rest] = line;
  const end = rest.at(-1);
  if (!start || !end) {
    return null;
  }
  // Android measures a dash in pixels, and iOS in metres on the ground.
  const dash =
    Platform.OS === 'ios' ? Math.max(metresBetween(start, end) / 60, 1) : 20;
  return (
    <Polyline
      // iOS takes one prop at a time, and would hang cutting a long new line into the old short dashes.
      key={Math.round(Math.log10(dash))}
      coordinates={line.map(toLatLng)}
      strokeColor={colour}
      strokeWidth={3}
      lineCap="butt"
      lineDashPattern={[dash, dash]}
    />
  );
}
