import type {ReactNode} from 'react';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {usePalette} from '../../theme/appearance';

/** Four roads, one for each service, meet in a roundabout. */
export function Mark({size}: {size: number}): ReactNode {
  const colour = usePalette().inverse;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <G
        fill={colour}
        stroke={colour}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round">
        <Path d="M60 8h12a16 16 0 0 1 16 16v12H73A28 28 0 0 0 60 23zM88 60v12a16 16 0 0 1-16 16H60V73A28 28 0 0 0 73 60zM36 88H24A16 16 0 0 1 8 72V60h15A28 28 0 0 0 36 73zM8 36V24A16 16 0 0 1 24 8h12v15A28 28 0 0 0 23 36z" />
        <Path d="M48 9v10M48 77v10M9 48h10M77 48h10" />
        <Circle cx={48} cy={48} r={10} />
      </G>
    </Svg>
  );
}
