import type {ReactNode} from 'react';
import Svg, {G, Path} from 'react-native-svg';
import type {Size} from '@domain/orders/order';
import {paints} from '@/shared/ui/art/paints';

const SCALES: Record<Size, number> = {S: 0.55, M: 0.78, L: 1};

/** A carton, standing on the same floor at every size. */
export function ParcelArt({size}: {size: Size}): ReactNode {
  return (
    <Svg aria-hidden width={48} height={46} viewBox="-24 -45 48 46">
      <G transform={`scale(${SCALES[size]})`}>
        <Path d="M0 0l-21-10v-24l21-10 21 10v24z" fill={paints.carton} />
        <Path d="M0 0v-24l21-10v24z" fill={paints.tyre} opacity={0.2} />
        <Path d="M0-24l-21-10 21-10 21 10z" fill={paints.white} opacity={0.3} />
        <Path d="M-13.5-30.4l21-10 6 2.8-21 10v9l-6-2.8z" fill={paints.lamp} />
      </G>
    </Svg>
  );
}
