import {parseCode} from '@domain/input/code';
import {
  looksLikeCoordinates,
  parseCoordinates,
} from '@domain/input/coordinates';
import {parseLicence} from '@domain/input/licence';
import {parseName} from '@domain/input/name';
import {formatPhone, parsePhone} from '@domain/input/phone';
import {formatPlate, parsePlate} from '@domain/input/plate';
import {parseRupees} from '@domain/input/rupees';
import {parseWholeNumber} from '@domain/input/wholeNumber';

const reads = (parse, value, ...spellings) =>
  test.each(spellings)('reads %j', typed => {
    expect(parse(typed)).toEqual({ok: true, value});
  });

const refuses = (parse, cause, ...spellings) =>
  test.each(spellings)(`refuses %j: ${cause}`, typed => {
    expect(parse(typed)).toEqual({
      ok: false,
      reason: expect.stringContaining(cause),
    });
  });

describe('a phone number', () => {
  reads(
    parsePhone,
    '+919876543210',
    '9876543210',
    '98765 43210',
    '098765-43210',
    '+91 (0)9876543210',
    '919876543210',
    '0091 98765 43210',
    '९८७६५४३२१०',
    '௯௮௭௬௫௪௩௨௧௦',
    '\u202A+91 98765\u00A043210\u202C',
    '98765–43210',
    'Mob: 98765 43210',
    'tel:+91-98765-43210',
  );
  reads(parsePhone, '+919198765432', '9198765432');
  refuses(parsePhone, 'Enter', '', '  ');
  refuses(
    parsePhone,
    '10 digits',
    '98765',
    '1800 180 1234',
    '98765432101',
    '9876543210 / 9876543211',
    '9.87654E+09',
  );
  refuses(parsePhone, 'Only Indian', '+1 202 555 0143');
  refuses(parsePhone, 'not a mobile', '011 2345 6789');

  test('shows in groups', () => {
    expect(formatPhone('+919876543210')).toBe('+91 98765 43210');
  });
});

describe('a code', () => {
  reads(
    parseCode,
    '012345',
    '012 345',
    '012-345',
    '0 1 2 3 4 5',
    '०१२३४५',
    'Your Chowk code is 012345.',
    '012345 is your code. It works for 5 minutes.',
  );
  reads(typed => parseCode(typed, 4), '0420', 'PIN 04 20');
  refuses(parseCode, '6 digits', '12345', '1234567', '', '98765 43210');
  refuses(parseCode, 'two codes', '111111 or 222222');
});

describe('rupees', () => {
  reads(
    parseRupees,
    150000,
    '1500',
    '₹1,500',
    'Rs.1500/-',
    'INR 1500.00',
    ' 1500 ',
    '1500 rupees',
    '₹ १,५००',
    'Rs 1,500/- only',
    '1 500',
  );
  reads(parseRupees, 15000000, '1,50,000', '150,000');
  reads(parseRupees, 1999, '19.99');
  reads(parseRupees, 1950, '19.5');
  refuses(parseRupees, 'more than ₹0', '0', '-500', '₹−500', '0.00');
  refuses(parseRupees, 'comma', '15,50', '1,5000', '0,500');
  refuses(parseRupees, 'two digits', '1.500', '1.500,00');
  refuses(parseRupees, 'in digits', '1e3', '1.5k', '2 lakh', '15 50');
  refuses(parseRupees, 'range', '1500-2000', '1500 to 2000');
  refuses(parseRupees, 'too large', '9'.repeat(20));
});

describe('a whole number', () => {
  reads(
    parseWholeNumber,
    45000,
    '45000',
    '45,000',
    '45000 km',
    '45,000 Kms.',
    '४५०००',
    '45000.0',
  );
  reads(parseWholeNumber, 0, '0', '0%');
  reads(parseWholeNumber, 7, '7-seater', '07');
  refuses(
    parseWholeNumber,
    'whole number',
    '45.000',
    '4.5',
    '45k',
    '4-5',
    '4,5',
  );
  refuses(parseWholeNumber, 'below 0', '-1');
});

describe('a plate', () => {
  reads(
    parsePlate,
    'KA01AB1234',
    'ka-01-ab-1234',
    'KA 1 AB 1234',
    'IND KA01AB1234',
    'KA.01.A.B.1234',
  );
  reads(parsePlate, 'DL3CAB1234', 'DL 3C AB 1234', 'DL 03 CAB 1234');
  reads(parsePlate, '22BH1234AA', '22 BH 1234 AA');
  reads(parsePlate, 'MH12A0007', 'MH 12 A 7');
  reads(parsePlate, 'KA011234', 'KA 1 1234', 'KA011234');
  refuses(
    parsePlate,
    'as on the plate',
    'my car',
    'KA 01 AB',
    'KA 01 AB 12345',
    'KA11234',
    'KA O1 AB 1234',
  );
  refuses(parsePlate, 'begin with XX', 'XX 01 AB 1234');

  test('shows in groups', () => {
    expect(['KA01AB1234', '22BH1234AA', 'KA011234'].map(formatPlate)).toEqual([
      'KA 01 AB 1234',
      '22 BH 1234 AA',
      'KA 01 1234',
    ]);
  });
});

describe('a licence', () => {
  reads(
    parseLicence,
    'KA0120200012345',
    'KA01 20200012345',
    'ka-01-2020-0012345',
    'DL No: KA01 20200012345',
  );
  reads(parseLicence, 'RJ14DLC06123456', 'RJ-14/DLC/06/123456');
  refuses(
    parseLicence,
    'whole number',
    '12345',
    'applied for',
    'KA 01 AB 1234',
    '1234 5678 9012',
  );
  refuses(parseLicence, 'begin with XX', 'XX01 20200012345');
});

describe('a name', () => {
  for (const name of [
    'K. S. Ravi',
    'D’Souza',
    'Ravi S/o Kumar',
    'முருகன்',
    '<b>Ravi</b>',
    '=1+1',
    'സുനില്\u200D',
  ]) {
    reads(parseName, name, name);
  }
  reads(
    parseName,
    'Asha Rao',
    '  Asha   Rao ',
    'Asha\nRao',
    '\u202EAsha\u0000 Rao\u200B',
    'Asha Rao\uD83D',
  );
  reads(parseName, 'Jos\u00E9', 'Jose\u0301');
  refuses(parseName, 'Enter', '   ', '\u200B \u200D');
  refuses(parseName, '60 characters', 'a'.repeat(61));
});

describe('coordinates', () => {
  reads(
    parseCoordinates,
    {lat: 12.9716, lng: 77.5946},
    '12.9716, 77.5946',
    '12.9716 77.5946',
    '(12.9716,77.5946)',
    'Lat: 12.9716, Long: 77.5946',
    '12.9716° N, 77.5946° E',
    '77.5946E 12.9716N',
    'https://maps.google.com/?q=12.9716,77.5946',
    'geo:12.9716,77.5946',
    'geo:0,0?q=12.9716,77.5946(Home)',
    'I am here: https://www.google.com/maps/search/?api=1&query=12.9716%2C77.5946',
    'https://www.google.com/maps/@12.9716,77.5946,15z',
    'https://www.google.com/maps/place/Park/@12.9,77.5,12z/data=!3d12.9716!4d77.5946',
    'https://www.google.com/maps/dir/13.1,77.7/12.9716,77.5946/@13.0,77.6,11z',
    'https://maps.apple.com/?ll=12.9716,77.5946&q=Dropped%20Pin',
    'https://www.openstreetmap.org/#map=17/12.9716/77.5946',
  );
  reads(parseCoordinates, {lat: -12.5, lng: 77.2625}, `12°30'00"S 77°15'45"E`);
  refuses(parseCoordinates, 'Latitude must', '112.9, 77.5');
  refuses(parseCoordinates, 'Longitude must', '12.9, 277.5');
  refuses(parseCoordinates, 'open sea', '0, 0');
  refuses(parseCoordinates, 'north or south', '12.9 N 77.5 N');
  refuses(
    parseCoordinates,
    'latitude, then longitude',
    '12.9716',
    '12,9716 77,5946',
  );
  refuses(
    parseCoordinates,
    'holds no coordinates',
    'https://maps.app.goo.gl/AbC123',
    'https://www.google.com/maps/dir/Pune/Mumbai/@18.8,73.3,9z',
  );

  test.each(['12, 4', '12 MG Road', 'Sector 62, Noida 201301'])(
    'are not seen in %j',
    address => {
      expect(looksLikeCoordinates(address)).toBe(false);
    },
  );
});
