import {randomUUID} from 'node:crypto';
import {book, finish, rental, taxi} from './bookings';
import {CENTRE, customer, north, owner, worker} from './people';
import type {World} from './world';

/** Those of the cast who still have an account. */
export const MEMBERS = [
  'rider',
  'driver',
  'lender',
  'stranger',
  'offered',
  'former',
  'suspended',
];

/**
 * One of each kind of person around one taxi trip that is under way, and a
 * document in every collection, all made by the server itself.
 */
export async function gatherCast(world: World) {
  const [rider, stranger, deleted, lender, driver] = await Promise.all([
    customer(world),
    customer(world),
    customer(world),
    owner(world),
    worker(world, {at: north(900)}),
  ]);
  const trip = async (person, method) => {
    const orderId = await book(person, taxi(), method);
    await driver.call('acceptOffer', {orderId});
    await finish(driver, orderId);
    await person.call('rateOrder', {orderId, stars: 5});
    return orderId;
  };
  const doneId = await trip(rider, 'cash');
  const orphanId = await trip(deleted, 'online');
  await deleted.call('deleteAccount');

  // These three are nearer than the driver, so each has the job or its offer first.
  const [suspended, former, offered] = await Promise.all(
    [100, 200, 300].map(metres => worker(world, {at: north(metres)})),
  );
  const orderId = await book(rider, taxi({wantsPin: true}));
  await suspended.call('acceptOffer', {orderId});
  await world.write(suspended.profile, {status: 'suspended'});
  await former.call('acceptOffer', {orderId});
  await former.call('sendMessage', {
    orderId,
    messageId: randomUUID(),
    text: 'Flat tyre, sorry',
  });
  await former.call('releaseJob', {orderId});
  await former.call('goOffline');
  await offered.call('declineOffer', {orderId});
  await driver.call('acceptOffer', {orderId});
  const searchingId = await book(rider, taxi());

  const [messageId, reportId] = [randomUUID(), randomUUID()];
  await driver.ping(orderId);
  await rider.call('sendMessage', {orderId, messageId, text: 'By the gate'});
  await rider.call('reportProblem', {
    orderId,
    reportId,
    text: 'Two drivers backed out',
  });
  await world.write(`savedPlaces/${rider.uid}_home`, {
    userId: rider.uid,
    slot: 'home',
    name: 'Home',
    place: CENTRE,
  });
  await world.write(`availability/${driver.uid}_1_0`, {
    providerId: driver.uid,
    weekday: 1,
    start: '09:00',
    end: '17:00',
  });
  await world.write('config/rates', {taxiBasePaise: 'fifty'});
  await world.operate({action: 'nothing'});
  await world.call('', 'requestCode', {phone: '+919876543210'});

  return {
    people: {
      rider,
      driver,
      lender,
      stranger,
      offered,
      former,
      suspended,
      deleted,
    },
    orderId,
    searchingId,
    doneId,
    orphanId,
    messageId,
    reportId,
    carId: lender.car.carId,
    rentalId: await book(rider, rental(lender.car.carId, '06-01', '06-03')),
    proofKey: await driver.upload('order', orderId),
    reportKey: await rider.upload('report', orderId),
  };
}
