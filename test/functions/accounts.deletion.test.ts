import {randomUUID} from 'node:crypto';
import {
  assignedTrip,
  book,
  courier,
  finish,
  rental,
  taxi,
} from '../support/bookings';
import {
  carForm,
  CENTRE,
  customer,
  enrol,
  north,
  worker,
} from '../support/people';
import {refusalOf} from '../support/refusal';
import {inWorld} from '../support/world';

async function everything(world) {
  const collections = await world.db.listCollections();
  const documents = await Promise.all(
    collections.map(({id}) => world.list(id)),
  );
  return JSON.stringify([documents, await world.server.auth.listUsers()]);
}

test(
  'deleting leaves none of a person’s name, number, addresses or photos anywhere',
  inWorld(async world => {
    const [leaver, other] = await Promise.all([
      worker(world, {name: 'Zubin Contractor'}),
      worker(world, {at: north(400)}),
    ]);
    const home = {
      ...north(-777, 'Quince Lane'),
      address: 'Flat 9, Quince Towers',
    };
    await world.write(`savedPlaces/${leaver.uid}_home`, {
      userId: leaver.uid,
      slot: 'home',
      name: 'Home',
      place: home,
    });
    await enrol(world, leaver, 'owner');
    const car = await carForm(leaver, {place: home});
    await leaver.call('saveCar', car);
    const rentalId = await book(other, rental(car.carId, '06-01', '06-03'));
    await leaver.call('approveRental', {orderId: rentalId});
    await leaver.call('declineRental', {orderId: rentalId});

    const ride = await book(
      leaver,
      taxi({pickup: home, notes: 'Ask for Zubin', wantsPin: true}),
    );
    await other.call('acceptOffer', {orderId: ride});
    await other.ping(ride, home);
    await leaver.call('sendMessage', {
      orderId: ride,
      messageId: randomUUID(),
      text: 'Zubin here, at Quince Towers',
    });
    await leaver.call('waivePin', {orderId: ride});
    await finish(other, ride);
    await leaver.call('rateOrder', {
      orderId: ride,
      stars: 5,
      comment: 'Thanks, Zubin',
    });
    await leaver.call('reportProblem', {
      orderId: ride,
      reportId: randomUUID(),
      text: `Call Zubin on ${leaver.phone}`,
      photoKey: await leaver.upload('report', ride),
    });

    const job = await book(other, taxi());
    await leaver.call('acceptOffer', {orderId: job});
    await leaver.ping(job);
    await finish(leaver, job);
    await world.write(`payouts/${job}`, {status: 'paid'});

    const traces = [
      'Zubin',
      'Quince',
      leaver.phone,
      leaver.plate,
      String(home.lat),
      `"ownerId":"${leaver.uid}"`,
    ];
    const left = async () => {
      const all = await everything(world);
      return traces.filter(trace => all.includes(trace));
    };
    expect(await left()).toEqual(traces);
    expect(await leaver.call('deleteAccount')).toEqual({outcome: 'deleted'});
    expect(await left()).toEqual([]);

    expect(await world.read(`orders/${ride}`)).toMatchObject({
      providerId: other.uid,
      customer: {name: ''},
      pickup: {label: 'Bengaluru'},
    });
    expect(await world.read(other.profile)).toMatchObject({rating: 5});
    expect([
      (await world.list('payouts')).length,
      await world.list('locationPings'),
      await world.list('operatorQueue'),
    ]).toEqual([2, [], []]);
    expect(await refusalOf(book(leaver, taxi()))).toMatch(/^signed_out/);
  }),
);

test(
  'a long history doesn’t hold up the answer, and is gone after the next ticks',
  inWorld(async world => {
    const {uid, call} = await customer(world);
    const batch = world.db.batch();
    for (let n = 0; n < 450; n++) {
      batch.set(world.db.doc(`photos/old${n}`), {ownerId: uid});
    }
    await batch.commit();

    expect(await call('deleteAccount')).toEqual({outcome: 'deleted'});
    expect((await world.server.auth.listUsers()).users).toEqual([]);
    expect(await world.list('photos')).toHaveLength(250);

    await world.pass(0);
    await world.pass(0);
    expect(await everything(world)).not.toContain(uid);
  }),
);

test(
  'neither side can delete their account during a trip',
  inWorld(async world => {
    const {rider, driver} = await assignedTrip(world, courier());
    for (const person of [rider, driver]) {
      expect(await refusalOf(person.call('deleteAccount'))).toMatch(
        /active courier order/,
      );
    }
    expect(await world.read(driver.profile)).toMatchObject({online: true});
  }),
);

test(
  'with money owed, deletion waits for the operator and finishes on settlement',
  inWorld(async world => {
    const {driver, orderId} = await assignedTrip(world, taxi(), 'cash');
    await finish(driver, orderId);
    expect(await driver.call('deleteAccount')).toEqual({outcome: 'waiting'});
    expect(
      await refusalOf(driver.call('goOnline', {...CENTRE, kind: 'driver'})),
    ).toMatch(/waiting to be deleted/);
    await driver.call('keepAccount');
    expect(await world.list('operatorQueue')).toEqual([]);

    await driver.call('deleteAccount');
    expect(await world.list('operatorQueue')).toMatchObject([
      {kind: 'deletion'},
    ]);
    await world.operate({action: 'settle', target: `${orderId}:cash`});
    await world.pass(0);
    expect([
      await world.read(`users/${driver.uid}`),
      await world.list('operatorQueue'),
    ]).toEqual([null, []]);
  }),
);

test(
  'a live offer passes on when its driver leaves',
  inWorld(async world => {
    const [rider, leaver, next] = await Promise.all([
      customer(world),
      worker(world),
      worker(world, {at: north(900)}),
    ]);
    await book(rider, taxi());
    await leaver.call('deleteAccount');
    expect(await world.list('offers')).toMatchObject([{id: next.uid}]);
  }),
);
