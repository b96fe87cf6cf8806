import {areaIn, isAreaName, labelFor, parseArea} from '@domain/places/area';
import {describePoint} from '@domain/places/describePoint';
import {readRow, ROWS} from '@domain/places/gazetteer';
import {nearestTown} from '@domain/places/nearestTown';
import {
  searchPlaces,
  searchTowns,
  wordsBefore,
} from '@domain/places/searchPlaces';
import {townByLabel} from '@domain/places/towns';

describe.each([
  [
    'Bengaluru, Karnataka',
    [
      'bengaluru',
      'Bangalore',
      'banglore',
      'BLR',
      'ಬೆಂಗಳೂರು',
      'b',
      ' BENGALURU, India',
    ],
  ],
  [
    'Koramangala, Bengaluru',
    [
      'Koramangala',
      'kormangala',
      'koramangala bangalore',
      'Koramangala 5th Block',
      '80 Feet Road, Koramangala, Bangalore, Karnataka 560034',
    ],
  ],
  ['MG Road, Bengaluru', ['MG Road, Bengaluru', 'm.g. road bangalore']],
  ['Indiranagar, Bengaluru', ['indira nagar bengaluru']],
  [
    'Bandra Kurla Complex, Mumbai',
    ['BKC', 'G Block, Bandra Kurla Complex, Mumbai'],
  ],
  ['New Delhi Station, Delhi', ['new delhi railway station']],
  ['Mumbai, Maharashtra', ['Bombay', 'मुंबई', 'mumbia']],
  ['Chennai, Tamil Nadu', ['Madras', 'chenai', 'சென்னை']],
  ['Visakhapatnam, Andhra Pradesh', ['Vizag']],
  ['Aurangabad, Bihar', ['Aurangabad, Bihar', 'aurangabad bih']],
  ['Aurangabad, Maharashtra', ['Aurangabad', 'Sambhajinagar']],
  ['Gurugram, Haryana', ['Gurgaon', 'gurugram']],
  ['Prayagraj, Uttar Pradesh', ['Allahābād']],
  ['Pune, Maharashtra', ['12 MG Road, Pune 411001', 'Poona']],
  [
    'Kempegowda International Airport, Bengaluru',
    ['bangalore airport', 'BLR airport', 'kempe'],
  ],
  ['Dabolim Airport, Mormugao', ['goa airport']],
])('%s', (label, spellings) => {
  test.each(spellings)('comes first for %j', typed => {
    expect(searchPlaces(typed)[0].label).toBe(label);
  });
});

test.each(['', '  ', '(*[', 'zzzzqq', 'x'.repeat(10_000)])(
  'nothing is found for %#',
  typed => {
    expect(searchPlaces(typed)).toEqual([]);
  },
);

test('a place nearby comes first, but not before one that is named in full', () => {
  const first = (typed: string) =>
    searchPlaces(typed, {lat: 12.976, lng: 77.607})[0].name;
  expect(first('airport')).toBe('Kempegowda International Airport');
  expect(first('Mumbai')).toBe('Mumbai');
  expect(first('Che')).toBe('Chennai');
  expect(first('indira')).toBe('Indiranagar');
  expect(first('MG Road, Hassan')).toBe('Hassan');
});

test.each([
  ['banglore', ''],
  ['koramangala bangalore', ''],
  ['Church Street, Bengaluru', 'Church Street'],
  ['Block B,Bengaluru, Karnataka', 'Block B'],
  ['12 MG Road, Poona 411001', '12 MG Road'],
  ['Forum Mall Koramangala', 'Forum Mall'],
  ['Koramangala 5th Block', 'Koramangala 5th Block'],
])('of %j, the first result leaves %j for the address', (typed, rest) => {
  expect(wordsBefore(searchPlaces(typed)[0], typed)).toBe(rest);
});

test('a search that found nothing names the place only if it is plainly an area', () => {
  const areas = ['Koramangala', 'MG Road', '100 Feet Road', 'Sector 62'];
  const others = ['Palm Court', '12 MG Road', 'Asha Rao, MG Road', 'Flat 4'];
  expect([...areas, ...others].filter(isAreaName)).toEqual(areas);
});

test('labels are unique, and every place belongs to a listed town', () => {
  const places = ROWS.map(readRow);
  const labels = new Set(places.map(({label}) => label));
  expect(labels.size).toBe(places.length);
  expect(
    places.filter(({town, state}) => !labels.has(`${town}, ${state}`)),
  ).toEqual([]);
});

test('only a town with its state is a city for rentals', () => {
  const labels = [
    'Aurangabad, Bihar',
    'Aurangabad',
    'Yelahanka, Bengaluru',
    'Pune, Bihar',
    '',
  ];
  expect(labels.filter(townByLabel)).toEqual(['Aurangabad, Bihar']);
  expect(searchTowns('Yelahanka')[0].label).toBe('Bengaluru, Karnataka');
});

test.each([
  ['Whitefield', 12.97, 77.75, 'Bengaluru'],
  ['Yelahanka', 13.1, 77.59, 'Bengaluru'],
  ['Colaba', 18.91, 72.81, 'Mumbai'],
  ['Borivali', 19.23, 72.85, 'Mumbai'],
  ['Dwarka', 28.59, 77.04, 'Delhi'],
  ['Salt Lake', 22.58, 88.42, 'Kolkata'],
  ['Hinjawadi', 18.59, 73.74, 'Pune'],
  ['Sector 18', 28.57, 77.32, 'Noida'],
  ['Naupada', 19.19, 72.97, 'Thane'],
])('%s (%d, %d) is in %s', (_, lat, lng, city) => {
  expect(nearestTown({lat, lng}).name).toBe(city);
});

describe('the label that an offer shows', () => {
  test.each([
    [12.935, 77.625, 'Koramangala, Bengaluru'],
    [28.643, 77.22, 'Paharganj, Delhi'],
    [13.1, 77.596, 'Yelahanka, Bengaluru'],
    [12.298, 76.639, 'Mysuru, Karnataka'],
    [26.918, 70.803, 'Jaisalmer, 10 km west'],
  ])('describes %d, %d as %s', (lat, lng, label) => {
    expect(describePoint({lat, lng}).label).toBe(label);
  });

  test.each(['', 'MG Road', '5th Block', '100 Feet Road', 'Sector 62'])(
    'may hold %j',
    area => {
      const where = describePoint({lat: 12.935, lng: 77.625});
      expect(parseArea(area)).toEqual({ok: true, value: area});
      expect(areaIn(labelFor(area, where), where)).toBe(area);
    },
  );

  test('names the neighbourhood after a street, and only once', () => {
    const where = describePoint({lat: 12.935, lng: 77.625});
    expect(labelFor('5th Block', where)).toBe(
      '5th Block, Koramangala, Bengaluru',
    );
    expect(labelFor('Koramangala', where)).toBe('Koramangala, Bengaluru');
  });

  test('takes an older description of the point for nothing typed', () => {
    const where = describePoint({lat: 12.935, lng: 77.625});
    expect(areaIn('Bengaluru, 5 km south-east', where)).toBe('');
  });

  test.each([
    'Flat 4B',
    '#12, 3rd Cross',
    '12 MG Road',
    'B-204, Palm Court',
    'H.No. 8-2',
    'c/o Asha',
    '98765 43210',
  ])('may not hold %j', area => {
    expect(parseArea(area).ok).toBe(false);
  });
});
