import {memo, type ReactNode} from 'react';
import Svg from 'react-native-svg';
import {VehicleShape, type VehicleKind} from './VehicleShape';

interface Props {
  /** A vehicle class, or a rental car's category. */
  kind: VehicleKind | 'compact';
  width?: number;
}

export const VehicleArt = memo(function VehicleArt({
  kind,
  width = 72,
}: Props): ReactNode {
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * 68) / 120}
      viewBox="0 0 120 68">
      <VehicleShape kind={kind === 'compact' ? 'mini' : kind} />
    </Svg>
  );
});
