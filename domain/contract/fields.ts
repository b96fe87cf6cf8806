import * as yup from 'yup';
import type {Parsed} from '../input/parsed';
import {parseRupees} from '../input/rupees';
import {tidyText} from '../input/text';
import {parseWholeNumber} from '../input/wholeNumber';
import {TEXT_LIMITS} from '../limits';
import {formatRupees, type Paise} from '../money';
import type {Instant} from '../time';

/** Form and server both hand this to yup, for the rules that depend on the time. */
export interface SchemaContext {
  now: () => Instant;
}

/** Text that a parser cleans, or refuses with its own reason. */
export function typed(
  parse: (text: string) => Parsed<string>,
): yup.StringSchema<string> {
  return yup
    .string()
    .transform((value: unknown) => {
      const parsed = typeof value === 'string' ? parse(value) : null;
      return parsed?.ok ? parsed.value : value;
    })
    .defined('Fill this in.')
    .test((value, context) => {
      const parsed = parse(value);
      return parsed.ok || context.createError({message: () => parsed.reason});
    });
}

/** Free text, empty unless given. */
export function text(
  most: number,
): yup.StringSchema<string, yup.AnyObject, '', 'd'> {
  return yup
    .string()
    .transform((value: unknown) =>
      typeof value === 'string' ? tidyText(value) : value,
    )
    .max(most, `Keep this to ${most} characters.`)
    .defined()
    .default('');
}

/** A whole number as it is, or text that the parser turns into one. */
function numeric(
  parse: (text: string) => Parsed<number>,
): yup.NumberSchema<number> {
  const read = (given: unknown): Parsed<number> =>
    typeof given === 'number'
      ? {ok: true, value: given}
      : parse(typeof given === 'string' ? given : '');
  return yup
    .number()
    .transform((_: unknown, given: unknown) => {
      const parsed = read(given);
      return parsed.ok ? parsed.value : NaN;
    })
    .typeError(({originalValue}: {originalValue: unknown}) => {
      const parsed = read(originalValue);
      return parsed.ok ? 'Enter a number.' : parsed.reason;
    })
    .integer('Enter a whole number.')
    .required('Enter a number.');
}

export function whole(least: number, most: number): yup.NumberSchema<number> {
  const range = `Enter a number from ${least} to ${most}.`;
  return numeric(parseWholeNumber).min(least, range).max(most, range);
}

/** Text is rupees as typed; a number is paise already. */
export function money(least: Paise, most: Paise): yup.NumberSchema<number> {
  const range = `Enter an amount from ${formatRupees(least)} to ${formatRupees(most)}.`;
  return numeric(parseRupees).min(least, range).max(most, range);
}

export function choice<const Value extends string>(
  values: readonly Value[],
  message = 'Choose one of the options.',
): yup.StringSchema<Value> {
  return yup
    .string()
    .oneOf(values, message)
    .required(message) as yup.StringSchema<Value>;
}

/** An id that the phone makes. It is safe in a document's path. */
export const id = yup
  .string()
  .matches(/^[A-Za-z0-9-]{8,64}$/, 'That is not an id.')
  .required();

export const instant = yup
  .number()
  .integer()
  .min(0)
  .max(Date.UTC(2200, 0))
  .required('Choose a date and time.');

export const flag = yup.boolean().default(false);

const OFF_THE_MAP = 'These coordinates are not a place on the map.';
const degrees = (most: number): yup.NumberSchema<number> =>
  yup
    .number()
    .typeError(OFF_THE_MAP)
    .min(-most, OFF_THE_MAP)
    .max(most, OFF_THE_MAP)
    .required(OFF_THE_MAP);

export const point = yup
  .object({lat: degrees(90), lng: degrees(180)})
  // A GPS with no fix reports 0, 0, which is open sea.
  .test({
    name: 'fixed',
    message: OFF_THE_MAP,
    skipAbsent: true,
    test: ({lat, lng}) => lat !== 0 || lng !== 0,
  });

export const place = point
  .shape({
    label: text(TEXT_LIMITS.label).required('Name this place.'),
    address: text(TEXT_LIMITS.address),
    placeId: text(TEXT_LIMITS.label).nullable().default(null),
  })
  .default(undefined);
