import {HOUR, MINUTE, SECOND} from '@domain/time';
import {
  assignedTrip,
  book,
  courier,
  taxi,
  TAXI_FARE,
} from '../support/bookings';
import {apply, CENTRE, customer, enrol, north, worker} from '../support/people';
import {refusalOf} from '../support/refusal';
import {inWorld} from '../support/world';

const offeredTo = async world =>
  (await world.list('offers')).map(offer => offer.id);

test(
  'the nearest of the right kind and class is asked, then the next, and nobody twice',
  inWorld(async world => {
    const [rider, near, next, last] = await Promise.all([
      customer(world),
      ...[300, 900, 4900, 5100].map(metres =>
        worker(world, {at: north(metres)}),
      ),
      worker(world, {at: north(10), vehicleClass: 'suv'}),
      worker(world, {at: north(10), kind: 'delivery'}),
    ]);
    const orderId = await book(rider, taxi());
    expect(await offeredTo(world)).toEqual([near.uid]);

    await near.call('declineOffer', {orderId});
    expect(await offeredTo(world)).toEqual([next.uid]);

    world.now += 30 * SECOND;
    expect(await refusalOf(next.call('acceptOffer', {orderId}))).toMatch(
      /offer has ended/,
    );
    await world.pass(0);
    expect(await offeredTo(world)).toEqual([last.uid]);

    await last.call('goOffline');
    await world.pass(3 * SECOND);
    expect(await offeredTo(world)).toEqual([]);
  }),
);

test(
  'an offer names no person, flat or number',
  inWorld(async world => {
    const [sender, rider] = await Promise.all([
      customer(world),
      worker(world, {kind: 'delivery'}),
    ]);
    await book(sender, courier({notes: 'Ring 4B'}));
    const offer = await rider.offer();
    // The rider is 200 m away in a straight line.
    expect(offer).toMatchObject({km: 5, earnings: 88_00, metresToPickup: 300});
    expect(JSON.stringify(offer)).not.toMatch(
      /Asha|Kiran|Palm Court|Ring 4B|\+91/,
    );
  }),
);

test(
  'two customers book at once near one driver: one offer, and the other keeps searching',
  inWorld(async world => {
    const [one, two] = await Promise.all([
      customer(world),
      customer(world),
      worker(world),
    ]);
    await Promise.all([book(one, taxi()), book(two, taxi())]);
    const orders = await world.list('orders');
    expect(orders.map(order => order.status)).toEqual([
      'searching',
      'searching',
    ]);
    expect(orders.filter(order => order.offer).map(order => order.id)).toEqual(
      (await world.list('offers')).map(offer => offer.orderId),
    );
    expect(await offeredTo(world)).toHaveLength(1);
  }),
);

test(
  'a driver whose phone died gets no offer after two minutes, until it is back',
  inWorld(async world => {
    const [rider, driver] = await Promise.all([customer(world), worker(world)]);
    world.now += 2 * MINUTE;
    await book(rider, taxi());
    await world.pass(3 * SECOND);
    expect(await offeredTo(world)).toEqual([]);
    expect(await world.read(driver.profile)).toMatchObject({
      online: true,
      cell: null,
    });

    await driver.report();
    await world.pass(3 * SECOND);
    expect(await offeredTo(world)).toEqual([driver.uid]);
  }),
);

test(
  'a driver who comes online a minute into the search gets the offer within 5 s',
  inWorld(async world => {
    await book(await customer(world), taxi());
    await world.pass(MINUTE);
    const driver = await worker(world);
    await world.pass(4 * SECOND);
    expect(await offeredTo(world)).toEqual([driver.uid]);
  }),
);

test(
  'after three minutes with no taker the order ends and is refunded',
  inWorld(async world => {
    const driver = await worker(world);
    const orderId = await book(driver, taxi());
    await world.pass(3 * MINUTE - 1);
    expect(await world.read(`orders/${orderId}`)).toMatchObject({
      status: 'searching',
      askedIds: [],
    });
    expect(world.gateway.held()).toBe(TAXI_FARE);

    await world.pass(1);
    expect(await world.read(`orders/${orderId}`)).toMatchObject({
      status: 'no_provider',
      paymentState: 'refunded',
    });
    expect(world.gateway.held()).toBe(0);
  }),
);

test(
  'when the assigned driver backs out the next is asked, and cancelling is free again',
  inWorld(async world => {
    const {rider, driver, orderId, order} = await assignedTrip(world);
    const next = await worker(world, {at: north(900)});
    await driver.call('releaseJob', {orderId});
    await driver.call('releaseJob', {orderId});
    expect(await order()).toMatchObject({
      status: 'searching',
      provider: null,
      formerProviderIds: [driver.uid],
    });
    expect(await world.read(`orderContacts/${orderId}`)).toMatchObject({
      providerId: null,
      providerPhone: null,
    });
    expect(await offeredTo(world)).toEqual([next.uid]);

    await rider.call('cancelOrder', {orderId, fee: 0});
    expect(world.gateway.held()).toBe(0);
    expect(await offeredTo(world)).toEqual([]);
    expect(
      (await world.list('providerProfiles')).map(profile => profile.heldBy),
    ).toEqual([null, null]);
  }),
);

test(
  'a person has one job across their roles',
  inWorld(async world => {
    const {driver} = await assignedTrip(world);
    await enrol(world, driver, 'delivery');
    expect(
      await refusalOf(driver.call('goOnline', {...CENTRE, kind: 'delivery'})),
    ).toMatch(/other role/);
  }),
);

test(
  'neither a pending provider nor a mocked position goes online',
  inWorld(async world => {
    const [pending, driver] = await Promise.all([
      customer(world),
      worker(world),
    ]);
    await apply(pending, 'driver');
    expect(
      await refusalOf(pending.call('goOnline', {...CENTRE, kind: 'driver'})),
    ).toMatch(/Awaiting approval/);
    expect(
      await refusalOf(
        driver.call('goOnline', {...CENTRE, kind: 'driver', mocked: true}),
      ),
    ).toMatch(/mock/);
  }),
);

test(
  'offers stop outside the weekly hours and start with them',
  inWorld(async world => {
    const [rider, driver] = await Promise.all([customer(world), worker(world)]);
    // It is ten on a Thursday morning.
    await world.write(`availability/${driver.uid}_4_0`, {
      providerId: driver.uid,
      weekday: 4,
      start: '10:01',
      end: '02:00',
    });
    await book(rider, taxi());
    await world.pass(59 * SECOND);
    expect(await offeredTo(world)).toEqual([]);
    await world.pass(SECOND);
    await world.pass(3 * SECOND);
    expect(await offeredTo(world)).toEqual([driver.uid]);
  }),
);

test(
  'a scheduled order is matched from 30 minutes before its time',
  inWorld(async world => {
    const [sender, rider] = await Promise.all([
      customer(world),
      worker(world, {kind: 'delivery'}),
    ]);
    await book(sender, courier({scheduledAt: world.now + 2 * HOUR}));
    await world.pass(90 * MINUTE - SECOND);
    await rider.report();
    await world.pass(0);
    expect(await offeredTo(world)).toEqual([]);
    await world.pass(SECOND);
    expect(await offeredTo(world)).toEqual([rider.uid]);
  }),
);
