import type {ReactNode} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {usePalette} from '../../theme/appearance';
import type {Palette} from '../../theme/palette';

interface Props {
  size?: number;
  tone?: keyof Palette;
}

/** Four roads, one for each service, meet in a roundabout. */
export function Mark({size = 48, tone = 'inverse'}: Props): ReactNode {
  const colour = usePalette()[tone];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96" fill="none">
      <Circle cx={48} cy={48} r={20} stroke={colour} strokeWidth={11} />
      <Path
        d="M48 11v15M48 70v15M11 48h15M70 48h15"
        stroke={colour}
        strokeWidth={15}
        strokeLinecap="round"
      />
      <Circle cx={48} cy={48} r={6.5} fill={colour} />
    </Svg>
  );
}
