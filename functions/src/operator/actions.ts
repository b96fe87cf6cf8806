import {Refusal} from '@domain/contract/refusal';
import {parseRupees} from '@domain/input/rupees';
import {tidyText} from '@domain/input/text';
import {feeId} from '@domain/ledger/ledger';
import {TEXT_LIMITS} from '@domain/limits';
import {formatRupees} from '@domain/money';
import type {OperatorAction, OperatorActionName} from '@domain/operator/desk';
import {readWord} from '@domain/operator/slips';
import {canMove} from '@domain/orders/lifecycle';
import type {Order} from '@domain/orders/order';
import type {CollectionName, Collections} from '@domain/records/collections';
import {hastenDeletion} from '../accounts/deletion';
import type {Work} from '../core/work';
import {openDue, reopenCarriedDues, setSettled} from '../money/dues';
import {refund} from '../money/gateway';
import {move} from '../orders/move';
import {relist} from '../rentals/listings';
import {clearTask} from './queue';

const refused = (why: string): Refusal => new Refusal('invalid', why);

async function targetOf<Name extends CollectionName>(
  work: Work,
  name: Name,
  {target}: OperatorAction,
): Promise<Collections[Name]> {
  // The console copies a whole path more readily than an id.
  const id = String(target ?? '')
    .trim()
    .replace(new RegExp(`^/?${name}/`), '');
  const doc = /^[A-Za-z0-9][\w:-]{0,200}$/.test(id)
    ? await work.read(name, id)
    : null;
  if (!doc) {
    throw refused(
      `target must be the id of a document in ${name}, and there is none with this id.`,
    );
  }
  return doc;
}

function textOf({text}: OperatorAction, purpose: string): string {
  const tidied = tidyText(String(text ?? ''));
  if (!tidied || tidied.length > TEXT_LIMITS.report) {
    throw refused(
      `text must hold ${purpose}, in at most ${TEXT_LIMITS.report} characters.`,
    );
  }
  return tidied;
}

async function close(
  work: Work,
  order: Order,
  status: 'cancelled' | 'completed',
): Promise<string> {
  if (!canMove(order, status, 'operator')) {
    throw refused(
      `The order is ${order.status}, so it can't be ${status} now.`,
    );
  }
  await move(work, order, status, 'operator', {ending: 'by_operator'});
  const refunding = order.paymentState === 'refunding';
  return `The order is ${status}.${refunding ? ` Refunding ${formatRupees(order.total)}.` : ''}`;
}

async function refundOrder(
  work: Work,
  action: OperatorAction,
): Promise<string> {
  const order = await targetOf(work, 'orders', action);
  if (order.paymentState === 'paid') {
    if (order.open) {
      return close(work, order, 'cancelled');
    }
    await Promise.all([
      refund(work, order, order.id),
      reopenCarriedDues(work, order),
    ]);
    return `Refunding ${formatRupees(order.total)}. The provider keeps the payout.`;
  }
  if (order.fee?.state === 'paid') {
    await refund(work, order, feeId(order.id));
    return `Refunding the fee of ${formatRupees(order.fee.amount)}.`;
  }
  throw refused(
    'The gateway holds nothing to refund for this order: it was unpaid, paid in cash or refunded already.',
  );
}

function payeeOf(order: Order, {to}: OperatorAction): string {
  const known = {
    customer: order.customerId,
    provider: order.providerId ?? order.formerProviderIds.at(-1),
  };
  const side = readWord(to, ['customer', 'provider']);
  const userId = side
    ? known[side]
    : [order.providerId, ...order.formerProviderIds].find(
        id => id === String(to).trim(),
      );
  if (!userId) {
    throw refused(
      'to must be customer, provider, or the user id of someone who took this job.',
    );
  }
  return userId;
}

async function compensate(work: Work, action: OperatorAction): Promise<string> {
  const order = await targetOf(work, 'orders', action);
  const userId = payeeOf(order, action);
  const amount = parseRupees(String(action.rupees ?? ''));
  if (!amount.ok || amount.value > order.total) {
    throw refused(
      `rupees must be an amount up to the order's total of ${formatRupees(order.total)}.`,
    );
  }
  const id = `${order.id}:compensation:${userId}`;
  const [payee, earlier] = await Promise.all([
    work.read('users', userId),
    work.read('dues', id),
  ]);
  if (!payee || payee.deletion === 'erasing') {
    throw refused('This person has deleted their account.');
  }
  if (earlier) {
    throw refused('This person has been compensated for this order already.');
  }
  openDue(work, {
    id,
    userId,
    orderId: order.id,
    kind: 'compensation',
    amount: amount.value,
  });
  clearTask(work, 'refused_step', `orders/${order.id}`);
  return `Chowk owes them ${formatRupees(amount.value)}. Once it is paid, settle dues/${id}.`;
}

async function settle(work: Work, action: OperatorAction): Promise<string> {
  const due = await targetOf(work, 'dues', action);
  if (due.settled) {
    throw refused('This due is settled already.');
  }
  if (due.carriedBy) {
    throw refused(`The open order ${due.carriedBy} is collecting this due.`);
  }
  setSettled(work, due, true);
  await hastenDeletion(work, due.userId);
  return `Settled ${formatRupees(due.amount)}.`;
}

async function setTakenDown(
  work: Work,
  action: OperatorAction,
  takenDown: string | null,
): Promise<string> {
  const car = await targetOf(work, 'rentalCars', action);
  if ((car.takenDown === null) === (takenDown === null)) {
    throw refused(
      takenDown
        ? 'This car is taken down already.'
        : 'This car is not taken down.',
    );
  }
  await relist(work, car, {takenDown});
  return takenDown
    ? 'The car is taken down. Its approved rentals stand until you cancel them.'
    : 'The car is restored.';
}

async function reply(work: Work, action: OperatorAction): Promise<string> {
  const report = await targetOf(work, 'reports', action);
  const text = textOf(action, 'your reply');
  if (report.reply === text) {
    throw refused('This reply has been sent already.');
  }
  work.change('reports', report, {reply: text, repliedAt: work.now});
  clearTask(work, 'report', `reports/${report.id}`);
  return 'The reply now shows on the order.';
}

/** Each says what it did, or throws a Refusal that says why not. */
export const ACTIONS: Record<
  OperatorActionName,
  (work: Work, action: OperatorAction) => Promise<string>
> = {
  refund: refundOrder,
  cancel: async (work, action) =>
    close(work, await targetOf(work, 'orders', action), 'cancelled'),
  complete: async (work, action) =>
    close(work, await targetOf(work, 'orders', action), 'completed'),
  compensate,
  settle,
  'take down': (work, action) =>
    setTakenDown(
      work,
      action,
      textOf(action, 'the reason that the owner will see'),
    ),
  restore: (work, action) => setTakenDown(work, action, null),
  reply,
};
