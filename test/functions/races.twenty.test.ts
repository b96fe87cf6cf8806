import {randomUUID} from 'node:crypto';
import {delay, sumBy} from 'es-toolkit';
import {Refusal} from '@domain/contract/refusal';
import {SECOND} from '@domain/time';
import {drainDeadlines} from '../../functions/src/deadlines';
import {
  assignedTrip,
  book,
  place,
  rental,
  taxi,
  TAXI_FARE,
} from '../support/bookings';
import {customer, owner, worker} from '../support/people';
import {refusalOf} from '../support/refusal';
import {inWorld} from '../support/world';

const ROUNDS = Number(process.env.RACE_ROUNDS ?? 3);

/**
 * Twenty calls at once, shared between the rivals. Each round gives another
 * rival a few milliseconds' start, so that both outcomes come up.
 */
async function race(round: number, ...rivals) {
  const calls = Array.from({length: 20}, async (_, n) => {
    const rival = n % rivals.length;
    await delay(rival === round % rivals.length ? 0 : (round * 7) % 30);
    return rivals[rival]().catch(error =>
      error instanceof Refusal ? error : Promise.reject(error),
    );
  });
  return Promise.all(calls);
}

const repeated = (title: string, body) =>
  test(
    title,
    async () => {
      for (let round = 0; round < ROUNDS; round++) {
        await inWorld(world => body(world, round))();
      }
    },
    ROUNDS * 30 * SECOND,
  );

async function offered(world) {
  const [rider, driver] = await Promise.all([customer(world), worker(world)]);
  const orderId = await book(rider, taxi());
  const state = async () => ({
    order: await world.read(`orders/${orderId}`),
    heldBy: (await world.read(driver.profile)).heldBy,
    offer: await driver.offer(),
  });
  return {
    rider,
    orderId,
    state,
    accept: () => driver.call('acceptOffer', {orderId}),
  };
}

repeated(
  'accept against cancel: a fee only if the accept won, and the driver is free',
  async (world, round) => {
    const {rider, orderId, state, accept} = await offered(world);
    await race(round, accept, () =>
      rider.call('cancelOrder', {orderId, fee: 13_95}),
    );
    const after = await state();
    expect(after).toMatchObject({
      order: {status: 'cancelled'},
      heldBy: null,
      offer: null,
    });
    expect(world.gateway.held()).toBe(after.order.assignedAt ? 13_95 : 0);
  },
);

repeated(
  'accept against time-out: the driver has the job or is free',
  async (world, round) => {
    const {orderId, state, accept} = await offered(world);
    const later = {...world.server, clock: () => world.now + 30 * SECOND};
    await race(round, accept, () => drainDeadlines(later));
    const {order, heldBy, offer} = await state();
    expect([
      ['assigned', orderId, null],
      ['searching', null, null],
    ]).toContainEqual([order.status, heldBy, offer]);
  },
);

repeated(
  'pay against pay: one method wins, and the gateway is asked once at most',
  async (world, round) => {
    const {orderId, pay} = await place(await customer(world), taxi());
    const charge = jest.spyOn(world.gateway, 'charge');
    await race(
      round,
      () => pay('online'),
      () => pay('cash'),
    );
    const {status, payMethod} = await world.read(`orders/${orderId}`);
    expect([status, charge.mock.calls.length, world.gateway.held()]).toEqual(
      payMethod === 'online'
        ? ['searching', 1, TAXI_FARE]
        : ['searching', 0, 0],
    );
  },
);

repeated(
  'complete against complete: one payout, counted once',
  async (world, round) => {
    const {driver, orderId} = await assignedTrip(world);
    await driver.step(orderId, 'arrive');
    await driver.step(orderId, 'start');
    await race(
      round,
      () => driver.step(orderId, 'complete'),
      () => world.operate({action: 'complete', target: orderId}),
    );
    expect(await world.list('payouts')).toMatchObject([{amount: 111_60}]);
    expect(await world.list('balances')).toMatchObject([{payouts: 111_60}]);
    expect(await world.list('earnings')).toMatchObject([
      {days: {'2027-05-20': {jobs: 1}}},
    ]);
  },
);

repeated(
  'approve against block-a-date: the date is rented or blocked, never both',
  async (world, round) => {
    const [renter, lender] = await Promise.all([customer(world), owner(world)]);
    const orderId = await book(
      renter,
      rental(lender.car.carId, '06-01', '06-03'),
    );
    await race(
      round,
      () => lender.call('approveRental', {orderId}),
      () =>
        lender.call('saveCar', {...lender.car, blockedDates: ['2027-06-02']}),
    );
    const {rentedDates, blockedDates} = await lender.listing();
    const {status} = await world.read(`orders/${orderId}`);
    expect([
      ['assigned', 3, 0, 4000_00],
      ['no_provider', 0, 1, 0],
    ]).toContainEqual([
      status,
      rentedDates.length,
      blockedDates.length,
      world.gateway.held(),
    ]);
  },
);

repeated(
  'delete-account against book: no order outlives its customer',
  async (world, round) => {
    const rider = await customer(world);
    await race(
      round,
      () => rider.call('deleteAccount'),
      () =>
        rider.call('placeOrder', {
          orderId: randomUUID(),
          booking: taxi(),
          total: TAXI_FARE,
        }),
    );
    const counts = await Promise.all(
      ['users', 'orders', 'orderContacts'].map(
        async name => (await world.list(name)).length > 0,
      ),
    );
    expect([
      [true, true, true],
      [false, false, false],
    ]).toContainEqual(counts);
  },
);

repeated(
  'guesses of one sign-in code: never more than five count',
  async (world, round) => {
    const phone = '+919876543210';
    await world.call('', 'requestCode', {phone});
    const right = world.codeSentTo(phone);
    const guess = code => world.call('', 'verifyCode', {phone, code});
    await race(round, () => guess(right === '000000' ? '000001' : '000000'));
    const counted = (await world.list('paces')).filter(({id}) =>
      id.endsWith('wrongCodes'),
    );
    expect(sumBy(counted, ({times}) => times.length)).toBe(5);
    expect(await refusalOf(guess(right))).toMatch(/Too many/);
  },
);
