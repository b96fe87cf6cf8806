// Makes build/screenshots/screens.png, of which docs/screens.png is a copy.
import {nearestTown} from '@domain/places/nearestTown';
import {addDays, dayOf, instantOf, weekOf} from '@domain/time';
import {BENGALURU} from '../../dev/city/bengaluru';
import {LISTINGS} from '../../dev/city/cars';
import {offset} from '../../dev/city/driving';
import {button, shown} from '../acceptance/support/locators';
import {ordersOf} from '../acceptance/support/orders';
import {pickCity, pickPlace} from '../acceptance/support/places';
import {expect, test} from '../acceptance/support/test';
import {albumOf, pictureFile} from './support/album';
import {pastJob} from './support/pastJob';
import {saveStrip} from './support/strip';

const pickup = BENGALURU['MG Road'];
const dropoff = BENGALURU.Koramangala;
const A_WEEK_OF_TRIPS = [
  'Hebbal',
  'Marathahalli',
  'HSR Layout',
  'KR Puram',
  'Electronic City',
  'Whitefield',
  'Bellandur',
] as const;

async function picture(
  {page, dress, settle},
  sign: string | RegExp,
  theme = 'light',
) {
  await dress({theme});
  await expect(shown(page, sign)).toBeVisible();
  await settle();
  return page.screenshot();
}

test('the strip in the README', async ({area, people, openPhone}) => {
  const orders = ordersOf({...area, pickup, dropoff});
  const customer = await people.customer({name: 'Asha'});
  const owner = await people.owner();
  const provider = await people.driver('sedan');
  const lastMonday = addDays(weekOf(dayOf(Date.now())), -7);
  for (const [day, stop] of A_WEEK_OF_TRIPS.entries()) {
    await pastJob(orders, customer, provider, {
      pickup,
      dropoff: BENGALURU[stop],
      at: instantOf(addDays(lastMonday, day), '09:00'),
    });
  }

  const driver = albumOf(await openPhone(provider));
  await driver.menu('Earnings');
  await driver.tap('Earlier');
  const earnings = await picture(driver, '7 jobs', 'dark');
  await driver.phone.setNetwork('off');

  const rider = albumOf(await openPhone(customer, {at: pickup}));
  await expect(button(rider.page, 'Book again')).toHaveCount(3);
  const home = await picture(rider, 'Recent orders');

  const carIds = [
    await people.car(owner, LISTINGS[0]),
    await people.car(owner, LISTINGS[6]),
  ];
  await rider.tap('Car rental');
  await pickCity(rider.page, 'Pick-up city', nearestTown(pickup));
  const cars = await picture(rider, 'Creta');
  await Promise.all(carIds.map(carId => owner.call('deleteCar', {carId})));

  for (const [kind, metres] of [
    ['bike', 500],
    ['mini', 1100],
    ['suv', 2100],
  ] as const) {
    await orders.goOnline(await people.driver(kind), offset(pickup, metres, 0));
  }
  await orders.goOnline(provider, offset(pickup, 900, 0));
  await rider.tap('Back', 'Taxi');
  await pickPlace(rider.page, 'Pick-up', pickup);
  await pickPlace(rider.page, 'Drop-off', dropoff);
  await expect(shown(rider.page, /In \d+ min/)).toBeVisible();
  const taxi = await picture(rider, /km ·/);

  await rider.tap('Back');
  const orderId = await orders.job(customer, provider, 'assigned', {
    pickup,
    dropoff,
    wantsPin: true,
  });
  await orders.ping(orderId, {...offset(pickup, -700, 600), heading: 320});
  await rider.tap(/on the way/);
  const tracking = await picture(rider, /km away/, 'dark');

  await saveStrip(
    [home, taxi, tracking, cars, earnings],
    pictureFile('screens'),
  );
});
