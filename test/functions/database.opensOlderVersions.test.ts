import {sortBy, sumBy} from 'es-toolkit';
import {needsPhoto, needsPin} from '@domain/orders/jobSteps';
import {SERVICES} from '@domain/orders/order';
import {MINUTE, SECOND} from '@domain/time';
import {dump, restore, shapeOf} from '../fixtures/database';
import {NEWEST, saved, VERSIONS} from '../fixtures/saved';
import {playScene} from '../fixtures/scene';
import {book, rental} from '../support/bookings';
import {personOf} from '../support/people';
import {inWorld, type World} from '../support/world';

// Each test makes some hundred calls in turn.
jest.setTimeout(5 * MINUTE);

async function findProvider(world: World, {id: orderId, kind, pickup}) {
  for (const profile of await world.list('providerProfiles')) {
    if (profile.kind === kind && profile.status === 'approved') {
      await world.call(profile.userId, 'goOnline', {...pickup, kind});
    }
  }
  await world.pass(10 * SECOND);
  const {offer} = await world.read(`orders/${orderId}`);
  await world.call(offer.providerId, 'acceptOffer', {orderId});
  return offer.providerId;
}

async function finishTrip(world: World, order) {
  const orderId = order.id;
  const uid = order.providerId ?? (await findProvider(world, order));
  for (const step of ['arrive', 'start', 'complete'] as const) {
    if (needsPin(await world.read(`orders/${orderId}`), step)) {
      const {pin} = await world.read(`orderPins/${orderId}`);
      await world.call(uid, 'checkPin', {orderId, pin});
    }
    const photoKey = needsPhoto(order, step)
      ? await personOf(world, uid).upload('order', orderId)
      : null;
    await world.call(uid, 'advanceJob', {
      orderId,
      step,
      photoKey,
      at: world.now,
    });
  }
}

async function finishRental(world: World, {id: orderId, providerId}) {
  for (const stage of ['handover', 'return']) {
    const photoKeys = [
      await personOf(world, providerId).upload('order', orderId),
    ];
    await world.call(providerId, 'inspectCar', {
      orderId,
      stage,
      photoKeys,
      odometerKm: 500,
      fuelPercent: 100,
    });
  }
}

async function finishAll(world: World, orders) {
  for (const {id: orderId, status, service, total, ...order} of orders) {
    if (status === 'awaiting_payment') {
      await world.call(order.customerId, 'payOrder', {
        orderId,
        method: 'online',
        total,
      });
    } else if (status === 'searching' && service === 'rental') {
      await world.call(order.providerId, 'approveRental', {orderId});
    }
  }
  for (const order of sortBy(orders, [
    ({scheduledAt}) => scheduledAt ?? 0,
    ({providerId}) => !providerId,
  ])) {
    const rented = order.service === 'rental';
    const start = rented ? order.scheduledAt : (order.search?.startsAt ?? 0);
    await world.pass(Math.max(0, start - world.now));
    await (rented ? finishRental : finishTrip)(world, order);
  }
}

describe.each(VERSIONS)('the database that %s saved', version => {
  test(
    'has its active orders carried to their end, each paid for and paid out once',
    inWorld(async world => {
      const {now, gatewayBooks} = saved(version, 'scene');
      await restore(world.db, saved(version, 'database'));
      world.now = now;
      gatewayBooks.forEach(entry => world.gateway.books.set(...entry));
      const held = world.gateway.held();
      const before = await world.list('orders');
      const active = before.filter(({open}) => open);
      expect(new Set(active.map(({service}) => service))).toEqual(
        new Set(SERVICES),
      );

      await finishAll(world, active);

      for (const order of before) {
        expect(await world.read(`orders/${order.id}`)).toMatchObject(
          order.open ? {status: 'completed', total: order.total} : order,
        );
      }
      for (const {id, fareEstimate} of active) {
        expect(await world.read(`payouts/${id}`)).toMatchObject({
          amount: Math.round(fareEstimate * 0.8),
        });
      }
      const unpaid = active.filter(({paymentState}) => paymentState === null);
      expect(world.gateway.held()).toBe(
        held + sumBy(unpaid, ({total}) => total),
      );
    }),
  );

  test(
    'has owners with no licence or vehicle, who are approved, list and rent out as before',
    inWorld(async world => {
      const {now, uid: renterId, carId} = saved(version, 'scene');
      await restore(world.db, saved(version, 'database'));
      world.now = now;
      const listing = () => world.read(`rentalCars/${carId}`);
      const {ownerId} = await listing();
      const profile = `providerProfiles/${ownerId}_owner`;
      const before = await world.read(profile);
      expect(before).toMatchObject({licenceNo: null, vehicle: null});

      await world.write(profile, {status: 'pending'});
      expect(await listing()).toMatchObject({listed: false});
      await world.write(profile, {status: 'approved'});
      await world.call(ownerId, 'saveCar', {
        ...(await listing()),
        ...(await world.read(`carDetails/${carId}`)),
        carId,
        dailyRate: 2200_00,
      });
      expect(await listing()).toMatchObject({listed: true, dailyRate: 2200_00});

      const orderId = await book(
        personOf(world, renterId),
        rental(carId, '07-01', '07-02'),
      );
      await world.call(ownerId, 'approveRental', {orderId});
      expect(await world.read(`orders/${orderId}`)).toMatchObject({
        status: 'assigned',
      });
      expect(await world.read(profile)).toEqual({...before, lastSeen: now});
    }),
  );
});

test(
  'the server stores the shapes that the newest saved database holds',
  inWorld(async world => {
    await playScene(world);
    expect(shapeOf(await dump(world.db))).toEqual(
      shapeOf(saved(NEWEST, 'database')),
    );
  }),
);
