import {Refusal} from '@domain/contract/refusal';
import {MINUTE, SECOND} from '@domain/time';
import {tap} from '../platform';

async function job(day, dice, person, orderId) {
  const order = () => day.copy.get('orders', orderId);
  const act = (name, more = {}) => tap(day, person, name, {orderId, ...more});
  // With no network, steps wait in the outbox and are sent long after.
  const offline = dice.chance(0.08);
  const outbox = [];
  const step = async name => {
    await day.sleep(dice.between(0.5, 3) * MINUTE);
    const taken = {
      step: name,
      at: day.world.now,
      photoKey: `photo-${orderId}`,
      pinSkipped: offline,
    };
    return offline
      ? outbox.push(taken)
      : !((await act('advanceJob', taken)) instanceof Refusal);
  };

  if (dice.chance(0.06)) {
    return day.sleep(dice.between(0, 2) * MINUTE).then(() => act('releaseJob'));
  }
  if (!(await step('arrive'))) {
    return;
  }
  if (dice.chance(0.04)) {
    await day.sleep(
      Math.max(0, (order().scheduledAt ?? 0) - day.world.now) + 11 * MINUTE,
    );
    await person.ping(orderId, order().pickup);
    return act('reportNoShow');
  }
  if (order().pin && !offline) {
    await act('checkPin', {pin: day.copy.get('orderPins', orderId)?.pin});
  }
  if ((await step('start')) && !dice.chance(0.02)) {
    await step(
      order().service === 'courier' && dice.chance(0.1) ? 'return' : 'complete',
    );
  }
  await day.sleep(offline ? dice.between(0, 15) * MINUTE : 0);
  for (const taken of outbox) {
    await act('advanceJob', taken);
  }
  return dice.chance(0.3) && act('rateOrder', {stars: dice.whole(1, 5)});
}

async function answerOffer(day, dice, person, {orderId}) {
  // Some answer just as the offer ends, or after.
  await day.sleep(dice.any([0, 0, 10, 10, 10, 10, 20, 20, 30]) * SECOND);
  if (dice.chance(0.12)) {
    await tap(
      day,
      person,
      dice.any(['declineOffer', 'declineOffer', 'goOffline']),
      {orderId},
    );
  } else if (
    !((await tap(day, person, 'acceptOffer', {orderId})) instanceof Refusal)
  ) {
    await job(day, dice, person, orderId);
  }
}

/** A driver's or delivery person's day. Some are both, and switch. */
export async function shift(day, person, kinds, name) {
  const dice = day.dice.of(name);
  let kind = kinds[0];
  while (day.world.now < day.shiftsEndAt) {
    kind = dice.chance(0.2) ? dice.any(kinds) : kind;
    const online = day.copy.get(
      'providerProfiles',
      `${person.uid}_${kind}`,
    )?.online;
    await tap(day, person, online ? 'reportPosition' : 'goOnline', {
      ...day.somewhere(dice),
      kind,
    });
    if (dice.chance(0.02)) {
      day.note('Faults', 'provider vanishes');
      await day.sleep(dice.between(3, 15) * MINUTE);
    }
    const offer = await day.until(
      () => day.copy.get('offers', person.uid),
      110 * SECOND,
    );
    if (offer) {
      await answerOffer(day, dice, person, offer);
    }
  }
  if (dice.chance(0.1)) {
    await tap(day, person, 'deleteAccount');
  }
}
