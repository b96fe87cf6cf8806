import type {Paise} from '../money';
import {GROUPED_DIGITS, LARGEST_FIGURE, ungrouped} from './figures';
import {accepted, refused, type Parsed} from './parsed';
import {tidyFigures} from './text';

const CURRENCY = String.raw`(?:₹|₨\.?|rs\.?|re\.?|inr|rupees?|रु\.?|रुपये)`;
const BEFORE = new RegExp(`^${CURRENCY}:? ?`, 'i');
const AFTER = new RegExp(`(?: ?/[-=])?(?: ?${CURRENCY})?(?: only)?$`, 'i');
const AMOUNT = new RegExp(String.raw`^(${GROUPED_DIGITS})(?:\.(\d{0,2}))?$`);

const NOT_POSITIVE = 'The amount must be more than ₹0.';
const SLIPS: [RegExp, string][] = [
  [/^$/, 'Enter an amount.'],
  [/^-/, NOT_POSITIVE],
  [/\d ?(-|to) ?\d/i, 'Enter one amount, not a range.'],
  [/\.\d{3}/, 'Paise have two digits. Write thousands as 1,500 or 1500.'],
  [/^[\d.]*,[\d,.]*$/, 'A comma is out of place. Write 1,550 or 15.50.'],
];

/** An amount above zero, in paise. What could mean two amounts is refused. */
export function parseRupees(text: string): Parsed<Paise> {
  const figure = tidyFigures(text).replace(BEFORE, '').replace(AFTER, '');
  const [, whole, fraction = ''] = AMOUNT.exec(figure) ?? [];
  if (whole === undefined) {
    const slip = SLIPS.find(([pattern]) => pattern.test(figure));
    return refused(slip?.[1] ?? 'Enter the amount in digits, such as 1,500.');
  }

  const rupees = ungrouped(whole);
  if (rupees > LARGEST_FIGURE) return refused('That amount is too large.');
  const paise = rupees * 100 + Number(fraction.padEnd(2, '0'));
  return paise > 0 ? accepted(paise) : refused(NOT_POSITIVE);
}
