import {range} from 'es-toolkit';
import {DAY, HOUR, MINUTE, SECOND} from '@domain/time';
import {TRIGGERS} from '../../functions/src/triggers';
import {CENTRE, customer, enrol, owner, worker} from '../support/people';
import {createWorld} from '../support/world';
import {createDice} from './dice';
import {keepJournal, plain} from './journal';
import {createMoodyGateway} from './moodyGateway';
import {order} from './people/customer';
import {meddle, workTheQueue} from './people/operator';
import {lend} from './people/owner';
import {shift} from './people/worker';
import {deadlineLoop, nextDeadline} from './platform';
import {createTimeline} from './timeline';

const GAP = 5 * SECOND;
const WISHES = [
  'taxi',
  'taxi',
  'taxi',
  'taxi',
  'courier',
  'courier',
  'outstation',
  'rental',
];
const CREW = [
  ['driver', 'mini'],
  ['driver', 'mini'],
  ['driver', 'sedan'],
  ['driver', 'bike'],
  ['delivery'],
];
const AUDITED = [
  'users',
  'providerProfiles',
  'orders',
  'offers',
  'payments',
  'payouts',
  'dues',
  'balances',
  'earnings',
  'ratings',
  'operatorActions',
];

function dawn({seed, orders, trips}) {
  const world = createWorld();
  const dice = createDice(String(seed));
  const day = {
    ...createTimeline(world),
    ...keepJournal(world),
    world,
    dice,
    shiftsEndAt: world.now + orders * GAP + 15 * MINUTE,
    /** Late in the day the faults stop, so that everything can settle. */
    calm: false,
    over: false,
    drains: [],
    notes: [],
    note: (heading, what, line?) => day.notes.push({heading, what, line}),
    strikes(fault, odds) {
      const struck = !day.calm && dice.chance(odds);
      if (struck && fault) {
        day.note('Faults', fault);
      }
      return struck;
    },
    somewhere: own =>
      trips
        ? own.any(trips).pickup
        : {
            lat: CENTRE.lat + own.between(-0.04, 0.04),
            lng: CENTRE.lng + own.between(-0.04, 0.04),
          },
  };
  world.server.payments = createMoodyGateway(day);
  return day;
}

/** Signs everyone up and sets the providers going. Providers place orders too. */
async function populate(day, orders) {
  const {world} = day;
  await TRIGGERS.config(world.server, 'rates');
  const many = (count, make) => Promise.all(range(Math.ceil(count)).map(make));
  const workers = await many(Math.min(60, 5 + orders / 4), async n => {
    const [kind, vehicleClass] = CREW[n % CREW.length];
    const person = await worker(world, {kind, vehicleClass});
    const both =
      vehicleClass === 'bike' && (await enrol(world, person, 'delivery'));
    return {person, kinds: both ? ['driver', 'delivery'] : [kind]};
  });
  const owners = await many(Math.min(30, orders / 60), () => owner(world));
  const customers = await many(Math.min(150, 5 + orders / 6), () =>
    customer(world),
  );

  day.catchUp();
  day.carIds = owners.map(({car}) => car.carId);
  workers.forEach(({person, kinds}, n) =>
    day.begin(() => shift(day, person, kinds, `worker ${n}`)),
  );
  owners.forEach(person => day.begin(() => lend(day, person)));
  return [...customers, ...workers.slice(0, 3).map(({person}) => person)];
}

async function demand(day, people, {orders, trips}) {
  const dice = day.dice.of('demand');
  const unused = trips && [...trips];
  for (let n = 1; n <= orders && unused?.length !== 0; n++) {
    const service = dice.any(WISHES);
    const {
      line,
      pickup = day.somewhere(dice),
      dropoff = day.somewhere(dice),
    } = (service !== 'rental' && unused?.shift()) || {};
    const ends = {
      pickup: {...pickup, label: 'Here'},
      dropoff: {...dropoff, label: 'There'},
    };
    const members = people.filter(
      ({uid}) => day.copy.get('users', uid)?.deletion === null,
    );
    day.begin(() =>
      order(day, dice.any(members), `order-${String(n).padStart(5, '0')}`, {
        service,
        ends,
        line,
      }),
    );
    await day.sleep(dice.any([0, 0, GAP, 3 * GAP]));
  }
  await day.sleep(8 * DAY);
  day.calm = true;
  await day.sleep(2 * HOUR);
  day.over = true;
}

/** Plays one seeded day, and the week of rentals that it books, and gives all that an auditor may ask to see. */
export async function playDay(options) {
  const day = dawn(options);
  const people = await populate(day, options.orders);
  day.begin(() => demand(day, people, options));
  [deadlineLoop, meddle, workTheQueue].forEach(story =>
    day.begin(() => story(day)),
  );
  await day.run(() => {
    day.catchUp();
    return (day.nextDeadline = nextDeadline(day));
  });

  const database = {};
  for (const name of AUDITED) {
    const {docs} = await day.world.db.collection(name).get();
    database[name] = docs.map(doc => ({...plain(doc.data()), id: doc.id}));
  }
  await day.world.close();
  const {commits, drains, notes, faults} = day;
  const {books, chargedAt} = day.world.server.payments;
  return {
    database,
    books,
    chargedAt,
    commits,
    drains,
    notes,
    errors: faults,
  };
}
