import type {Point} from '../places/geo';
import {accepted, refused, type Parsed} from './parsed';
import {tidyFigures} from './text';

const NUMBER = String.raw`[-+]?\d{1,3}(?:\.\d+)?`;
const PAIR = String.raw`(${NUMBER}),[ +]*(${NUMBER})(?![\w.])`;

const LINK = /https?:\/\/|geo:|\b(?:goo\.gl|google\.[a-z.]{2,6})\//i;
/** The marked place comes before the centre of the view, which may lie far from it. */
const IN_LINK = [
  `!3d(${NUMBER})!4d(${NUMBER})(?!.*!3d)`,
  `[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${PAIR}`,
  `[?&]mlat=(${NUMBER})&mlon=(${NUMBER})`,
  `/(?:place|search|dir/[^/]*)/${PAIR}`,
  `^(?!.*/dir/).*(?:geo:|@|[?&]ll=)${PAIR}`,
  String.raw`#map=\d+/(${NUMBER})/(${NUMBER})`,
].map(pattern => new RegExp(pattern, 'i'));

/** Degrees, then perhaps minutes, seconds and a compass letter. */
const ANGLE = String.raw`(${NUMBER})(?: ?[°º](?: ?([0-5]?\d(?:\.\d+)?) ?['′’](?: ?([0-5]?\d(?:\.\d+)?) ?(?:["″”]|''))?)?)?(?: ?([NSEW]))?`;
const TYPED = new RegExp(`^${ANGLE}(?: ?[,;/] ?| )${ANGLE}$`);
const DECORATION =
  /[()[\]]|\b(?:LAT(?:ITUDE)?|LNG|LON(?:G|GITUDE)?)\b ?[:=]? ?/g;

function degreesOf([whole = '', minutes, seconds, side]: (
  string | undefined
)[]): number {
  const size =
    Math.abs(Number(whole)) +
    Number(minutes ?? 0) / 60 +
    Number(seconds ?? 0) / 3600;
  return whole.startsWith('-') || side === 'S' || side === 'W' ? -size : size;
}

function onTheMap(lat: number, lng: number): Parsed<Point> {
  if (Math.abs(lat) > 90) return refused('Latitude must be from −90 to 90.');
  if (Math.abs(lng) > 180)
    return refused('Longitude must be from −180 to 180.');
  return lat === 0 && lng === 0
    ? refused('0, 0 is in the open sea. Check the coordinates.')
    : accepted({lat, lng});
}

function fromLink(link: string): Parsed<Point> {
  const plain = link.replace(/%(?:2[01BC]|3A|40)/gi, decodeURIComponent);
  const found = IN_LINK.map(pattern => pattern.exec(plain)).find(Boolean);
  return found
    ? onTheMap(Number(found[1]), Number(found[2]))
    : refused(
        'This link holds no coordinates. Open it, and copy the coordinates from the map.',
      );
}

function fromAngles(typed: string): Parsed<Point> {
  const found = TYPED.exec(typed.toUpperCase().replace(DECORATION, '').trim());
  if (!found) {
    return refused('Write latitude, then longitude, such as 12.9716, 77.5946.');
  }
  const first = degreesOf(found.slice(1, 5));
  const second = degreesOf(found.slice(5));
  const sides = `${found[4] ?? '?'}${found[8] ?? '?'}`;
  if (/[NS?][EW?]/.test(sides)) return onTheMap(first, second);
  return /[EW?][NS?]/.test(sides)
    ? onTheMap(second, first)
    : refused('One figure must be north or south, and the other east or west.');
}

/** Latitude and longitude, typed or inside a link from a maps app. */
export function parseCoordinates(text: string): Parsed<Point> {
  const typed = tidyFigures(text);
  return LINK.test(typed) ? fromLink(typed) : fromAngles(typed);
}

/** Tells an attempt at coordinates from an address that has numbers, such as "12, 4". */
export function looksLikeCoordinates(text: string): boolean {
  const typed = tidyFigures(text);
  return LINK.test(typed) || /\d ?[°º]|\d\.\d+\D+\d+\.\d/.test(typed);
}
