import type {CarCategory} from '@domain/rentals/car';
import {SCENES} from './scenery';

/** A car from the side, facing right, with the ground at y = 0. */
interface Shape {
  body: string;
  glass: string;
  /** Where the doors meet. */
  pillars: number[];
  axles: number[];
  tyre: number;
  /** The height of the windows' lower edge. */
  waist: number;
  halfLength: number;
  extras?: string;
}

const SHAPES: Record<CarCategory, Shape> = {
  compact: {
    body: 'M-285-40Q-306-44-304-84L-298-140Q-280-190-250-228L-262-240Q-120-262 0-248Q50-242 150-166Q250-154 286-128Q308-108 305-70Q304-42 284-40z',
    glass: 'M-232-176Q-215-216-180-228Q-80-240-4-232Q40-226 116-160z',
    pillars: [-178, -52],
    axles: [-192, 190],
    tyre: 56,
    waist: 164,
    halfLength: 305,
  },
  sedan: {
    body: 'M-340-42Q-368-48-368-90L-362-158Q-320-166-282-168Q-200-232-130-240Q-50-248 14-238Q66-228 162-162Q290-150 344-124Q370-108 368-72Q366-42 344-40z',
    glass: 'M-240-168Q-180-218-124-224Q-50-231 8-223Q54-215 128-156z',
    pillars: [-176, -42],
    axles: [-218, 232],
    tyre: 57,
    waist: 160,
    halfLength: 368,
  },
  suv: {
    body: 'M-326-54Q-350-58-350-100L-346-186L-312-272L-322-286Q-140-298 20-288Q56-284 144-204Q280-196 328-176Q352-164 352-110Q354-58 326-54z',
    glass: 'M-304-208L-280-262Q-274-270-258-271L10-271Q42-268 112-198z',
    pillars: [-186, -50],
    axles: [-214, 222],
    tyre: 68,
    waist: 200,
    halfLength: 352,
    extras:
      '<path d="M-268-291l14-13h214l18 13" fill="none" stroke="#2A323A" stroke-width="8" stroke-linejoin="round"/>',
  },
  van: {
    body: 'M-340-44Q-364-48-364-92L-360-190Q-352-262-330-286Q-318-298-280-298L50-294Q100-290 214-184Q310-166 344-140Q366-120 364-80Q364-46 340-44z',
    glass: 'M-328-192Q-324-250-310-268Q-304-277-284-277L44-275Q88-272 180-180z',
    pillars: [-178, -8],
    axles: [-224, 238],
    tyre: 59,
    waist: 182,
    halfLength: 364,
  },
};

function wheel(x: number, tyre: number): string {
  const spokes = [0, 72, 144, 216, 288].map(
    turn => `<path transform="rotate(${turn + x})" d="M-4 0l-5-36h18L4 0z"/>`,
  );
  return `
    <g transform="translate(${x} ${-tyre}) scale(${tyre / 56})" fill="#D9DFE5">
      <circle r="56" fill="#1C2126"/>
      <circle r="37" fill="#333B43" stroke="#D9DFE5" stroke-width="4"/>
      ${spokes.join('')}
      <circle r="11"/><circle r="5" fill="#66727D"/>
    </g>`;
}

function car(shape: Shape, paint: string): string {
  const {body, glass, pillars, axles, tyre, waist, halfLength: half} = shape;
  const each = (xs: number[], draw: (x: number) => string): string =>
    xs.map(draw).join('');
  const mirror = Math.max(...pillars) + 140;
  return `
    <linearGradient id="shine" x2="0" y2="1">
      <stop stop-color="#FFF" stop-opacity=".3"/>
      <stop offset=".55" stop-color="#FFF" stop-opacity=".08"/>
      <stop offset=".6" stop-opacity=".02"/><stop offset="1" stop-opacity=".3"/>
    </linearGradient>
    <clipPath id="body"><path d="${body}"/></clipPath>
    <clipPath id="glass"><path d="${glass}"/></clipPath>
    <ellipse rx="${half + 14}" ry="17" opacity=".32"/>
    ${shape.extras ?? ''}
    <path d="${body}" fill="${paint}"/><path d="${body}" fill="url(#shine)"/>
    <g clip-path="url(#body)">
      <path d="M${-half} ${-tyre + 6}h${half * 2}" stroke="#232A31" stroke-width="26"/>
      ${each([...pillars, mirror + 32], x => `<path d="M${x} ${-waist}q8 50-4 ${waist - tyre}" fill="none" stroke="#000" stroke-width="2" opacity=".25"/>`)}
      ${each(pillars, x => `<rect x="${x + 18}" y="${-waist + 20}" width="34" height="8" rx="4" opacity=".4"/>`)}
      ${each(axles, x => `<circle cx="${x}" cy="${-tyre}" r="${tyre + 11}" fill="#0F1317"/>`)}
      <path d="M${half - 84} ${-waist + 30}l90 12v24q-70-2-90-36z" fill="#F8FBFF" stroke="#39434D" stroke-width="3"/>
      <path d="M${-half} ${-waist + 14}h58q-12 26-58 28z" fill="#C4162A" stroke="#6E0C18" stroke-width="2"/>
      <path d="M${half - 40} ${-tyre - 28}h44v14h-38z" fill="#232A31"/>
    </g>
    <path d="${glass}" fill="#2C4152" stroke="#161C22" stroke-width="6" stroke-linejoin="round"/>
    <g clip-path="url(#glass)">
      <path d="M-150-140l70-160h50l-70 160zM0-140l70-160h20L20-140z" fill="#FFF" opacity=".14"/>
      ${each(pillars, x => `<path d="M${x} ${-waist + 8}l-6-130" stroke="#161C22" stroke-width="15"/>`)}
    </g>
    <rect x="${mirror}" y="${-waist - 18}" width="36" height="23" rx="10" fill="${paint}" stroke="#000" stroke-opacity=".3" stroke-width="2"/>
    ${each(axles, x => wheel(x, tyre))}`;
}

/** The car in each scene. Its paint decides which comes first, so that a list varies. */
export function carPictures(category: CarCategory, paint: string): string[] {
  const first = parseInt(paint.slice(1), 16);
  return SCENES.map((_, index) => {
    const facing = index % 2 ? -1 : 1;
    return `${SCENES[(first + index) % SCENES.length]}
      <g transform="translate(480 478) scale(${facing} 1)">${car(SHAPES[category], paint)}</g>`;
  });
}
