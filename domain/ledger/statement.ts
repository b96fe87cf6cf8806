import {sortBy} from 'es-toolkit';
import Papa from 'papaparse';
import type {Paise} from '../money';
import {SERVICE_NAMES} from '../orders/order';
import {clockTimeOf, dayOf} from '../time';
import type {Payout} from './ledger';

const COLUMNS = [
  'Date',
  'Time (IST)',
  'Order',
  'Service',
  'Customer paid',
  'Fare (INR)',
  'Commission (INR)',
  'Earnings (INR)',
  'Payout',
];

const rupees = (amount: Paise): string => (amount / 100).toFixed(2);

/** Oldest first. A spreadsheet reads its amounts as numbers, and no cell as a formula. */
export const statementCsv = (payouts: readonly Payout[]): string =>
  Papa.unparse(
    {
      fields: COLUMNS,
      data: sortBy(payouts, ['createdAt']).map(payout => [
        dayOf(payout.createdAt),
        clockTimeOf(payout.createdAt),
        payout.orderId,
        SERVICE_NAMES[payout.service],
        payout.payMethod === 'cash' ? 'Cash' : 'Online',
        rupees(payout.fare),
        rupees(payout.fare - payout.amount),
        rupees(payout.amount),
        payout.countedAs === 'paid' ? 'Paid' : 'Pending',
      ]),
    },
    {escapeFormulae: true},
  );
