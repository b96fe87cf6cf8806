import type {ReactNode} from 'react';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {paints} from './paints';
import {VehicleShape} from './VehicleShape';

const ON_THE_ROAD = 'translate(10 26)';

const SCENES = {
  courier: (
    <>
      <Circle cx={76} cy={48} r={40} fill={paints.crimson} opacity={0.12} />
      <Path
        d="M10 56h16M4 66h20M14 76h12"
        stroke={paints.crimson}
        strokeOpacity={0.4}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <G transform={ON_THE_ROAD}>
        <VehicleShape kind="bike" paint={paints.crimson} />
        <Rect
          x={22}
          y={-2}
          width={32}
          height={28}
          rx={3}
          fill={paints.carton}
        />
        <Path d="M34-2h8v11l-4-2-4 2z" fill={paints.lamp} />
        <Rect x={26} y={17} width={10} height={5} rx={1} fill={paints.white} />
      </G>
    </>
  ),
  taxi: (
    <>
      <Path
        d="M12 80V32h20V14h24v26h8V22h18V6h22v30h22v44z"
        fill={paints.slate}
        opacity={0.18}
      />
      <Path
        d="M39 22h10M39 30h10M88 14h10M88 22h10M88 30h10M18 40h8M111 44h9"
        stroke={paints.slate}
        strokeOpacity={0.35}
        strokeWidth={3}
      />
      <G transform={ON_THE_ROAD}>
        <Rect
          x={48}
          y={12}
          width={17}
          height={9}
          rx={2.5}
          fill={paints.crimson}
        />
        <VehicleShape kind="sedan" paint={paints.amber} />
        <Path
          d="M43 42.5h36M46 45.5h33"
          stroke={paints.tyre}
          strokeWidth={3}
          strokeDasharray="3 3"
        />
      </G>
    </>
  ),
  rental: (
    <>
      <Circle cx={66} cy={48} r={40} fill={paints.slate} opacity={0.18} />
      <G
        stroke={paints.amber}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none">
        <Circle cx={82} cy={20} r={9} />
        <Path d="M91 20h30v9M110 20v7" />
      </G>
      <G transform={ON_THE_ROAD}>
        <VehicleShape kind="mini" paint={paints.slate} />
      </G>
    </>
  ),
  outstation: (
    <>
      <Circle cx={112} cy={18} r={11} fill={paints.amber} />
      <Path
        d="M0 80L44 8q2-3 4 0l24 38 16-22q2-3 4 0l48 56z"
        fill={paints.teal}
        opacity={0.22}
      />
      <Path
        d="M35 23l9-15q2-3 4 0l9 15-6-3-5 5-5-5z"
        fill={paints.teal}
        opacity={0.4}
      />
      <G transform={ON_THE_ROAD}>
        <Rect
          x={27}
          y={1}
          width={19}
          height={10}
          rx={2.5}
          fill={paints.crimson}
        />
        <Rect x={47} y={4} width={13} height={7} rx={2} fill={paints.carton} />
        <VehicleShape kind="suv" />
      </G>
    </>
  ),
};

interface Props {
  service: keyof typeof SCENES;
  width?: number;
}

export function ServiceArt({service, width = 132}: Props): ReactNode {
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * 94) / 140}
      viewBox="0 0 140 94">
      {SCENES[service]}
    </Svg>
  );
}
