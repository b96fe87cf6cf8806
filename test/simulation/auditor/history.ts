// Replays the day commit by commit, as some invariants must hold at every moment.
import {createCopy} from '../journal';

const MINUTE = 60_000;
const TAKEN = ['assigned', 'arrived', 'in_progress'];

const NEXT = {
  trip: {
    new: ['awaiting_payment'],
    awaiting_payment: ['searching', 'cancelled'],
    searching: ['assigned', 'cancelled', 'no_provider'],
    assigned: ['arrived', 'searching', 'cancelled'],
    arrived: ['in_progress', 'searching', 'cancelled'],
    in_progress: ['completed', 'cancelled'],
  },
  rental: {
    new: ['awaiting_payment'],
    // A car that went during payment is requested and declined in one commit.
    awaiting_payment: ['searching', 'cancelled', 'no_provider'],
    searching: ['assigned', 'cancelled', 'no_provider'],
    assigned: ['in_progress', 'cancelled'],
    in_progress: ['completed', 'cancelled'],
  },
};

function* step(before, order, at, chargedAt) {
  const {id, status, service, offer} = order;
  const from = before?.status ?? 'new';
  const allowed = NEXT[service === 'rental' ? 'rental' : 'trip'][from] ?? [];
  yield [
    6,
    id,
    `going from ${from} to ${status} is allowed`,
    from === status || allowed.includes(status),
    true,
  ];
  if (status === 'searching') {
    const paid =
      order.payMethod === 'cash'
        ? ['taxi', 'outstation'].includes(service)
        : chargedAt.get(id) <= at;
    yield [5, id, 'a searching order is paid for', paid, true];
    yield [
      5,
      id,
      'an offer was made too early',
      Boolean(offer) && at < (order.scheduledAt ?? 0) - 30 * MINUTE,
      false,
    ];
  }
}

function* holds(copy, live) {
  const trips = live.filter(order => order.service !== 'rental');
  const holders = new Map();
  for (const {id, offer, status, providerId} of trips) {
    const people = [
      offer?.providerId,
      TAKEN.includes(status) && providerId,
    ].filter(Boolean);
    yield [
      4,
      id,
      'it has both an offer and a provider',
      people.length > 1,
      false,
    ];
    for (const person of people) {
      yield [4, id, 'its provider is held by', holders.get(person) ?? id, id];
      holders.set(person, id);
    }
  }
  for (const {id, orderId} of copy.all('offers')) {
    yield [
      4,
      orderId,
      'a live offer of it is with',
      id,
      copy.get('orders', orderId).offer?.providerId,
    ];
  }
  for (const {userId, heldBy} of copy
    .all('providerProfiles')
    .filter(profile => profile.heldBy)) {
    yield [
      7,
      heldBy,
      `${userId} is held by an order that needs them`,
      holders.get(userId) === heldBy,
      true,
    ];
  }
}

function* calendar(copy, live) {
  const rentals = live.filter(
    order => order.service === 'rental' && TAKEN.includes(order.status),
  );
  for (const {id, rentalCarId, rentalStart, rentalEnd} of rentals) {
    const sharing = rentals.filter(
      other =>
        other.rentalCarId === rentalCarId &&
        other.rentalStart <= rentalEnd &&
        rentalStart <= other.rentalEnd,
    );
    const blocked = copy
      .get('rentalCars', rentalCarId)
      .blockedDates.filter(day => rentalStart <= day && day <= rentalEnd);
    yield [
      8,
      id,
      'its dates are taken by',
      [...sharing.map(other => other.id), ...blocked].join(),
      id,
    ];
  }
}

/** A deadline from before a whole run of the loop must be gone after it. */
function* deadlines(copy, drainedAt) {
  for (const name of ['orders', 'payments', 'providerProfiles', 'users']) {
    for (const {id} of copy
      .all(name)
      .filter(
        ({dueAt, dueSince}) =>
          dueAt && dueAt <= drainedAt && dueSince < drainedAt,
      )) {
      yield [7, id, `its deadline in ${name} is overdue`, true, false];
    }
  }
}

export function* history({commits, drains, chargedAt}) {
  const copy = createCopy();
  const live = new Map();
  const unchecked = [...drains];
  for (const {at, writes} of commits) {
    while (unchecked[0] < at) {
      yield* deadlines(copy, unchecked.shift());
    }
    for (const {name, id, fields} of writes) {
      const before = copy.get(name, id);
      copy.apply({
        name,
        id,
        fields: fields && {...fields, ...('dueAt' in fields && {dueSince: at})},
      });
      if (name === 'orders') {
        const order = copy.get(name, id);
        yield* step(before, order, at, chargedAt);
        live[order.status in NEXT.trip ? 'set' : 'delete'](id, order);
      }
    }
    yield* holds(copy, [...live.values()]);
    yield* calendar(copy, [...live.values()]);
  }
}
