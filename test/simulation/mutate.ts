// Breaks the server on purpose, once or more for each invariant, and fails unless
// the auditor names that invariant. Only a bundled copy of the source is changed.
import {spawnSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {build} from 'esbuild';

const BUNDLE = '.cache/brokenDay.js';

const BREAKS = [
  [
    1,
    'domain/fares/fare.ts',
    'route.minutes * rates.taxiPerMinPaise',
    '$& + 0.5',
  ],
  [2, 'orders/move.ts', "order.paymentState === 'paid'", 'false'],
  [2, 'money/payOut.ts', 'order.total - amount', 'order.total'],
  [3, 'money/payOut.ts', 'providerShare(fare)', 'fare'],
  [4, 'providers/presence.ts', 'profile.heldBy === null', 'true'],
  [5, 'matching/dispatch.ts', '- TIMES.lead', '- 2 * TIMES.lead'],
  [
    5,
    'orders/payOrder.ts',
    "method === 'online'",
    "$& && order.service !== 'taxi'",
  ],
  [
    6,
    'orders/move.ts',
    '!canMove(order, to, actor)',
    "$& && !(actor === 'customer' && order.status === 'completed')",
  ],
  [7, 'orders/move.ts', 'await freeProvider(work, order, providerId)', ''],
  [
    7,
    'deadlines.ts',
    'doc.dueAt <= work.now',
    'doc.dueAt <= work.now - 30_000',
  ],
  [8, 'rentals/dates.ts', 'car.blockedDates.concat(car.rentedDates)', '[]'],
  [9, 'accounts/rating.ts', 'rating: ratingSum / ratingCount', 'rating: stars'],
];

async function isCaught([invariant, file, sound, broken]) {
  const breakIt = ({path}) => {
    const source = readFileSync(path, 'utf8');
    if (!source.includes(sound)) {
      throw new Error(`${file} no longer has: ${sound}`);
    }
    return {contents: source.replace(sound, broken), loader: 'ts'};
  };
  await build({
    entryPoints: ['test/simulation/simulate.ts'],
    outfile: BUNDLE,
    bundle: true,
    platform: 'node',
    packages: 'external',
    plugins: [
      {
        name: 'break',
        setup: ({onLoad}) => onLoad({filter: new RegExp(`${file}$`)}, breakIt),
      },
    ],
  });
  // A short day may not reach the broken line, so it gets a few.
  return ['1', '2', '3'].some(seed =>
    spawnSync('node', [BUNDLE, '--seed', seed, '--orders', '50'], {
      encoding: 'utf8',
    }).stdout.includes(`Invariant ${invariant},`),
  );
}

async function main() {
  for (const one of BREAKS) {
    const caught = await isCaught(one);
    console.log(
      `${caught ? 'caught' : 'MISSED'} invariant ${one[0]}, broken in ${one[1]}`,
    );
    process.exitCode ||= caught ? 0 : 1;
  }
}

main();
