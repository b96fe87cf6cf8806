import {clamp, mean, range, sortBy} from 'es-toolkit';
import {sortedIndexBy} from 'es-toolkit/compat';
import fc from 'fast-check';
import {wrapLongitude} from 'geofire-common';
import {cellOf} from '@domain/matching/cell';
import {findNearest} from '@domain/matching/findNearest';
import {metresBetween, type Point} from '@domain/places/geo';

const REACH = 5000;
const BENGALURU = {lat: 12.9716, lng: 77.5946};
const CENTRES = [
  BENGALURU,
  {lat: 22.5, lng: 78.75}, // a corner of large geohashes
  {lat: 0, lng: 0},
  {lat: 0, lng: -180},
  {lat: -16.8, lng: 180},
  {lat: 78.2, lng: 15.6},
  {lat: 90, lng: 0},
];

const moved = (from: Point, [north, east]: number[], degrees: number) => ({
  lat: clamp(from.lat + north! * degrees, -90, 90),
  lng: wrapLongitude(from.lng + east! * degrees),
});
const unit = fc.integer({min: -1e6, max: 1e6}).map(n => n / 1e6);
const offset = fc.tuple(unit, unit);
const scatter = (from: Point, degrees: number, numRuns: number, seed: number) =>
  fc
    .sample(fc.noBias(offset), {numRuns, seed})
    .map(by => moved(from, by, degrees));

const indexOf = (points: Point[], pool = 'mini') =>
  sortBy(
    points.map((at, id) => ({...at, id, cell: cellOf(pool, at, `u${id}`)})),
    ['cell'],
  );
type Index = ReturnType<typeof indexOf>;

async function search(
  index: Index,
  point: Point,
  accepts: (provider: Index[number]) => boolean = () => true,
) {
  const seek = (cell: string) =>
    sortedIndexBy<{cell: string}>(index, {cell}, 'cell');
  const seen: number[] = [];
  let reads = 0;
  const nearest = await findNearest({
    pool: 'mini',
    point,
    metres: REACH,
    accepts,
    scan: async (ranges, limit) => {
      expect(ranges.length).toBeGreaterThan(0);
      expect(ranges.length).toBeLessThanOrEqual(30);
      const page = ranges
        .flatMap(({from, to}) => index.slice(seek(from), seek(to)))
        .slice(0, limit);
      seen.push(...page.map(provider => provider.id));
      reads += Math.max(1, page.length);
      return page;
    },
  });
  return {nearest, reads, seen};
}

async function meanReads(fleet: Point[]) {
  const index = indexOf(fleet);
  const searches = await Promise.all(
    scatter(BENGALURU, 0.12, 60, 7).map(pickup => search(index, pickup)),
  );
  return mean(searches.map(({reads}) => reads));
}

test('agrees with brute force anywhere on Earth, and reads nobody twice', async () => {
  const spread = fc.constantFrom(0, 1e-6, 0.001, 0.03, 0.08);
  const group = fc.tuple(offset, spread, fc.integer({min: 1, max: 8}));
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...CENTRES),
      fc.tuple(offset, spread),
      fc.array(group, {maxLength: 40, size: 'max'}),
      fc.integer({min: 1, max: 9}),
      async (centre, pickupAt, groups, oneIn) => {
        const pickup = moved(centre, ...pickupAt);
        const index = indexOf(
          groups.flatMap(([by, degrees, tied]) =>
            range(tied).map(() => moved(centre, by, degrees)),
          ),
        );
        const accepts = ({id}: {id: number}) => (id + 1) % oneIn === 0;
        const inReach = index
          .filter(accepts)
          .map(provider => metresBetween(pickup, provider))
          .filter(metres => metres <= REACH);

        const {nearest, seen} = await search(index, pickup, accepts);

        expect(nearest?.metres ?? Infinity).toBeCloseTo(
          Math.min(...inReach),
          6,
        );
        expect(nearest === null || accepts(nearest.found)).toBe(true);
        expect(new Set(seen).size).toBe(seen.length);
      },
    ),
    {seed: 8, numRuns: 300},
  );
});

test('reaches 5 km and no further', async () => {
  const north = (degrees: number) =>
    search(indexOf([moved(BENGALURU, [1, 0], degrees)]), BENGALURU);
  expect((await north(0.04496)).nearest?.metres).toBeCloseTo(4999, 0);
  expect((await north(0.04497)).nearest).toBeNull();
});

test('an empty pool costs at most three reads, however full the others are', async () => {
  const others = indexOf(scatter(BENGALURU, 0.02, 200, 1), 'sedan');
  const {nearest, reads} = await search(others, BENGALURU);
  expect(nearest).toBeNull();
  expect(reads).toBeLessThanOrEqual(3);
});

test('steps over providers who tie on one spot', async () => {
  const spot = moved(BENGALURU, [1, 1], 0.005);
  const index = indexOf(range(500).map(() => spot));
  const {nearest, reads} = await search(index, BENGALURU);
  expect(nearest?.found).toMatchObject(spot);
  expect(reads).toBeLessThanOrEqual(10);
});

test('a queue of providers who have all been asked doesn’t slow the search beyond it', async () => {
  const queue = scatter(BENGALURU, 0.0001, 12, 4);
  const index = indexOf([...queue, moved(BENGALURU, [1, 0], 0.04)]);
  const {nearest, reads} = await search(index, BENGALURU, ({id}) => id === 12);
  expect(nearest?.found.id).toBe(12);
  expect(reads).toBeLessThanOrEqual(16);
});

test.each([100, 1000, 10_000])(
  'averages at most ten reads among %i providers',
  async size => {
    const fleet = scatter(BENGALURU, 0.14, size, 2);
    expect(await meanReads(fleet)).toBeLessThanOrEqual(10);
  },
);

test('averages at most thirty reads with the fleet bunched at ranks', async () => {
  const fleet = scatter(BENGALURU, 0.14, 60, 3).flatMap((rank, seed) =>
    scatter(rank, 0.0005, 150, seed),
  );
  expect(await meanReads(fleet)).toBeLessThanOrEqual(30);
});
