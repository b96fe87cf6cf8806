// The auditor shares no logic with the server: it imports nothing from domain/ or functions/.
// Each check yields [invariant, subject, what, found, expected].
import {uniqBy} from 'es-toolkit';
import {history} from './history';
import {dues, gateway, payouts, sums} from './money';

function* looseEnds({database}) {
  for (const {id, status} of database.orders) {
    yield [
      7,
      id,
      'it has ended by the week’s end',
      ['completed', 'cancelled', 'no_provider'].includes(status),
      true,
    ];
  }
  for (const {id, heldBy} of database.providerProfiles) {
    yield [7, id, 'at the week’s end it is held by', heldBy, null];
  }
}

function* ratings({
  database: {orders, ratings: given, users, providerProfiles},
}) {
  const roleOf = ({orderId, toUserId}) => {
    const {customerId, kind} = orders.find(({id}) => id === orderId);
    return toUserId === customerId ? 'customer' : kind;
  };
  for (const {id, userId = id, kind = 'customer', rating} of [
    ...users,
    ...providerProfiles,
  ]) {
    const stars = given
      .filter(one => one.toUserId === userId && roleOf(one) === kind)
      .map(one => one.stars);
    yield [
      9,
      id,
      'the average is',
      rating,
      stars.length > 0 ? stars.reduce((a, b) => a + b) / stars.length : null,
    ];
  }
}

/** Every way in which the day broke a promise. */
export function audit(evidence) {
  const breaches = evidence.errors.map(error => ({
    subject: '',
    text: `A call failed without a refusal: ${error.stack}`,
  }));
  for (const check of [
    sums,
    gateway,
    dues,
    payouts,
    history,
    looseEnds,
    ratings,
  ]) {
    for (const [invariant, subject, what, found, expected] of check(evidence)) {
      if (found !== expected) {
        breaches.push({
          invariant,
          subject,
          text: `Invariant ${invariant}, ${subject}: ${what}: ${found}, but should be ${expected}`,
        });
      }
    }
  }
  return uniqBy(breaches, ({text}) => text);
}
