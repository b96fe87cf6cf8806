import {accepted, refused, type Parsed} from './parsed';
import {STATE_CODES} from './stateCodes';
import {tidyFigures} from './text';

const BHARAT = /^(\d\d) ?(BH) ?(\d{4}) ?([A-Z]{1,2})$/;
const WITH_SERIES = /^([A-Z]{2}) ?(\d\d?) ?((?:[A-Z] ?){1,3})(\d{1,4})$/;
/** With no letters between them, only a gap or a full length parts the two numbers. */
const WITHOUT_SERIES = /^([A-Z]{2}) ?(\d\d?(?= )|\d\d(?=\d{4}))( ?)(\d{1,4})$/;

function readParts(text: string): Parsed<string[]> {
  const typed = tidyFigures(text)
    .toUpperCase()
    .replace(/[ ./_-]+/g, ' ')
    .trim()
    .replace(/^IND ?/, '');
  if (typed === '') return refused('Enter the number on the plate.');

  const bharat = BHARAT.exec(typed);
  if (bharat) return accepted(bharat.slice(1));

  const [, state, office = '', letters = '', number = ''] =
    WITH_SERIES.exec(typed) ?? WITHOUT_SERIES.exec(typed) ?? [];
  if (state === undefined) {
    return refused('Write it as on the plate, such as KA 01 AB 1234.');
  }
  if (!STATE_CODES.has(state)) {
    return refused(`No state’s plates begin with ${state}.`);
  }

  const series = letters.replace(/ /g, '');
  // Delhi alone writes its offices with no leading zero: DL 3C AB 1234.
  const officeDigits = state === 'DL' && series !== '' ? 1 : 2;
  return accepted([
    state,
    String(Number(office)).padStart(officeDigits, '0'),
    series,
    number.padStart(4, '0'),
  ]);
}

/** A registration number with no gaps: "KA01AB1234". */
export function parsePlate(text: string): Parsed<string> {
  const parts = readParts(text);
  return parts.ok ? accepted(parts.value.join('')) : parts;
}

/** "KA 01 AB 1234". */
export function formatPlate(plate: string): string {
  const parts = readParts(plate);
  return parts.ok ? parts.value.filter(Boolean).join(' ') : plate;
}
