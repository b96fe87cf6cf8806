/**
 * Controls, soft hyphens, zero-width spaces and direction marks. The joiners
 * U+200C and U+200D are not here: they change how Indian scripts are spelt.
 */
const INVISIBLE =
  // eslint-disable-next-line no-control-regex -- they are what it removes
  /[\x00-\x08\x0E-\x1F\x7F-\x9F\xAD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** Half an emoji, as a field's length limit leaves it. It can't be stored as UTF-8. */
const LONE_SURROGATE = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g;

/** One line of text with nothing invisible in it. */
export function tidyText(text: string): string {
  const tidy = text
    .replace(LONE_SURROGATE, '$1')
    .replace(INVISIBLE, '')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
  return /[^\u200C-\u200D ]/.test(tidy) ? tidy : '';
}

/** The zeros of Urdu, the nine main Indian scripts and full-width type. */
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
  0xff10,
];

function plainDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find(first => code >= first && code <= first + 9);
  return zero === undefined ? character : String(code - zero);
}

/** Tidy text with every script's digits as 0 to 9 and every dash as a hyphen. */
export function tidyFigures(text: string): string {
  return tidyText(text)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[^ -~]/g, plainDigit);
}
