import {randomUUID} from 'node:crypto';
import {STARTING_RATES} from '@domain/fares/rates';
import {DAY, MINUTE, SECOND} from '@domain/time';
import {
  assignedTrip,
  book,
  courier,
  finish,
  outstation,
  place,
  taxi,
  TAXI_FARE,
} from '../support/bookings';
import {CENTRE, customer, north, worker} from '../support/people';
import {refusalOf} from '../support/refusal';
import {inWorld} from '../support/world';

const FEE = 13_95;

test(
  'a declined payment is seen by no provider, and can be retried',
  inWorld(async world => {
    const [rider, driver] = await Promise.all([customer(world), worker(world)]);
    const {pay} = await place(rider, taxi());
    world.gateway.charges = 'decline';
    expect(await pay()).toEqual({outcome: 'declined'});
    expect(await driver.offer()).toBeNull();

    world.gateway.charges = 'work';
    expect([await pay(), await pay()]).toEqual([
      {outcome: 'confirmed'},
      {outcome: 'confirmed'},
    ]);
    expect(await driver.offer()).not.toBeNull();
    expect(world.gateway.held()).toBe(TAXI_FARE);
  }),
);

test(
  'an unknown outcome bars cash, and the server settles it by itself',
  inWorld(async world => {
    const {orderId, pay} = await place(await customer(world), taxi());
    world.gateway.charges = 'lose reply';
    expect(await pay()).toEqual({outcome: 'unknown'});
    expect(await refusalOf(pay('cash'))).toMatch(/may still go through/);

    world.gateway.charges = 'work';
    await world.pass(10 * SECOND);
    expect(await world.read(`orders/${orderId}`)).toMatchObject({
      status: 'searching',
      paymentState: 'paid',
    });
    expect(world.gateway.held()).toBe(TAXI_FARE);
  }),
);

test(
  'a charge that succeeds after its order was cancelled is refunded',
  inWorld(async world => {
    const rider = await customer(world);
    const {orderId, pay} = await place(rider, taxi());
    world.gateway.meanwhile = () =>
      rider.call('cancelOrder', {orderId, fee: 0});
    expect(await refusalOf(pay())).toMatch(/was cancelled/);
    expect(world.gateway.books.get(orderId)).toEqual({
      amount: TAXI_FARE,
      refunded: true,
    });
  }),
);

test(
  'a failing refund is retried until it succeeds, and the operator hears of it meanwhile',
  inWorld(async world => {
    const rider = await customer(world);
    const orderId = await book(rider, taxi());
    world.gateway.refunds = 'down';
    await rider.call('cancelOrder', {orderId, fee: 0});
    for (let n = 0; n < 5; n++) {
      await world.pass(10 * MINUTE);
    }
    expect(await world.read(`orders/${orderId}`)).toMatchObject({
      paymentState: 'refunding',
    });
    expect(await world.list('operatorQueue')).toMatchObject([
      {kind: 'stuck_payment'},
    ]);

    world.gateway.refunds = 'work';
    await world.pass(10 * MINUTE);
    expect(world.gateway.held()).toBe(0);
    expect(await world.list('operatorQueue')).toEqual([]);
  }),
);

test(
  'cancelling five times, while the operator refunds, takes one fee at most',
  inWorld(async world => {
    const {rider, orderId, order} = await assignedTrip(world);
    const cancel = () => rider.call('cancelOrder', {orderId, fee: FEE});
    await Promise.all([cancel(), cancel(), cancel(), cancel(), cancel()]);
    expect(await order()).toMatchObject({
      paymentState: 'refunded',
      fee: {amount: FEE, state: 'paid'},
    });
    expect(world.gateway.held()).toBe(FEE);

    await Promise.all([
      cancel(),
      world.operate({action: 'refund', target: orderId}),
      cancel(),
    ]);
    expect([...world.gateway.books.values()]).toEqual([
      {amount: TAXI_FARE, refunded: true},
      {amount: FEE, refunded: true},
    ]);
  }),
);

test(
  'a fee that the customer was not shown is never taken, nor one after pick-up',
  inWorld(async world => {
    const {rider, driver, orderId} = await assignedTrip(world);
    expect(await refusalOf(rider.call('cancelOrder', {orderId, fee: 0}))).toBe(
      'price_changed: Cancelling now costs a fee of ₹13.95.',
    );
    await driver.step(orderId, 'arrive');
    await driver.step(orderId, 'start');
    expect(
      await refusalOf(rider.call('cancelOrder', {orderId, fee: FEE})),
    ).toMatch(/after the pick-up/);
  }),
);

test(
  'a cash order’s fee is carried by one later order, outside its payout',
  inWorld(async world => {
    const {rider, driver, orderId} = await assignedTrip(world, taxi(), 'cash');
    await rider.call('cancelOrder', {orderId, fee: FEE});

    const first = await place(rider, taxi());
    expect([first.total, (await place(rider, taxi())).total]).toEqual([
      TAXI_FARE + FEE,
      TAXI_FARE,
    ]);
    await rider.call('cancelOrder', {orderId: first.orderId, fee: 0});

    const carrier = await book(rider, taxi(), 'cash');
    await driver.call('acceptOffer', {orderId: carrier});
    await finish(driver, carrier);
    expect(await world.list('payouts')).toMatchObject([
      {amount: 111_60, status: 'paid'},
    ]);
    expect(await world.read(`balances/${driver.uid}`)).toMatchObject({
      cash: 27_90 + FEE,
    });
    expect(await world.read(`balances/${rider.uid}`)).toMatchObject({fee: 0});
  }),
);

test(
  'a fee that the gateway declines becomes a due',
  inWorld(async world => {
    const {rider, orderId} = await assignedTrip(world);
    world.gateway.charges = 'decline';
    await rider.call('cancelOrder', {orderId, fee: FEE});
    expect(await world.list('dues')).toMatchObject([
      {kind: 'fee', amount: FEE, settled: false},
    ]);
  }),
);

test(
  'an order can be edited under its id until it is paid, and lapses unpaid',
  inWorld(async world => {
    const rider = await customer(world);
    const {orderId} = await place(rider, taxi());
    await (await place(rider, taxi({vehicleClass: 'suv'}), orderId)).pay();
    expect(await world.list('orders')).toMatchObject([
      {vehicleClass: 'suv', total: 237_15},
    ]);
    expect(await refusalOf(place(rider, taxi(), orderId))).toMatch(
      /^order_placed/,
    );

    const unpaid = await place(rider, taxi());
    await world.pass(30 * MINUTE);
    expect(await world.read(`orders/${unpaid.orderId}`)).toMatchObject({
      status: 'cancelled',
      ending: 'unpaid',
    });
  }),
);

test(
  'new rates are shown before they are charged, and leave a confirmed price alone',
  inWorld(async world => {
    const rider = await customer(world);
    const confirmed = await place(rider, taxi());
    await world.write('config/rates', {...STARTING_RATES, taxiBasePaise: 6000});
    const stale = rider.call('placeOrder', {
      orderId: randomUUID(),
      booking: taxi(),
      total: TAXI_FARE,
    });
    expect(await refusalOf(stale)).toMatch(
      /^price_changed: The price is now ₹149.50/,
    );
    await confirmed.pay();
    expect(world.gateway.held()).toBe(TAXI_FARE);
  }),
);

test(
  'payment is refused for a lapsed slot, for cash on a parcel, and with no gateway',
  inWorld(async world => {
    const sender = await customer(world);
    const {pay} = await place(
      sender,
      courier({scheduledAt: world.now + 31 * MINUTE}),
    );
    expect(await refusalOf(pay('cash'))).toMatch(/taxi and outstation/);
    world.server.payments = undefined;
    expect(await refusalOf(pay())).toMatch(/^not_set_up/);
    world.now += 2 * MINUTE;
    expect(await refusalOf(pay())).toMatch(/^slot_lapsed/);
  }),
);

test(
  'a bad booking is refused by name, and makes no order',
  inWorld(async world => {
    const rider = await customer(world);
    const soon = world.now + DAY;
    const cases = [
      [taxi({dropoff: north(99)}), /more than 100 m/],
      [taxi({dropoff: north(80_000)}), /^too_far: This trip is 104 km/],
      [taxi({pickup: {...CENTRE, lat: 112.9}}), /not a place on the map/],
      [taxi({pickup: {...CENTRE, lat: 0, lng: 0}}), /not a place on the map/],
      [courier({notes: 'x'.repeat(10_000)}), /300 characters/],
      [
        courier({recipient: {name: 'Kiran', phone: '98765'}}),
        /^invalid.*digits/,
      ],
      [outstation(world.now + 29 * MINUTE), /at least 30 minutes/],
      [outstation(world.now + 31 * DAY), /30 days ahead/],
      [outstation(soon, {passengers: 0}), /at least 1 passenger/],
      [outstation(soon, {passengers: 5}), /seats 4/],
      [outstation(soon, {vehicleClass: 'bike'}), /a mini, a sedan or an SUV/],
      [
        outstation(soon, {roundTrip: true, returnAt: soon - 1}),
        /after the start/,
      ],
      [outstation(soon, {dropoff: north(2_900_000)}), /up to 3,500 km/],
    ];
    for (const [booking, why] of cases) {
      expect(
        await refusalOf(
          rider.call('placeOrder', {orderId: randomUUID(), booking, total: 1}),
        ),
      ).toMatch(why);
    }
    expect(await world.list('orders')).toEqual([]);
  }),
);
