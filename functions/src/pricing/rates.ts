import {isEqual} from 'es-toolkit';
import {STARTING_RATES, type Rates} from '@domain/fares/rates';
import {readRates} from '@domain/fares/readRates';
import {atomically} from '../core/atomically';
import type {Server} from '../core/server';
import type {Work} from '../core/work';
import {clearTask, raiseTask} from '../operator/queue';

/** The operator's record, or the last good one while that is broken. */
export async function ratesInForce(work: Work): Promise<Rates> {
  for (const id of ['rates', 'lastGoodRates']) {
    const rates = readRates((await work.read('config', id)) ?? {});
    if (rates.ok) {
      return rates.value;
    }
  }
  return STARTING_RATES;
}

/** Keeps a copy of good rates, reports broken ones, and puts back a missing record. */
export async function reviewRates(server: Server, id: string): Promise<void> {
  if (id !== 'rates') {
    return;
  }
  await atomically(server, async work => {
    const lastGood = await work.read('config', 'lastGoodRates');
    const record =
      (await work.read('config', id)) ??
      work.put('config', {id, ...(await ratesInForce(work))});
    const rates = readRates(record);
    if (!rates.ok) {
      await raiseTask(
        work,
        'rates',
        'config/rates',
        `${rates.reason} The last good rates stay in force.`,
      );
      return;
    }
    clearTask(work, 'rates', 'config/rates');
    const copy = {id: 'lastGoodRates', ...rates.value};
    if (!isEqual(copy, lastGood)) {
      work.put('config', copy);
    }
  });
}
