import {uniq} from 'es-toolkit';
import {audit} from './auditor/audit';
import {playDay} from './cityDay';
import {describeBreaches} from './report';

test('a short day of all four services, under faults, breaks no invariant', async () => {
  const evidence = await playDay({seed: 1, orders: 40});
  expect(describeBreaches(1, evidence, audit(evidence))).toBe('');
  expect(
    uniq(evidence.database.orders.map(order => order.service)),
  ).toHaveLength(4);
  expect(evidence.database.payouts.length).toBeGreaterThan(3);
}, 300_000);
