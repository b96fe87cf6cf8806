import {HOUR, instantOf} from '@domain/time';
import {book, place, rental} from '../support/bookings';
import {carForm, customer, owner} from '../support/people';
import {refusalOf} from '../support/refusal';
import {inWorld} from '../support/world';

async function requested(world) {
  const [renter, lender] = await Promise.all([customer(world), owner(world)]);
  const dates = (from, to) => rental(lender.car.carId, from, to);
  const orderId = await book(renter, dates('06-01', '06-03'));
  return {
    renter,
    lender,
    dates,
    orderId,
    order: () => world.read(`orders/${orderId}`),
  };
}

async function approved(world) {
  const scene = await requested(world);
  await scene.lender.call('approveRental', {orderId: scene.orderId});
  return scene;
}

test(
  'a rental runs from request to payout, at the rate of its request',
  inWorld(async world => {
    const {renter, lender, orderId} = await requested(world);
    const contacts = () => world.read(`orderContacts/${orderId}`);
    expect((await contacts()).car).toBeNull();
    await lender.call('saveCar', {...lender.car, dailyRate: '₹3,500'});
    await lender.call('approveRental', {orderId});
    expect((await contacts()).car).toMatchObject({
      plate: lender.plate,
      place: {address: 'Garage 7, Lavelle Court'},
    });
    expect(await lender.listing()).toMatchObject({
      dailyRate: 3500_00,
      rentedDates: ['2027-06-01', '2027-06-02', '2027-06-03'],
    });

    const photoKeys = [await lender.upload('order', orderId)];
    const inspect = (stage, odometerKm) =>
      lender.call('inspectCar', {
        orderId,
        stage,
        odometerKm,
        fuelPercent: 75,
        photoKeys,
      });
    expect(await refusalOf(inspect('handover', 45_000))).toMatch(/too early/);
    world.now = instantOf('2027-06-01', '09:50');
    await inspect('handover', '45,000');
    expect(await refusalOf(inspect('return', 44_000))).toMatch(/45,000 km/);
    await inspect('return', 45_300);
    expect(await world.list('payouts')).toMatchObject([
      {providerId: lender.uid, fare: 4000_00, amount: 3200_00},
    ]);
    await renter.call('rateOrder', {orderId, stars: 5});
    expect(await lender.listing()).toMatchObject({
      rentedDates: [],
      owner: {name: 'Meera Nair', rating: 5},
    });
  }),
);

test(
  'dates that touch or surround an approved rental are unavailable',
  inWorld(async world => {
    const {renter, lender, dates} = await approved(world);
    for (const [from, to] of [
      ['06-02', '06-04'],
      ['05-30', '06-05'],
      ['06-03', '06-05'],
    ]) {
      expect(await refusalOf(place(renter, dates(from, to)))).toMatch(
        /unavailable/,
      );
    }
    await expect(place(renter, dates('06-04', '06-05'))).resolves.toMatchObject(
      {total: 2000_00},
    );
    expect(await refusalOf(place(lender, dates('06-04', '06-05')))).toMatch(
      /your own car/,
    );
    expect(
      await refusalOf(
        lender.call('saveCar', {...lender.car, blockedDates: ['2027-06-02']}),
      ),
    ).toMatch(/rented on Wed, 2 Jun/);
    expect(await refusalOf(lender.call('deleteCar', lender.car))).toMatch(
      /Asha Rao’s booking for Tue, 1 Jun to Thu, 3 Jun/,
    );
  }),
);

test(
  '20 overlapping requests approved at once leave one rental and 19 refunds',
  inWorld(async world => {
    const {renter, lender, dates, orderId} = await requested(world);
    const ids = [orderId];
    while (ids.length < 20) {
      ids.push(await book(renter, dates('06-02', '06-04')));
    }
    const answers = await Promise.allSettled(
      ids.map(id => lender.call('approveRental', {orderId: id})),
    );
    expect(
      answers.filter(answer => answer.status === 'fulfilled'),
    ).toHaveLength(1);
    const orders = await world.list('orders');
    expect(orders.filter(order => order.status === 'assigned')).toHaveLength(1);
    expect(
      orders.filter(
        order =>
          order.status === 'no_provider' && order.paymentState === 'refunded',
      ),
    ).toHaveLength(19);
    expect(world.gateway.held()).toBe(4000_00);
  }),
);

test(
  'a request whose dates go while it is being paid is refunded',
  inWorld(async world => {
    const {renter, lender, dates, orderId} = await requested(world);
    const late = await place(renter, dates('06-03', '06-06'));
    world.gateway.meanwhile = () => lender.call('approveRental', {orderId});
    await late.pay();
    expect(await world.read(`orders/${late.orderId}`)).toMatchObject({
      ending: 'unavailable',
      paymentState: 'refunded',
    });
  }),
);

test(
  'a request expires after 12 hours, with a refund',
  inWorld(async world => {
    const {order} = await requested(world);
    await world.pass(12 * HOUR - 1);
    expect(await order()).toMatchObject({status: 'searching'});
    await world.pass(1);
    expect(await order()).toMatchObject({
      status: 'no_provider',
      ending: 'expired',
      paymentState: 'refunded',
    });
  }),
);

test(
  'an owner who cancels gives a full refund, and frees the dates',
  inWorld(async world => {
    const {lender, orderId} = await approved(world);
    await lender.call('declineRental', {orderId});
    expect(world.gateway.held()).toBe(0);
    expect((await lender.listing()).rentedDates).toEqual([]);
  }),
);

test(
  'the renter cancels free once the hand-over is an hour late',
  inWorld(async world => {
    const {renter, orderId} = await approved(world);
    world.now = instantOf('2027-06-01', '10:59');
    expect(
      await refusalOf(renter.call('cancelOrder', {orderId, fee: 0})),
    ).toMatch(/₹400/);
    world.now = instantOf('2027-06-01', '11:00');
    await renter.call('cancelOrder', {orderId, fee: 0});
    expect(world.gateway.held()).toBe(0);
  }),
);

test(
  'a listing takes only its owner’s photos and edits, and takes its photos with it',
  inWorld(async world => {
    const [one, other] = await Promise.all([owner(world), owner(world)]);
    expect(
      await refusalOf(
        other.call('saveCar', {...other.car, carId: one.car.carId}),
      ),
    ).toMatch(/^forbidden/);
    expect(
      await refusalOf(
        other.call('saveCar', {...other.car, photoKeys: one.car.photoKeys}),
      ),
    ).toMatch(/photo/);
    expect(
      await refusalOf(other.call('saveCar', await carForm(other))),
    ).toMatch(/this plate/);
    expect(JSON.stringify(await one.listing())).not.toMatch(/KA01AB|Garage/);

    await one.call('deleteCar', one.car);
    expect([
      await one.listing(),
      await world.read(`photos/${one.car.photoKeys[0]}`),
    ]).toEqual([null, null]);
  }),
);

test(
  'a car is listed only under its own town or a city close by',
  inWorld(async world => {
    const lender = await owner(world);
    const save = (point, city = lender.car.city) =>
      lender.call('saveCar', {
        ...lender.car,
        city,
        place: {...lender.car.place, ...point},
      });
    const bandra = {lat: 19.06, lng: 72.83};
    const bengaluruAirport = {lat: 13.2, lng: 77.71};
    const desert = {lat: 26.8, lng: 70.3};

    expect(await refusalOf(save(bandra))).toMatch(
      /over 40 km from this city. Choose Mumbai, Maharashtra/,
    );
    expect(await refusalOf(save(bandra, 'Mumbai'))).toMatch(/from the list/);
    await save(bengaluruAirport);
    await save(desert, 'Jaisalmer, Rajasthan');
    await save(bandra, 'Mumbai, Maharashtra');
    expect(await lender.listing()).toMatchObject({city: 'Mumbai, Maharashtra'});
  }),
);
