import {GROUPED_DIGITS, LARGEST_FIGURE, ungrouped} from './figures';
import {accepted, refused, type Parsed} from './parsed';
import {tidyFigures} from './text';

const UNIT = String.raw`kms?\.?|kilomet(?:re|er)s?|%|seats?|seater|people|persons?|passengers?`;
const WHOLE = new RegExp(
  String.raw`^(${GROUPED_DIGITS})(?:\.0{0,2})?(?:[ -]?(?:${UNIT}))?$`,
  'i',
);

/** A count from zero up, with or without its grouping and unit: "45,000 km". */
export function parseWholeNumber(text: string): Parsed<number> {
  const typed = tidyFigures(text);
  if (typed === '') return refused('Enter a number.');
  if (typed.startsWith('-')) return refused('The number can’t be below 0.');

  const [, digits] = WHOLE.exec(typed) ?? [];
  if (digits === undefined)
    return refused('Enter one whole number, in digits.');
  const number = ungrouped(digits);
  return number > LARGEST_FIGURE
    ? refused('That number is too large.')
    : accepted(number);
}
