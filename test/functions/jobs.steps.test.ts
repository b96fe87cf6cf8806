import {randomUUID} from 'node:crypto';
import {DAY, HOUR, MINUTE} from '@domain/time';
import {
  assignedTrip,
  book,
  courier,
  finish,
  outstation,
  taxi,
  TAXI_FARE,
} from '../support/bookings';
import {north} from '../support/people';
import {refusalOf} from '../support/refusal';
import {inWorld} from '../support/world';

test(
  'a job sent late, and twice, keeps its real times and is paid once',
  inWorld(async world => {
    const {driver, orderId, order} = await assignedTrip(world);
    const [arrivedAt, startedAt, endedAt] = [3, 5, 20].map(
      minutes => world.now + minutes * MINUTE,
    );
    await world.pass(DAY);
    for (const [step, at] of [
      ['arrive', arrivedAt],
      ['start', startedAt],
      ['complete', endedAt],
    ]) {
      await driver.step(orderId, step, {at});
      await driver.step(orderId, step, {at});
    }
    expect(await order()).toMatchObject({
      status: 'completed',
      arrivedAt,
      startedAt,
      endedAt,
      fareFinal: TAXI_FARE,
    });
    expect(await world.list('payouts')).toMatchObject([
      {amount: 111_60, status: 'pending'},
    ]);
    expect(await world.list('earnings')).toMatchObject([
      {week: '2027-05-17', days: {'2027-05-20': {amount: 111_60, jobs: 1}}},
    ]);
    expect(await world.list('operatorQueue')).toEqual([]);
  }),
);

test(
  'a round trip starts back once, after its pick-up, and keeps the real time',
  inWorld(async world => {
    const start = world.now + 30 * MINUTE;
    const {driver, orderId, order} = await assignedTrip(
      world,
      outstation(start, {roundTrip: true, returnAt: start + 6 * HOUR}),
    );
    await driver.step(orderId, 'arrive');
    await expect(driver.step(orderId, 'turn')).rejects.toThrow(
      'Only a round trip under way can start back.',
    );
    await driver.step(orderId, 'start');
    await world.pass(7 * HOUR);
    const turnedAt = world.now - 10 * MINUTE;
    await driver.step(orderId, 'turn', {at: turnedAt});
    await driver.step(orderId, 'turn');
    expect(await order()).toMatchObject({status: 'in_progress', turnedAt});
    expect(await world.list('payouts')).toEqual([]);
  }),
);

test(
  'each side has the other’s number from assignment to the end, and not after',
  inWorld(async world => {
    const {driver, orderId, order} = await assignedTrip(
      world,
      taxi({notes: 'Gate code 4821'}),
    );
    const contacts = () => world.read(`orderContacts/${orderId}`);
    expect(await contacts()).toMatchObject({
      providerId: driver.uid,
      providerPhone: driver.phone,
    });
    await finish(driver, orderId);
    expect(await contacts()).toMatchObject({
      providerId: null,
      providerPhone: null,
    });
    expect(JSON.stringify(await order())).not.toMatch(
      /\+91|Palm Court|Gate code/,
    );
    expect((await contacts()).notes).toBe('Gate code 4821');
  }),
);

test(
  'a parcel needs its photos, and may go back to its sender',
  inWorld(async world => {
    const {driver, orderId, order} = await assignedTrip(
      world,
      courier({deliveryPref: 'leave_at_door'}),
    );
    await driver.step(orderId, 'arrive');
    expect(await refusalOf(driver.step(orderId, 'start'))).toMatch(/photo/);
    await driver.step(orderId, 'start', {photoKey: randomUUID()});
    expect(await refusalOf(driver.step(orderId, 'complete'))).toMatch(/photo/);
    await driver.step(orderId, 'return');
    expect(await order()).toMatchObject({
      status: 'completed',
      ending: 'returned',
    });
  }),
);

test(
  'after ten silent minutes cancelling is free, and a late pick-up goes to the operator',
  inWorld(async world => {
    const {rider, driver, orderId} = await assignedTrip(world, courier());
    world.now += 5 * MINUTE;
    await driver.ping(orderId);
    world.now += 9 * MINUTE;
    expect(await refusalOf(rider.call('searchAgain', {orderId}))).toMatch(
      /10 minutes/,
    );
    world.now += MINUTE;
    await rider.call('cancelOrder', {orderId, fee: 0});
    expect(world.gateway.held()).toBe(0);

    const photoKey = await driver.upload('order', orderId);
    expect(await refusalOf(driver.step(orderId, 'start', {photoKey}))).toBe(
      'conflict: The customer cancelled this order.',
    );
    expect(await world.list('operatorQueue')).toMatchObject([
      {kind: 'refused_step', photoKey},
    ]);
  }),
);

test(
  'a no-show needs ten minutes by the server’s clock, at the pick-up',
  inWorld(async world => {
    const {driver, orderId, order} = await assignedTrip(world);
    const noShow = () => driver.call('reportNoShow', {orderId});
    world.now += 15 * MINUTE;
    await driver.step(orderId, 'arrive', {at: world.now - 14 * MINUTE});
    expect(await refusalOf(noShow())).toMatch(/wait until 10:25\sam/);
    world.now += 10 * MINUTE;
    await driver.ping(orderId, north(900));
    expect(await refusalOf(noShow())).toMatch(/within 300 m/);
    world.now += MINUTE;
    await driver.ping(orderId);
    await noShow();
    expect(await order()).toMatchObject({
      ending: 'no_show',
      fee: {amount: 13_95, state: 'paid'},
    });
  }),
);

test(
  'a round trip outlasts a night with the phone off, but a silent day reaches the operator',
  inWorld(async world => {
    const start = world.now + 30 * MINUTE;
    const {driver, orderId, order} = await assignedTrip(
      world,
      outstation(start, {roundTrip: true, returnAt: start + 2 * DAY}),
    );
    expect(await order()).toMatchObject({
      km: 122,
      total: 244 * 11_00 + 2 * 300_00,
    });
    await driver.step(orderId, 'arrive');
    await driver.step(orderId, 'start');
    await world.pass(12 * HOUR);
    expect(await world.list('operatorQueue')).toEqual([]);
    await world.pass(12 * HOUR);
    expect(await world.list('operatorQueue')).toMatchObject([
      {kind: 'silent_trip'},
    ]);
    expect(await order()).toMatchObject({status: 'in_progress'});
  }),
);

test(
  'each side rates once, and an average is the mean',
  inWorld(async world => {
    const {rider, driver, orderId} = await assignedTrip(world);
    expect(
      await refusalOf(rider.call('rateOrder', {orderId, stars: 4})),
    ).toMatch(/completed/);
    await finish(driver, orderId);
    await Promise.all(
      [rider, rider, driver].map(person =>
        person.call('rateOrder', {orderId, stars: 4}),
      ),
    );
    expect(
      await refusalOf(rider.call('rateOrder', {orderId, stars: 1})),
    ).toMatch(/already rated/);

    const second = await book(rider, taxi());
    await driver.call('acceptOffer', {orderId: second});
    await finish(driver, second);
    await rider.call('rateOrder', {orderId: second, stars: 5});
    expect(await world.read(driver.profile)).toMatchObject({
      rating: 4.5,
      ratingCount: 2,
    });
    expect(await world.read(`users/${rider.uid}`)).toMatchObject({
      rating: 4,
      ratingCount: 1,
    });
  }),
);

test(
  'a message is stored once, as typed, while the order is active',
  inWorld(async world => {
    const {rider, driver, orderId, order} = await assignedTrip(world);
    const message = {orderId, messageId: randomUUID(), text: '<b>=1+1</b>'};
    await rider.call('sendMessage', message);
    await rider.call('sendMessage', message);
    expect(await world.list('messages')).toMatchObject([
      {text: '<b>=1+1</b>', authorId: rider.uid},
    ]);
    expect((await order()).messages).toEqual({customer: 1, provider: 0});
    await finish(driver, orderId);
    expect(
      await refusalOf(
        driver.call('sendMessage', {...message, messageId: randomUUID()}),
      ),
    ).toMatch(/active/);
  }),
);

describe('a PIN', () => {
  async function atThePickup(world) {
    const trip = await assignedTrip(world, taxi({wantsPin: true}));
    const {driver, orderId} = trip;
    await driver.step(orderId, 'arrive');
    const {pin} = await world.read(`orderPins/${orderId}`);
    return {
      ...trip,
      pin,
      wrong: pin === '0000' ? '0001' : '0000',
      guess: given => driver.call('checkPin', {orderId, pin: given}),
    };
  }

  test(
    'starts the trip',
    inWorld(async world => {
      const {driver, orderId, order, pin, guess} = await atThePickup(world);
      expect(await refusalOf(driver.step(orderId, 'start'))).toMatch(/PIN/);
      await guess(pin);
      await driver.step(orderId, 'start');
      expect(await order()).toMatchObject({
        status: 'in_progress',
        pin: 'verified',
      });
    }),
  );

  test(
    'allows five guesses, even at once, and then only the customer can waive it',
    inWorld(async world => {
      const {rider, driver, orderId, order, pin, wrong, guess} =
        await atThePickup(world);
      const answers = await Promise.all(
        Array.from({length: 8}, () => refusalOf(guess(wrong))),
      );
      expect(answers.filter(answer => answer.includes('left'))).toHaveLength(4);
      expect(await refusalOf(guess(pin))).toMatch(/^too_many/);
      expect(await refusalOf(driver.call('waivePin', {orderId}))).toMatch(
        /^forbidden/,
      );
      await rider.call('waivePin', {orderId});
      await driver.step(orderId, 'start');
      expect(await order()).toMatchObject({
        status: 'in_progress',
        pin: 'waived',
      });
    }),
  );

  test(
    'skipped for want of a network is marked as not checked',
    inWorld(async world => {
      const {driver, orderId, order} = await atThePickup(world);
      await driver.step(orderId, 'start', {pinSkipped: true});
      expect(await order()).toMatchObject({
        status: 'in_progress',
        pin: 'unchecked',
      });
    }),
  );
});
