import {accepted, refused, type Parsed} from '../input/parsed';
import {readNumber} from '../operator/slips';
import {STARTING_RATES, type Rates} from './rates';

/**
 * A rate may be a tenth to ten times its starting value. That leaves room for
 * any real price, and catches rupees typed where paise belong.
 */
const LEEWAY = 10;

function problemWith(field: keyof Rates, value: number | null): string | null {
  const money = field.endsWith('Paise');
  const least = field.endsWith('RoadFactor')
    ? 1
    : Number((STARTING_RATES[field] / LEEWAY).toFixed(2));
  const most = STARTING_RATES[field] * LEEWAY;
  const optional = money && !field.includes('PerKm');
  const fits =
    value !== null &&
    ((optional && value === 0) ||
      (value >= least && value <= most && (!money || Number.isInteger(value))));
  const unit = money ? 'a whole number of paise (₹14 is 1400)' : 'a number';
  return fits
    ? null
    : `${field} must be ${unit} from ${least} to ${most}${optional ? ', or 0' : ''}.`;
}

/** Reads the record as the operator left it, or names each field that is wrong. */
export function readRates(record: Record<string, unknown>): Parsed<Rates> {
  const rates = {...STARTING_RATES};
  const problems = Object.keys(record)
    .filter(field => field !== 'id' && !Object.hasOwn(rates, field))
    .map(field => `${field} is not a rate.`);
  for (const field of Object.keys(rates) as (keyof Rates)[]) {
    const value = readNumber(record[field]);
    const problem = problemWith(field, value);
    if (problem) {
      problems.push(problem);
    }
    rates[field] = value ?? 0;
  }
  return problems.length > 0 ? refused(problems.join(' ')) : accepted(rates);
}
