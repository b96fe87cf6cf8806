// What Cloud Functions and the network do to the server on a bad day.
import {Refusal} from '@domain/contract/refusal';
import {toStored} from '@domain/records/stored';
import {DAY, MINUTE, SECOND} from '@domain/time';
import {answer} from '../../functions/src/answer';
import {drainDeadlines} from '../../functions/src/deadlines';
import {TRIGGERS} from '../../functions/src/triggers';

const DIED = Symbol('died');
const TIMED = ['orders', 'payments', 'providerProfiles', 'users'];

/** Runs a function that may die just before or just after any commit or call to the gateway. */
function mortal({world: {server}, strikes, dice, note}, run) {
  if (!strikes(null, 0.12)) {
    return run(server);
  }
  let fuse = dice.whole(0, 5);
  return new Promise((resolve, reject) => {
    const tick = async () => {
      if (fuse-- === 0) {
        note('Faults', 'function dies');
        resolve(DIED);
      }
      // The dead run no catch or finally.
      return fuse < 0 && new Promise(() => {});
    };
    const inFlight = [];
    const fused =
      effect =>
      async (...args) => {
        await tick();
        const result = effect(...args);
        inFlight.push(result);
        return result.finally(tick);
      };
    const batch = () => {
      const real = server.db.batch();
      return {...real, commit: fused(real.commit)};
    };
    const payments = {
      charge: fused(server.payments.charge),
      refund: fused(server.payments.refund),
    };
    const report = resolve;
    // What it had already sent still lands before anyone hears of its death.
    resolve = outcome =>
      void Promise.allSettled(inFlight).then(() => report(outcome));
    run({...server, db: {...server.db, batch}, payments}).then(resolve, reject);
  });
}

async function persist(day, attempt) {
  for (;;) {
    const outcome = await attempt();
    if (outcome !== DIED) {
      return outcome;
    }
    await day.sleep(day.dice.between(1, 60) * SECOND);
  }
}

/** A call as a phone makes it: retried until answered, sometimes doubled or echoed late. Gives the reply or the Refusal. */
export function tap(day, {uid}, name, input = {}) {
  const once = () =>
    mortal(day, server =>
      answer(server, name, {uid, address: uid}, input),
    ).then(
      outcome => (outcome === DIED ? DIED : (outcome.reply ?? {})),
      error => (error instanceof Refusal ? error : Promise.reject(error)),
    );
  if (day.strikes('call arrives again, out of order', 0.03)) {
    day.begin(() => day.sleep(day.dice.between(5, 600) * SECOND).then(once));
  }
  const twice = async () => (await Promise.all([once(), once()]))[0];
  return persist(day, day.strikes('call arrives twice', 0.06) ? twice : once);
}

/** A write in the console. Its trigger comes at least once, and in its own time. */
export async function edit(day, name, id, fields) {
  const batch = day.world.server.db.batch();
  batch.set(day.world.db.doc(`${name}/${id}`), toStored(fields), {merge: true});
  await batch.commit();
  const deliver = async () => {
    await day.sleep(
      day.strikes('trigger arrives late', 0.3)
        ? day.dice.between(0, 5) * MINUTE
        : 0,
    );
    await persist(day, () => mortal(day, server => TRIGGERS[name](server, id)));
  };
  day.begin(deliver);
  if (day.strikes('trigger arrives twice', 0.3)) {
    day.begin(deliver);
  }
}

export const nextDeadline = ({copy}) =>
  TIMED.flatMap(copy.all).reduce(
    (first, {dueAt}) => Math.min(first, dueAt ?? Infinity),
    Infinity,
  );

export async function deadlineLoop(day) {
  const isDue = () => day.nextDeadline <= day.world.now;
  while (!day.over) {
    if (!(await day.until(() => day.over || isDue(), DAY)) || day.over) {
      continue;
    }
    if (day.strikes('no deadline loop for minutes', 0.005)) {
      await day.sleep(day.dice.between(2, 6) * MINUTE);
    }
    const loops = day.strikes('two deadline loops overlap', 0.1) ? [1, 2] : [1];
    const outcomes = await Promise.all(
      loops.map(() => mortal(day, drainDeadlines)),
    );
    if (!outcomes.includes(DIED)) {
      day.drains.push(day.world.now);
    }
    await day.sleep(1);
  }
}
