const sum = (items, field = 'amount') =>
  items.reduce((total, item) => total + item[field], 0);

/** A percentage to the nearest paisa, in whole numbers alone. */
const share = (paise, percent) =>
  Number((BigInt(Math.trunc(paise)) * BigInt(percent) + 50n) / 100n);

const byOperator = ({operatorActions}, name, id) =>
  operatorActions.some(
    ({action, target, outcome}) =>
      action === name && target === id && outcome === 'done',
  );

export function* sums({database: {orders, dues}}) {
  for (const {id, parts, total, fareEstimate, dueIds} of orders) {
    const carried = sum(dues.filter(due => dueIds.includes(due.id)));
    yield [
      1,
      id,
      'every part is whole paise',
      parts.every(part => Number.isInteger(part.amount)),
      true,
    ];
    yield [1, id, 'the parts add up to', sum(parts), total];
    yield [
      1,
      id,
      'the fare and carried fees add up to',
      fareEstimate + carried,
      total,
    ];
  }
}

export function* gateway({database, books}) {
  const held = id =>
    books.get(id)?.refunded === false ? books.get(id).amount : 0;
  for (const {
    id,
    status,
    payMethod,
    paymentState,
    total,
    fee,
    fareEstimate,
    assignedAt,
  } of database.orders) {
    const earned =
      status === 'completed' &&
      payMethod === 'online' &&
      !byOperator(database, 'refund', id);
    yield [2, id, 'the gateway holds a fare of', held(id), earned ? total : 0];
    yield [2, id, 'the order is marked paid', paymentState === 'paid', earned];
    yield [
      2,
      id,
      'the gateway holds a fee of',
      held(`${id}:fee`),
      fee?.state === 'paid' ? fee.amount : 0,
    ];
    if (fee) {
      yield [
        2,
        id,
        'the fee is',
        fee.amount,
        status === 'cancelled' && assignedAt ? share(fareEstimate, 10) : 0,
      ];
    }
  }
  for (const {orderId, state} of database.payments) {
    yield [
      2,
      orderId,
      'a payment is left unsettled',
      ['charging', 'refunding'].includes(state),
      false,
    ];
  }
}

export function* dues({database}) {
  const amountOf = id => database.dues.find(due => due.id === id)?.amount ?? 0;
  for (const {
    id,
    fee,
    status,
    payMethod,
    total,
    fareEstimate,
  } of database.orders) {
    const cash = status === 'completed' && payMethod === 'cash';
    yield [
      2,
      id,
      'the fee left as a due is',
      amountOf(`${id}:fee`),
      fee?.state === 'declined' ? fee.amount : 0,
    ];
    yield [
      2,
      id,
      'the cash owed is',
      amountOf(`${id}:cash`),
      cash ? total - share(fareEstimate, 80) : 0,
    ];
  }
  for (const {id, orderId, settled, carriedBy} of database.dues) {
    const carriers = database.orders.filter(
      order =>
        order.dueIds.includes(id) &&
        order.status === 'completed' &&
        order.paymentState !== 'refunded',
    );
    yield [
      2,
      orderId,
      `times that ${id} was collected`,
      carriers.length + Number(byOperator(database, 'settle', id)),
      Number(settled),
    ];
    yield [
      2,
      orderId,
      `${id} is tied to the order`,
      carriedBy,
      carriers[0]?.id ?? null,
    ];
  }
  for (const userId of new Set([
    ...database.dues.map(due => due.userId),
    ...database.balances.map(({id}) => id),
  ])) {
    for (const kind of ['fee', 'cash', 'compensation']) {
      const open = database.dues.filter(
        due => due.userId === userId && due.kind === kind && !due.settled,
      );
      yield [
        2,
        userId,
        `the ${kind} balance is`,
        database.balances.find(({id}) => id === userId)?.[kind] ?? 0,
        sum(open),
      ];
    }
  }
}

export function* payouts({database}) {
  for (const {id, status, providerId, fareEstimate} of database.orders) {
    const made = database.payouts
      .filter(payout => payout.orderId === id)
      .map(payout => `${payout.amount} to ${payout.providerId}`);
    yield [
      3,
      id,
      'the payouts are',
      made.join(),
      status === 'completed'
        ? `${share(fareEstimate, 80)} to ${providerId}`
        : '',
    ];
  }
  for (const {id} of database.users) {
    const own = database.payouts.filter(payout => payout.providerId === id);
    const days = database.earnings
      .filter(week => week.providerId === id)
      .flatMap(week => Object.values(week.days));
    const pending =
      database.balances.find(balance => balance.id === id)?.payouts ?? 0;
    yield [
      3,
      id,
      'earnings and jobs come to',
      `${sum(days)}, ${sum(days, 'jobs')}`,
      `${sum(own)}, ${own.length}`,
    ];
    yield [
      3,
      id,
      'pending payouts come to',
      pending,
      sum(own.filter(payout => payout.status === 'pending')),
    ];
  }
}
