import {accepted, refused, type Parsed} from './parsed';
import {STATE_CODES} from './stateCodes';
import {tidyFigures} from './text';

/**
 * A driving licence number with no gaps: "KA0120200012345". Older licences
 * follow each state's own pattern, so this checks little; the operator compares
 * it with the ID.
 */
export function parseLicence(text: string): Parsed<string> {
  const licence = tidyFigures(text)
    .toUpperCase()
    .replace(/^D\.?L\.? ?NO\b/, '')
    .replace(/[ ./:_-]/g, '');
  if (licence === '') return refused('Enter your licence number.');

  const digits = licence.replace(/\D/g, '').length;
  if (!/^[A-Z]{2}[A-Z\d]{7,18}$/.test(licence) || digits < 7) {
    return refused('Write the whole number, such as KA01 20200012345.');
  }
  const state = licence.slice(0, 2);
  return STATE_CODES.has(state)
    ? accepted(licence)
    : refused(`No state’s licences begin with ${state}.`);
}

/** As the card prints it, "KA01 20200012345". An older pattern stays as it is. */
export const formatLicence = (licence: string): string =>
  licence.replace(/^([A-Z]{2}\d{2})(\d{11})$/, '$1 $2');
