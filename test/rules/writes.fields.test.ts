import {omit} from 'es-toolkit';
import {MINUTE} from '@domain/time';
import {CENTRE} from '../support/people';
import {isAllowed, openScene} from './scene';

let scene;
beforeAll(async () => {
  scene = await openScene();
});
afterAll(() => scene.close());

/** Those of the writes that the rules let through. */
async function accepted(who, writes) {
  const through = [];
  for (const [path, fields] of writes) {
    if (await isAllowed(scene.phones[who].doc(path).set(fields))) {
      through.push([path, fields]);
    }
  }
  return through;
}

async function expectVerdicts(who, good, bad) {
  expect(await accepted(who, bad)).toEqual([]);
  expect(await accepted(who, good)).toEqual(good);
}

const long = (length: number) => 'x'.repeat(length);

test('a person edits their preferences, and never their roles, number or rating', async () => {
  const path = `users/${scene.people.rider.uid}`;
  const user = await scene.fieldsOf(path);
  const edits = (...changes) =>
    changes.map(change => [path, {...user, ...change}]);
  await expectVerdicts(
    'rider',
    edits(
      {name: 'முருகன்'},
      {name: long(60)},
      {
        defaultVehicleClass: 'suv',
        deliveryPref: 'leave_at_door',
        payMethod: 'cash',
        wantsPin: true,
      },
    ),
    [
      ...edits(
        {roles: ['customer', 'driver']},
        {phone: '+919000000000'},
        {rating: 5},
        {deletion: 'waiting'},
        {createdAt: new Date(0)},
        {premium: true},
        {name: '  '},
        {name: long(61)},
        {name: 7},
        {defaultVehicleClass: 'limo'},
        {deliveryPref: null},
        {payMethod: 'free'},
        {wantsPin: 'yes'},
      ),
      [path, omit(user, ['roles'])],
    ],
  );
});

test('a saved place is whole, in size, its writer’s, and one of twenty', async () => {
  const {rider, stranger, deleted} = scene.people;
  const saved = (slot, more = {}, {uid} = rider) => [
    `savedPlaces/${uid}_${slot}`,
    {userId: uid, slot, name: 'Gym', place: CENTRE, ...more},
  ];
  const at = more => saved('0', {place: {...CENTRE, ...more}});
  await expectVerdicts(
    'rider',
    [
      saved('work'),
      saved('17'),
      at({label: long(120), address: long(200), placeId: 'town'}),
    ],
    [
      saved('18'),
      saved('0', {slot: '1'}),
      saved('0', {}, stranger),
      saved('0', {userId: stranger.uid}),
      saved('0', {extra: 1}),
      saved('0', {name: long(41)}),
      saved('0', {place: 'MG Road'}),
      saved('0', {place: omit(CENTRE, ['address'])}),
      at({label: ''}),
      at({label: long(121)}),
      at({address: long(201)}),
      at({address: ['a']}),
      at({placeId: 4}),
      at({lat: 91}),
      at({lng: -181}),
      at({lat: '12'}),
      at({lat: NaN}),
      at({extra: 1}),
    ],
  );
  expect(await accepted('deleted', [saved('0', {}, deleted)])).toEqual([]);
});

test('a slot of weekly hours is whole, its writer’s, and one of six a day', async () => {
  const {driver, former, deleted} = scene.people;
  const slot = (id, more = {}, {uid} = driver) => [
    `availability/${uid}_${id}`,
    {providerId: uid, weekday: 0, start: '22:00', end: '06:00', ...more},
  ];
  await expectVerdicts(
    'driver',
    [slot('0_0'), slot('6_5', {weekday: 6})],
    [
      slot('0_6'),
      slot('1_0'),
      slot('7_0', {weekday: 7}),
      slot('0_0', {weekday: '0'}),
      slot('0.5_0', {weekday: 0.5}),
      slot('0_0', {start: '24:00'}),
      slot('0_0', {end: 600}),
      slot('0_0', {extra: 1}),
      slot('0_0', {providerId: former.uid}),
      slot('0_0', {}, former),
    ],
  );
  expect(await accepted('deleted', [slot('0_0', {}, deleted)])).toEqual([]);
});

test('an account that is being erased can store nothing more', async () => {
  const {uid} = scene.people.stranger;
  const write = [
    `savedPlaces/${uid}_0`,
    {userId: uid, slot: '0', name: 'Gym', place: CENTRE},
  ];
  expect(await accepted('stranger', [write])).toEqual([write]);
  await scene.world.db.doc(`users/${uid}`).update({deletion: 'erasing'});
  expect(await accepted('stranger', [write])).toEqual([]);
});

test('a ping is whole, honest about its ids and time, and on its writer’s live job', async () => {
  const {ping, people, doneId, rentalId} = scene;
  const at = Date.now();
  const [path, good] = ping({at});
  await expectVerdicts(
    'driver',
    [[path, good], [path, good], ping({at: at - 10 * MINUTE})],
    [
      ping({at: at + 10 * MINUTE}),
      ping({purgeAt: at * 2}),
      ...['lat', 'lng', 'heading'].flatMap(field =>
        [361, -181, NaN, '12', null, true].map(bad => ping({[field]: bad})),
      ),
      ping({lat: 91}),
      ping({heading: -1}),
      ...Object.keys(good).map(field => {
        const [newPath, fields] = ping({at: at + 2});
        return [newPath, {...omit(fields, [field]), extra: 1}];
      }),
      ping({extra: 1}),
      ping({customerId: people.stranger.uid}),
      ping({providerId: people.former.uid}),
      ping({orderId: doneId}),
      ping({orderId: 'none'}),
      ['locationPings/forged', good],
      [path, {...good, at}],
      [path, omit(good, ['heading'])],
    ],
  );
  expect(await accepted('driver', [[path, {...good, lat: 13}]])).toEqual([]);

  await people.lender.call('approveRental', {orderId: rentalId});
  expect(
    await accepted('lender', [
      ping({orderId: rentalId, providerId: people.lender.uid}),
    ]),
  ).toEqual([]);
  for (const who of ['former', 'offered', 'suspended', 'rider']) {
    expect(
      await accepted(who, [ping({at: at + 1, providerId: people[who].uid})]),
    ).toEqual([]);
  }
});

test('only someone signed in may wait for a photo that hasn’t arrived', async () => {
  const awaited = who =>
    isAllowed(scene.phones[who].doc('thumbnails/on-its-way').get());
  expect([await awaited('rider'), await awaited('signed out')]).toEqual([
    true,
    false,
  ]);
});
