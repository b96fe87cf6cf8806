import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {CALLABLES, PUBLIC_CALLABLES} from '@domain/contract/callables';
import {Refusal} from '@domain/contract/refusal';
import {asDataUrl} from '../../dev/steps/photos';
import {courier, outstation, taxi, TAXI_FARE} from '../support/bookings';
import {gatherCast, MEMBERS} from '../support/cast';
import {CENTRE, picture} from '../support/people';
import {createWorld} from '../support/world';

const world = createWorld();
let cast;
let rows;

/** A good request for each callable, and who it has any effect for. */
function table(
  {
    people: {driver, lender},
    orderId,
    searchingId,
    doneId,
    rentalId,
    carId,
    unpaidId,
  },
  dataUrl,
) {
  const here = {lat: CENTRE.lat, lng: CENTRE.lng, kind: 'driver'};
  const inspection = {
    stage: 'handover',
    odometerKm: 10,
    fuelPercent: 50,
    photoKeys: [randomUUID()],
  };
  return {
    hello: [{}, []],
    requestCode: [{phone: '9876500000'}, [...MEMBERS, 'deleted', 'signed out']],
    verifyCode: [{phone: '9876500000', code: '000000'}, []],
    setUpProfile: [{name: 'Anil', roles: ['driver']}, MEMBERS],
    deleteAccount: [{}, ['stranger', 'offered', 'former', 'suspended']],
    keepAccount: [{}, []],
    uploadPhoto: [
      {photoKey: randomUUID(), purpose: 'order', orderId, dataUrl},
      ['rider', 'driver', 'former', 'suspended'],
    ],
    applyAsProvider: [
      {...driver.application, kind: 'delivery', mode: 'vehicle'},
      ['driver'],
    ],
    goOnline: [here, ['driver', 'offered', 'former']],
    goOffline: [{}, ['driver', 'offered', 'former', 'suspended']],
    reportPosition: [here, ['driver', 'offered']],
    quote: [{trip: outstation(world.now + 86_400_000)}, []],
    findNearby: [here, MEMBERS],
    placeOrder: [
      {orderId: unpaidId, booking: courier(), total: 110_00},
      ['rider'],
    ],
    payOrder: [
      {orderId: unpaidId, method: 'cash', total: TAXI_FARE},
      ['rider'],
    ],
    cancelOrder: [{orderId, fee: 13_95}, ['rider']],
    searchAgain: [{orderId}, []],
    waivePin: [{orderId}, ['rider']],
    rateOrder: [{orderId: doneId, stars: 3, comment: ''}, ['driver']],
    sendMessage: [
      {orderId, messageId: randomUUID(), text: 'Hello'},
      ['rider', 'driver'],
    ],
    reportProblem: [
      {orderId, reportId: randomUUID(), text: 'Late'},
      ['rider', 'driver'],
    ],
    acceptOffer: [{orderId: searchingId}, ['offered']],
    declineOffer: [{orderId: searchingId}, ['offered']],
    checkPin: [{orderId, pin: '1234'}, ['driver']],
    advanceJob: [{orderId, step: 'arrive', at: world.now}, ['driver']],
    releaseJob: [{orderId}, ['driver']],
    reportNoShow: [{orderId}, []],
    saveCar: [lender.car, ['lender']],
    setCarActive: [{carId, active: false}, ['lender']],
    deleteCar: [{carId}, []],
    approveRental: [{orderId: rentalId}, ['lender']],
    declineRental: [{orderId: rentalId}, ['lender']],
    inspectCar: [{orderId: rentalId, ...inspection}, []],
  };
}

const WOULD_WRITE = new Error('The call got as far as writing.');

/** No call is let commit, so that each meets the same scene. */
const attempt = (uid, name, data) =>
  world.call(uid, name, data).then(
    () => 'answered',
    error =>
      error === WOULD_WRITE
        ? 'writes'
        : error instanceof Refusal
          ? error.reason
          : Promise.reject(error),
  );

beforeAll(async () => {
  cast = await gatherCast(world);
  const unpaidId = randomUUID();
  await cast.people.rider.call('placeOrder', {
    orderId: unpaidId,
    booking: taxi(),
    total: TAXI_FARE,
  });
  rows = table({...cast, unpaidId}, asDataUrl(await picture().toBuffer()));
  world.server.db.batch = () =>
    Object.assign(world.db.batch(), {
      commit: () => Promise.reject(WOULD_WRITE),
    });
});
afterAll(() => world.close());

const outcomes = async name => {
  const callers = Object.entries({...cast.people, 'signed out': {uid: ''}});
  return Object.fromEntries(
    await Promise.all(
      callers.map(async ([who, {uid}]) => [
        who,
        await attempt(uid, name, rows[name][0]),
      ]),
    ),
  );
};

test.each(Object.keys(CALLABLES))(
  '%s acts for the listed people and nobody else',
  async name => {
    const results = await outcomes(name);
    expect(
      Object.keys(results).filter(who => results[who] === 'writes'),
    ).toEqual(rows[name][1]);
    expect(results['signed out'] === 'signed_out').toBe(
      !PUBLIC_CALLABLES.includes(name),
    );
  },
);

test.each([
  ['searchAgain', 'rider'],
  ['reportNoShow', 'driver'],
  ['deleteCar', 'lender'],
  ['inspectCar', 'lender'],
])(
  '%s, which the scene isn’t ready for, gets past who is calling only for the %s',
  async (name, entitled) => {
    const results = await outcomes(name);
    const turnedAway = ['not_found', 'forbidden', 'signed_out'];
    expect(
      Object.keys(results).filter(who => !turnedAway.includes(results[who])),
    ).toEqual([entitled]);
  },
);

const awkward = fc.oneof(
  fc.jsonValue({maxDepth: 2}),
  fc.constantFrom(
    '',
    ' ',
    '../users/x',
    '__id__',
    '\ud800',
    'x'.repeat(10_000),
    -1,
    0.5,
    1e308,
    null,
    [],
    [null],
    {constructor: 1},
    {toString: 1},
  ),
);

/** A good request with any of its parts swapped for any JSON. */
function spoiled(value) {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) {
    return awkward;
  }
  const swaps = Object.keys(value).map(key =>
    spoiled(value[key]).map(part => ({...value, [key]: part})),
  );
  return fc.oneof(awkward, ...swaps);
}

test.each(Object.keys(CALLABLES))(
  '%s meets any JSON with an answer or a typed refusal',
  async name => {
    const [good, [who = 'rider']] = rows[name];
    await fc.assert(
      fc.asyncProperty(spoiled(good), async data => {
        await expect(
          attempt(cast.people[who].uid, name, data),
        ).resolves.toEqual(expect.any(String));
      }),
      {seed: 1, numRuns: 60},
    );
  },
);
