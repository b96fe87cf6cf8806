import type {ReactNode} from 'react';
import {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';
import {paints} from './paints';

const CARS = {
  mini: {
    paint: paints.crimson,
    body: 'M19 50V39q0-3 2-6l7-12q2-4 7-4h29q5 0 8 3l13 13 11 2q6 2 6 8v7q0 4-4 4H23q-4 0-4-4z',
    windows: 'M28 33l5-10q1-2 3-2h14v12zM53 21h11q3 0 5 2l10 10H53z',
    handles: 'M34 38h5M56 38h5',
    ends: [19, 102],
    wheels: [36, 85],
  },
  sedan: {
    paint: paints.slate,
    body: 'M6 50V39q0-4 4-4l13-2 13-11q4-3 9-3h22q5 0 8 3l14 11 18 3q7 1 7 8v6q0 4-4 4H10q-4 0-4-4z',
    windows: 'M30 33l9-8q3-2 6-2h10v10zM58 23h9q3 0 5 2l10 8H58z',
    handles: 'M38 38h5M61 38h5',
    ends: [6, 114],
    wheels: [29, 92],
  },
  suv: {
    paint: paints.teal,
    body: 'M8 50V33l5-16q1-4 6-4h5v-2q0-1 1-1h37q1 0 1 1v2h6q5 0 8 4l11 13 19 2q6 1 6 7v11q0 4-4 4H12q-4 0-4-4z',
    windows:
      'M14 30l3-11q1-2 3-2h12v13zM35 17h19v13H35zM57 17h12q3 0 4 2l9 11H57z',
    handles: 'M38 36h5M60 36h5',
    ends: [8, 113],
    wheels: [29, 92],
  },
  van: {
    paint: paints.silver,
    body: 'M8 50V15q0-6 6-6h68q5 0 8 4l13 18 5 2q5 2 5 8v9q0 4-4 4H12q-4 0-4-4z',
    windows:
      'M13 29V16q0-2 2-2h23v15zM41 14h26v15H41zM70 14h11q3 0 5 2l10 15-26-2z',
    handles: 'M60 35h5M73 35h5',
    ends: [8, 113],
    wheels: [29, 92],
  },
} as const;

export type VehicleKind = 'bike' | keyof typeof CARS;

function Wheel({x}: {x: number}): ReactNode {
  return (
    <G>
      <Circle cx={x} cy={53} r={10} fill={paints.tyre} />
      <Circle cx={x} cy={53} r={5.5} fill={paints.hub} />
      <Circle cx={x} cy={53} r={1.8} fill={paints.tyre} />
    </G>
  );
}

function Scooter({paint = paints.amber}: {paint?: string}): ReactNode {
  return (
    <G>
      <Ellipse
        cx={61}
        cy={63}
        rx={42}
        ry={2.5}
        fill={paints.shade}
        opacity={0.12}
      />
      <Wheel x={36} />
      <Wheel x={88} />
      <Path
        d="M22 50q0-18 17-18h17q3 0 2 4-2 10 5 10h4q7 0 8-8l1-18h6l6 20q10 0 12 10H80q-3 4-8 4H50l-3-4z"
        fill={paint}
      />
      <Path
        d="M28 46q2-8 11-8h9"
        stroke={paints.white}
        strokeOpacity={0.45}
        strokeWidth={2}
        strokeLinecap="round"
        fill="none"
      />
      <Rect x={29} y={26} width={31} height={7} rx={3.5} fill={paints.tyre} />
      <Path
        d="M79 16l-11-1M76 14l-3-7"
        stroke={paints.slate}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Rect x={74} y={11} width={11} height={10} rx={4} fill={paint} />
      <Rect
        x={82}
        y={12.5}
        width={4.5}
        height={7}
        rx={2.2}
        fill={paints.lamp}
      />
    </G>
  );
}

interface Props {
  kind: VehicleKind;
  paint?: string;
}

/** A vehicle from the side, facing right, in a box of 120 by 68. */
export function VehicleShape({kind, paint}: Props): ReactNode {
  if (kind === 'bike') {
    return <Scooter paint={paint} />;
  }
  const car = CARS[kind];
  const [tail, nose] = car.ends;
  return (
    <G>
      <Ellipse
        cx={60}
        cy={63}
        rx={(nose - tail) / 2 + 2}
        ry={2.5}
        fill={paints.shade}
        opacity={0.12}
      />
      <Path d={car.body} fill={paint ?? car.paint} />
      <Path
        d={`M${tail} 48H${nose}v2q0 4-4 4H${tail + 4}q-4 0-4-4z`}
        fill={paints.shade}
        opacity={0.2}
      />
      <Path d={car.windows} fill={paints.glass} />
      <Path
        d={car.handles}
        stroke={paints.white}
        strokeOpacity={0.7}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
      <Rect
        x={nose - 9}
        y={38.5}
        width={8}
        height={4}
        rx={2}
        fill={paints.lamp}
      />
      <Rect
        x={tail}
        y={38}
        width={5}
        height={5}
        rx={1.5}
        fill={paints.tailLamp}
      />
      {car.wheels.map(x => (
        <Wheel key={x} x={x} />
      ))}
    </G>
  );
}
