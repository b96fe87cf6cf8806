import {accepted, refused, type Parsed} from '../input/parsed';
import {tidyFigures, tidyText} from '../input/text';
import {TEXT_LIMITS} from '../limits';
import type {Whereabouts} from './describePoint';

const DOOR_OR_PERSON = [
  /(?:#|\b(?:flat|apt|apartment|house|door|plot|room|villa|[hd]\.? ?no))[ .:-]*(?:no[ .:-]*)?[a-z]?-?\d/i,
  /^(?:no\.? ?)?[a-z]?[\d/-]+[a-z]?(?:,| (?!f(?:ee|oo)?t\b)|$)/i,
  /\b[cdsw]\/o\b|\bfloor\b/i,
  /\d{5} ?\d{5}/,
];

/** A street or area, which anyone who is offered the job will read. It may be empty. */
export function parseArea(text: string): Parsed<string> {
  const area = tidyText(text);
  if (area.length > TEXT_LIMITS.area)
    return refused(`Keep this to ${TEXT_LIMITS.area} characters.`);
  return DOOR_OR_PERSON.some(pattern => pattern.test(tidyFigures(area)))
    ? refused(
        'Put door numbers, names and phone numbers in the next field, which stays private.',
      )
    : accepted(area);
}

const AREA_NAME =
  /^(?:[a-z]+|(?:[a-z\d.]+ ){1,2}(?:road|street|marg|nagar|layout|colony|town|city)|sector \d+)$/i;

/** Text that is plainly a street or area, and so needn't be kept private. */
export const isAreaName = (text: string): boolean =>
  AREA_NAME.test(tidyText(text)) && parseArea(text).ok;

/** "5th Cross, Ulsoor, Bengaluru", or the point's own description when no area was typed. */
export function labelFor(area: string, where: Whereabouts): string {
  if (area === '') return where.label;
  const typed = area.toLowerCase();
  if (typed.endsWith(where.town.toLowerCase())) return area;
  const inFull = `${area}, ${where.label}`;
  const lacksLocality =
    where.locality && !typed.includes(where.locality.toLowerCase());
  return lacksLocality && inFull.length <= TEXT_LIMITS.label
    ? inFull
    : `${area}, ${where.town}`;
}

/** What was typed to make this label. Nothing was, if it begins with the town. */
export const areaIn = (label: string, where: Whereabouts): string =>
  label === where.label || label.startsWith(`${where.town}, `)
    ? ''
    : label.replace(`, ${where.label}`, '').replace(`, ${where.town}`, '');
