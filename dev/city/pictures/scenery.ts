import {range} from 'es-toolkit';

const sky = (top: string, bottom: string): string => `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/>
  </linearGradient>
  <rect width="960" height="440" fill="url(#sky)"/>`;

const road = (tar: string, verge: string): string => `
  <rect y="404" width="960" height="22" fill="${verge}"/>
  <rect y="426" width="960" height="214" fill="${tar}"/>
  <path d="M-30 572h1000" stroke="#FFF" stroke-width="8" stroke-dasharray="110 70" opacity=".55"/>`;

const towers = (fill: string, width: number, tallest: number): string =>
  range(0, 960, width + 8)
    .map(x => {
      const height =
        tallest * (0.45 + 0.55 * Math.abs(Math.sin(x * 7 + width)));
      return `<rect x="${x}" y="${410 - height}" width="${width}" height="${height}" rx="4" fill="${fill}"/>`;
    })
    .join('');

const tree = (x: number, leaves: string): string => `
  <g transform="translate(${x} 408)" fill="${leaves}">
    <path d="M0 0v-110M0-60l-30-40M0-70l32-36" stroke="#6B5747" stroke-width="10"/>
    <circle cx="-46" cy="-128" r="44"/><circle cy="-160" r="54"/><circle cx="48" cy="-130" r="44"/>
  </g>`;

const hills = (far: string, near: string): string => `
  <path d="M0 280Q120 130 260 230T520 190 780 210 960 170V420H0z" fill="${far}"/>
  <path d="M0 320Q160 240 340 310T680 300 960 280V420H0z" fill="${near}"/>`;

/** A city morning, the hills at noon, and a highway at dusk. */
export const SCENES = [
  sky('#BFDFF5', '#F3F8FB') +
    towers('#D3E1EC', 74, 310) +
    towers('#BCCFDE', 101, 200) +
    tree(60, '#E9A3BC') +
    tree(905, '#7DB58A') +
    road('#7A8793', '#CFD6DC'),
  sky('#A9D8EA', '#F1F8EE') +
    hills('#B4D5C3', '#8CBF9A') +
    tree(890, '#4F9467') +
    road('#737D85', '#C9C29A'),
  sky('#F2B394', '#FDEBC8') +
    '<circle cx="770" cy="150" r="62" fill="#FFF6DF"/>' +
    hills('#E3B49F', '#C79A94') +
    road('#77707D', '#A98886'),
];
