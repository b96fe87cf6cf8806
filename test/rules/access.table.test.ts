import {readFileSync} from 'node:fs';
import {pickBy, uniq} from 'es-toolkit';
import {MEMBERS} from '../support/cast';
import {isAllowed, openScene} from './scene';

const RIDER = ['rider'];
const DRIVER = ['driver'];
const BOTH = ['rider', 'driver'];

const photoRows = name => [
  [name, 'an ID', s => s.people.driver.application.idPhotoKey, {get: DRIVER}],
  [name, 'a car', s => s.people.lender.car.photoKeys[0], {get: MEMBERS}],
  [name, 'a proof', s => s.proofKey, {get: BOTH}],
  [name, 'a problem', s => s.reportKey, {get: RIDER}],
];

/** Who may do what to one document of each kind. Whatever isn't listed must be refused. */
const TABLE = [
  ['users', 'the rider', s => s.people.rider.uid, {get: RIDER, update: RIDER}],
  [
    'savedPlaces',
    'the rider’s',
    null,
    {list: RIDER, create: RIDER, update: RIDER, delete: RIDER},
  ],
  [
    'providerProfiles',
    'the driver’s',
    s => `${s.people.driver.uid}_driver`,
    {get: DRIVER, list: DRIVER},
  ],
  [
    'providerVehicles',
    'the driver’s',
    s => `${s.people.driver.uid}_driver`,
    {get: DRIVER},
  ],
  [
    'providerVehicles',
    'an owner’s first car',
    s => `${s.people.lender.uid}_owner`,
    {get: ['lender']},
  ],
  [
    'availability',
    'the driver’s',
    null,
    {list: DRIVER, create: DRIVER, update: DRIVER, delete: DRIVER},
  ],
  ['rentalCars', 'a listed car', s => s.carId, {get: MEMBERS, list: MEMBERS}],
  [
    'rentalCars',
    'a paused car',
    () => 'paused',
    {get: MEMBERS, list: ['lender']},
  ],
  ['carDetails', 'plate and address', null, {get: ['lender']}],
  ['orders', 'under way', s => s.orderId, {get: BOTH, list: BOTH}],
  ['orders', 'on offer', s => s.searchingId, {get: RIDER, list: RIDER}],
  [
    'orders',
    'a rental request',
    s => s.rentalId,
    {get: ['rider', 'lender'], list: ['rider', 'lender']},
  ],
  [
    'orders',
    'a deleted customer’s',
    s => s.orphanId,
    {get: DRIVER, list: DRIVER},
  ],
  ['orderContacts', 'under way', s => s.orderId, {get: BOTH}],
  ['orderContacts', 'on offer', s => s.searchingId, {get: RIDER}],
  ['orderContacts', 'a rental request', s => s.rentalId, {get: RIDER}],
  ['orderContacts', 'yesterday’s job', s => s.doneId, {get: RIDER}],
  ['orderPins', 'under way', null, {get: RIDER}],
  ['offers', 'a live one', null, {get: ['offered'], list: ['offered']}],
  [
    'locationPings',
    'under way',
    s => s.pingId,
    {list: RIDER, create: DRIVER, update: DRIVER},
  ],
  ['messages', 'with this driver', s => s.messageId, {list: BOTH}],
  ['messages', 'with a former driver', s => s.formerMessageId, {}],
  ['reports', 'the rider’s', null, {list: RIDER}],
  ...photoRows('photos'),
  ...photoRows('thumbnails'),
  ['payouts', 'the driver’s', s => s.doneId, {get: DRIVER, list: DRIVER}],
  ['earnings', 'the driver’s', null, {get: DRIVER, list: DRIVER}],
  ['balances', 'the driver’s', s => s.people.driver.uid, {get: DRIVER}],
  ...[
    'ratings',
    'payments',
    'dues',
    'config',
    'operatorQueue',
    'operatorActions',
    'signInCodes',
    'paces',
  ].map(name => [name, 'any', null, {}]),
];

/** A list is tried in its narrowest form, which is the likeliest to be allowed. */
const NARROWING = [
  'userId',
  'customerId',
  'providerId',
  'ownerId',
  'authorId',
  'orderId',
  'listed',
];

let scene;

beforeAll(async () => {
  scene = await openScene();
  const {world, carId, people} = scene;
  const [path, ping] = scene.ping();
  await world.db.doc(path).set(ping);
  await world.db
    .doc('rentalCars/paused')
    .set({...(await scene.fieldsOf(`rentalCars/${carId}`)), listed: false});
  scene.pingId = path.split('/')[1];
  scene.formerMessageId = (await world.list('messages')).find(
    ({authorId}) => authorId === people.former.uid,
  ).id;
});
afterAll(() => scene.close());

async function whoMay(request) {
  const people = Object.keys(scene.phones);
  const allowed = await Promise.all(
    people.map(who => isAllowed(request(scene.phones[who]))),
  );
  return people.filter((_, n) => allowed[n]);
}

test('the table has every collection that the code, the rules or the database knows', async () => {
  const named = (file, pattern) =>
    [...readFileSync(file, 'utf8').matchAll(pattern)].map(match => match[1]);
  const known = [
    ...named('domain/records/collections.ts', /^ {2}(\w+):/gm),
    ...named('firestore.rules', /^ {4}match \/([^/]+)/gm),
    ...(await scene.world.db.listCollections()).map(({id}) => id),
  ];
  expect(uniq(TABLE.map(([name]) => name)).sort()).toEqual(uniq(known).sort());
});

test.each(TABLE)('%s: %s', async (name, _what, idOf, expected) => {
  const path = `${name}/${idOf?.(scene) ?? (await scene.world.list(name))[0].id}`;
  const fields = await scene.fieldsOf(path);
  const narrowed = db =>
    NARROWING.filter(field => field in fields).reduce(
      (query, field) => query.where(field, '==', fields[field]),
      db.collection(name),
    );
  const fromServer = {source: 'server'};
  const stored = scene.world.db.doc(path);

  const found = {
    get: await whoMay(db => db.doc(path).get(fromServer)),
    list: await whoMay(db => narrowed(db).limit(200).get(fromServer)),
    'list too many': await whoMay(db =>
      narrowed(db).limit(201).get(fromServer),
    ),
    'list with no limit': await whoMay(db => narrowed(db).get(fromServer)),
    'list all': await whoMay(db =>
      db.collection(name).limit(1).get(fromServer),
    ),
    update: await whoMay(db => db.doc(path).set(fields)),
    delete: await whoMay(db => db.doc(path).delete()),
    create: await stored
      .delete()
      .then(() => whoMay(db => db.doc(path).set(fields))),
  };
  await stored.set(fields);
  expect(pickBy(found, people => people.length > 0)).toEqual(expected);
});
