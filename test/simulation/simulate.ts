// npm run simulate -- --seed N --orders N [--days N] [--trips FILE]
import {parseArgs} from 'node:util';
import {range} from 'es-toolkit';
import {readTrips} from '../support/trips';
import {audit} from './auditor/audit';
import {playDay} from './cityDay';
import {describeBreaches, summaryOf} from './report';

async function main() {
  const text = fallback => ({type: 'string', default: fallback});
  const {values} = parseArgs({
    options: {
      seed: text('1'),
      orders: text('200'),
      days: text('1'),
      trips: text(''),
    },
  });
  const [first, orders, days] = ['seed', 'orders', 'days'].map(name => {
    if (!/^\d+$/.test(values[name])) {
      throw new Error(`--${name} takes a whole number.`);
    }
    return Number(values[name]);
  });
  const trips = values.trips ? readTrips(values.trips) : undefined;

  const all = {database: {orders: [], payouts: []}, notes: []};
  let broken = 0;
  for (const seed of range(first, first + days)) {
    const evidence = await playDay({seed, orders, trips});
    const breaches = audit(evidence);
    console.log(
      describeBreaches(seed, evidence, breaches) ||
        `Seed ${seed}: ${evidence.database.orders.length} orders, every invariant held`,
    );
    broken += breaches.length;
    all.database.orders.push(...evidence.database.orders);
    all.database.payouts.push(...evidence.database.payouts);
    all.notes = all.notes.concat(evidence.notes);
  }
  console.log(`${summaryOf(all)}, ${broken} breaches`);
  process.exit(broken > 0 ? 1 : 0);
}

main().catch(error => {
  console.error(error.message);
  process.exit(2);
});
