import {PAYOUT_STATUSES} from '@domain/ledger/ledger';
import {readWord} from '@domain/operator/slips';
import {hastenDeletion} from '../accounts/deletion';
import {atomically} from '../core/atomically';
import type {Server} from '../core/server';
import {plus} from '../core/work';
import {clearTask, raiseTask} from './queue';

/** Keeps a provider's pending total in line with the status that the operator typed. */
export const reviewPayout = (server: Server, id: string): Promise<void> =>
  atomically(server, async work => {
    const payout = await work.read('payouts', id);
    if (!payout) {
      return;
    }
    const about = `payouts/${id}`;
    const {countedAs} = payout;
    const status = readWord(payout.status, PAYOUT_STATUSES);
    if (status === null) {
      await raiseTask(
        work,
        'slip',
        about,
        `The status "${payout.status}" is neither pending nor paid, so it was put back to ${countedAs}.`,
      );
      work.change('payouts', payout, {status: countedAs});
    } else if (status !== countedAs) {
      work.change('payouts', payout, {status, countedAs: status});
      work.tally('balances', payout.providerId, {
        payouts: plus(status === 'paid' ? -payout.amount : payout.amount),
      });
      clearTask(work, 'slip', about);
      await hastenDeletion(work, payout.providerId);
    } else if (status !== payout.status) {
      work.change('payouts', payout, {status});
    }
  });
