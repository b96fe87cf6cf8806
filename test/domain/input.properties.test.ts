import fc from 'fast-check';
import {parseCode} from '@domain/input/code';
import {parseCoordinates} from '@domain/input/coordinates';
import {formatLicence, parseLicence} from '@domain/input/licence';
import {parseName} from '@domain/input/name';
import {parsePhone} from '@domain/input/phone';
import {formatPlate, parsePlate} from '@domain/input/plate';
import {parseRupees} from '@domain/input/rupees';
import {tidyText} from '@domain/input/text';
import {parseWholeNumber} from '@domain/input/wholeNumber';
import {formatRupees} from '@domain/money';

fc.configureGlobal({seed: 91, numRuns: 400});

const awkward = fc.constantFrom(
  ...' \n\u0000\u200B\u200D\u202E\u0301e.,-+0९',
  '\uD83D',
  '\uDE00',
);
const anyText = fc.oneof(
  fc.string(),
  fc.string({unit: 'binary'}),
  fc.string({unit: awkward}),
);
const plates = fc.stringMatching(
  /^(KA|dl|DL)[ -]?\d{1,2}[ -]?[A-Za-z]{0,3}[ -]?\d{1,4}$/,
);

const PARSERS = [
  ['phone', parsePhone, fc.stringMatching(/^(\+91 ?|0|91)?9\d{4}[ -]?\d{5}$/)],
  ['code', parseCode, fc.stringMatching(/^[a-z ]{0,9}\d{3} ?\d{3}\.?$/)],
  ['plate', parsePlate, plates],
  [
    'licence',
    parseLicence,
    fc.stringMatching(/^(DL No )?(KA|dl)-?\d\d[ /]\d{7,11}$/),
  ],
  ['name', parseName, anyText],
  [
    'whole number',
    parseWholeNumber,
    fc.stringMatching(/^[1-9]\d?,?\d{3}( km)?$/),
  ],
];

test.each(PARSERS)(
  'the server reads a form’s %s unchanged',
  (_, parse, likely) => {
    fc.assert(
      fc.property(likely, typed => {
        const first = parse(typed);
        fc.pre(first.ok);
        expect(parse(String(first.value))).toEqual(first);
      }),
    );
  },
);

test.each([
  ...PARSERS.map(([kind, parse]) => [kind, parse]),
  ['rupees', parseRupees],
  ['coordinates', parseCoordinates],
])('any text as %s gives a value or a sentence', (_, parse) => {
  fc.assert(
    fc.property(anyText, typed => {
      const parsed = parse(typed);
      return parsed.ok || /^\S.+\.$/.test(parsed.reason);
    }),
  );
});

test('tidy text stays as it is, and survives UTF-8', () => {
  fc.assert(
    fc.property(anyText.map(tidyText), tidy => {
      expect(tidyText(tidy)).toBe(tidy);
      expect(Buffer.from(tidy).toString()).toBe(tidy);
    }),
  );
});

test('an amount that Chowk shows reads back to the paisa', () => {
  fc.assert(
    fc.property(fc.integer({min: 1}), paise => {
      expect(parseRupees(formatRupees(paise))).toEqual({
        ok: true,
        value: paise,
      });
    }),
  );
});

test('a plate that Chowk shows reads back the same', () => {
  fc.assert(
    fc.property(plates.map(parsePlate), plate => {
      fc.pre(plate.ok);
      expect(parsePlate(formatPlate(plate.value))).toEqual(plate);
    }),
  );
});

test('a licence shows as its card prints it, and an older one as it is', () => {
  expect(formatLicence('KA0120200012345')).toBe('KA01 20200012345');
  expect(formatLicence('TN22Z19990001234')).toBe('TN22Z19990001234');
});

test('any point reads back from its coordinates and from its link', () => {
  const degrees = most =>
    fc.integer({min: -most * 1e5, max: most * 1e5}).map(whole => whole / 1e5);
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lng) => {
      fc.pre(lat !== 0 || lng !== 0);
      for (const typed of [
        `${lat}, ${lng}`,
        `https://maps.google.com/?q=${lat},${lng}`,
      ]) {
        expect(parseCoordinates(typed)).toEqual({ok: true, value: {lat, lng}});
      }
    }),
  );
});
