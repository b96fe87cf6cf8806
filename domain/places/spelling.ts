import {distance} from 'fastest-levenshtein';

/** A name as search compares it: lower case, with no accents, joiners or punctuation. */
export function foldName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F]|[\u200B-\u200F'’]/g, '')
    .replace(/[^\u0900-\u0D7F\u0600-\u06FFa-z\d]+/g, ' ')
    .trim();
}

/** The wrong letters in `typed` as `name` or its start, or Infinity if they are too many. */
export function slipsBetween(typed: string, name: string): number {
  const allowed = typed.length < 5 ? 1 : 2;
  if (typed.length < 4 || name.length < typed.length - allowed) return Infinity;
  const whole = distance(typed, name);
  if (whole <= allowed) return whole;
  const start = distance(typed, name.slice(0, typed.length)) + 1;
  return start <= allowed ? start : Infinity;
}
