import {randomUUID} from 'node:crypto';
import {TRIGGERS} from '../../functions/src/triggers';
import {
  assignedTrip,
  book,
  finish,
  place,
  rental,
  taxi,
  TAXI_FARE,
} from '../support/bookings';
import {
  apply,
  carForm,
  CENTRE,
  customer,
  north,
  owner,
  worker,
} from '../support/people';
import {refusalOf} from '../support/refusal';
import {inWorld} from '../support/world';

// Each test carries out a recipe of docs/operator.md with plain document writes.

const queue = async world =>
  (await world.list('operatorQueue')).map(task => task.about).sort();

test(
  'approve a person and their vehicle',
  inWorld(async world => {
    const person = await customer(world);
    const application = await apply(person, 'driver');
    const [profile, vehicle] = ['providerProfiles', 'providerVehicles'].map(
      name => `${name}/${person.uid}_driver`,
    );
    const goOnline = () => person.call('goOnline', {...CENTRE, kind: 'driver'});
    expect(await queue(world)).toEqual([profile, vehicle]);

    await world.write(profile, {status: 'Approved '});
    await world.write(vehicle, {status: 'aproved'});
    expect(await world.list('operatorQueue')).toMatchObject([
      {about: vehicle, todo: expect.stringContaining('"aproved"')},
    ]);
    expect(await refusalOf(goOnline())).toMatch(/Awaiting approval/);

    await world.write(vehicle, {status: 'approved'});
    await person.call('applyAsProvider', application);
    await goOnline();
    expect(await queue(world)).toEqual([]);

    await person.call('applyAsProvider', {
      ...application,
      vehicle: {...application.vehicle, plate: 'KA 5 MN 77'},
    });
    expect(await queue(world)).toEqual([vehicle]);
    expect(await world.read(profile)).toMatchObject({
      status: 'approved',
      online: false,
      cell: null,
    });
  }),
);

test(
  'approve an owner and their first car, which makes them no driver',
  inWorld(async world => {
    const [person, rider] = await Promise.all([
      customer(world),
      customer(world),
    ]);
    const application = await apply(person, 'owner');
    for (const [change, refusal] of [
      [{licenceNo: null}, /licence/],
      [{vehicle: null}, /vehicle/],
      [{vehicle: {...application.vehicle, class: 'bike'}}, /kind of vehicle/],
    ]) {
      expect(
        await refusalOf(
          person.call('applyAsProvider', {...application, ...change}),
        ),
      ).toMatch(refusal);
    }
    const car = await carForm(person);
    await person.call('saveCar', car);
    const isListed = async () =>
      (await world.read(`rentalCars/${car.carId}`)).listed;

    const [profile, vehicle] = await queue(world);
    await world.write(profile, {status: 'approved'});
    expect(await isListed()).toBe(false);
    await world.write(vehicle, {status: 'approved'});
    expect(await isListed()).toBe(true);

    for (const [kind, refusal] of [
      ['owner', /Choose one/],
      ['driver', /Apply for this role/],
    ]) {
      expect(
        await refusalOf(person.call('goOnline', {...CENTRE, kind})),
      ).toMatch(refusal);
    }
    await book(rider, taxi());
    expect(await world.list('offers')).toEqual([]);

    await world.write(vehicle, {status: 'suspended'});
    expect(await isListed()).toBe(false);
    expect(await refusalOf(person.call('saveCar', car))).toMatch(/suspended/);
  }),
);

test(
  'reject an application, which can be sent again',
  inWorld(async world => {
    const person = await customer(world);
    await apply(person, 'delivery');
    const profile = `providerProfiles/${person.uid}_delivery`;
    await world.write(profile, {
      status: 'rejected',
      reason: 'The photo is blurred.',
    });
    expect(await queue(world)).toEqual([]);

    const {idPhotoKey} = await apply(person, 'delivery');
    expect(await world.read(profile)).toMatchObject({
      status: 'pending',
      reason: '',
      licenceNo: null,
      vehicle: null,
    });
    expect(await world.list('photos')).toMatchObject([
      {id: idPhotoKey, purgeAt: null},
    ]);
  }),
);

test(
  'suspend a driver, whose job passes on at once',
  inWorld(async world => {
    const {driver, order} = await assignedTrip(world);
    const next = await worker(world, {at: north(900)});
    await world.write(driver.profile, {status: 'suspended'});
    expect(await order()).toMatchObject({
      status: 'searching',
      offer: {providerId: next.uid},
    });
    expect(
      await refusalOf(driver.call('applyAsProvider', driver.application)),
    ).toMatch(/suspended/);

    // Even before its trigger has run.
    await world.db.doc(next.profile).update({status: 'suspended'});
    expect(
      await refusalOf(next.call('acceptOffer', {orderId: (await order()).id})),
    ).toMatch(/suspended/);
  }),
);

test(
  'suspend an owner, whose cars and requests go',
  inWorld(async world => {
    const [renter, lender] = await Promise.all([customer(world), owner(world)]);
    await book(renter, rental(lender.car.carId, '06-01', '06-03'));
    await world.write(lender.profile, {status: 'suspended'});
    expect([(await lender.listing()).listed, world.gateway.held()]).toEqual([
      false,
      0,
    ]);
  }),
);

test(
  'change the rates',
  inWorld(async world => {
    const rider = await customer(world);
    const fare = async () => (await place(rider, taxi())).total;
    await TRIGGERS.config(world.server, 'rates');
    await world.write('config/rates', {taxiPerKmPaise: '1600'});
    expect(await fare()).toBe(TAXI_FARE + 10_00);

    await world.write('config/rates', {
      taxiPerKmPaise: '14',
      suvFactor: 'high',
    });
    expect(await fare()).toBe(TAXI_FARE + 10_00);
    expect((await world.list('operatorQueue'))[0].todo).toMatch(
      /^taxiPerKmPaise must be a whole number of paise.* suvFactor must/,
    );

    await world.write('config/rates', {taxiPerKmPaise: 1400, suvFactor: 1.7});
    expect([await fare(), await queue(world)]).toEqual([TAXI_FARE, []]);
  }),
);

test(
  'pay a provider',
  inWorld(async world => {
    const {driver, orderId} = await assignedTrip(world);
    await finish(driver, orderId);
    const pending = async () =>
      (await world.read(`balances/${driver.uid}`)).payouts;
    await world.write(`payouts/${orderId}`, {status: 'payed'});
    expect([await pending(), await queue(world)]).toEqual([
      111_60,
      [`payouts/${orderId}`],
    ]);
    await world.write(`payouts/${orderId}`, {status: 'Paid'});
    await world.write(`payouts/${orderId}`, {status: 'paid'});
    expect([await pending(), await queue(world)]).toEqual([0, []]);
  }),
);

test(
  'settle the cash that a driver owes',
  inWorld(async world => {
    const {driver, orderId} = await assignedTrip(world, taxi(), 'cash');
    await finish(driver, orderId);
    const settle = () =>
      world.operate({action: 'settle', target: `/dues/${orderId}:cash`});
    expect([await settle(), await settle()]).toMatchObject([
      {detail: 'Settled ₹27.90.'},
      {outcome: 'refused'},
    ]);
    expect(await world.read(`balances/${driver.uid}`)).toMatchObject({cash: 0});
  }),
);

test(
  'reply to a report, and refund the order',
  inWorld(async world => {
    const {rider, driver, orderId, order} = await assignedTrip(world);
    await finish(driver, orderId);
    const reportId = randomUUID();
    await rider.call('reportProblem', {
      orderId,
      reportId,
      text: 'The car was dirty.',
    });
    expect(await queue(world)).toEqual([`reports/${reportId}`]);

    await world.operate({
      action: 'reply',
      target: reportId,
      text: 'Sorry. We have refunded you.',
    });
    const refunds = await Promise.all(
      [1, 2].map(() => world.operate({action: 'Refund ', target: orderId})),
    );
    expect(refunds.map(action => action.outcome).sort()).toEqual([
      'done',
      'refused',
    ]);
    expect(await world.read(`reports/${reportId}`)).toMatchObject({
      reply: 'Sorry. We have refunded you.',
    });
    expect(await order()).toMatchObject({
      status: 'completed',
      paymentState: 'refunded',
    });
    expect([world.gateway.held(), await queue(world)]).toEqual([0, []]);
  }),
);

test.each([
  ['cancel', 'cancelled', 0, 0],
  ['complete', 'completed', TAXI_FARE, 1],
])('%s a trip after a breakdown', (action, status, held, payouts) =>
  inWorld(async world => {
    const {driver, orderId, order} = await assignedTrip(world);
    await driver.step(orderId, 'arrive');
    await driver.step(orderId, 'start');
    const close = () => world.operate({action, target: orderId});
    expect([await close(), await close()]).toMatchObject([
      {outcome: 'done'},
      {outcome: 'refused'},
    ]);
    expect([
      (await order()).status,
      world.gateway.held(),
      (await world.list('payouts')).length,
    ]).toEqual([status, held, payouts]);
    expect((await world.read(driver.profile)).heldBy).toBeNull();
  })(),
);

test(
  'compensate someone, once',
  inWorld(async world => {
    const {rider, driver, orderId} = await assignedTrip(world);
    await rider.call('cancelOrder', {orderId, fee: 13_95});
    const compensate = () =>
      world.operate({
        action: 'compensate',
        target: orderId,
        to: 'provider',
        rupees: '₹50',
      });
    expect([await compensate(), await compensate()]).toMatchObject([
      {outcome: 'done'},
      {outcome: 'refused'},
    ]);
    expect(await world.read(`balances/${driver.uid}`)).toMatchObject({
      compensation: 50_00,
    });
  }),
);

test(
  'take a car down, and restore it',
  inWorld(async world => {
    const lender = await owner(world);
    const target = lender.car.carId;
    await world.operate({
      action: 'take_down',
      target,
      text: 'The photos show another car.',
    });
    await lender.call('setCarActive', {carId: target, active: true});
    expect(await lender.listing()).toMatchObject({
      listed: false,
      takenDown: 'The photos show another car.',
    });
    await world.operate({action: 'restore', target});
    expect(await lender.listing()).toMatchObject({listed: true});
  }),
);

test(
  'a slip in an action is refused with its cause',
  inWorld(async world => {
    const {orderId} = await assignedTrip(world);
    const cases = [
      [{action: 'refnd', target: orderId}, /action must be one of/],
      [
        {action: 'refund', target: 'no/such/order'},
        /target must be the id of a document in orders/,
      ],
      [{action: 'complete', target: orderId}, /is assigned/],
      [
        {action: 'compensate', target: orderId, to: 'customer', rupees: 5000},
        /up to the order's total/,
      ],
      [{action: 'compensate', target: orderId, rupees: 50}, /to must be/],
    ];
    for (const [action, why] of cases) {
      expect(await world.operate(action)).toMatchObject({
        outcome: 'refused',
        detail: expect.stringMatching(why),
      });
    }
  }),
);
