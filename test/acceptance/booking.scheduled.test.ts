import type {Page} from '@playwright/test';
import {addDays, DAY, dayOf, HOUR, instantOf} from '@domain/time';
import type {Person} from '../../dev/city/people';
import {askDesk} from '../../dev/desk/client';
import {
  farAway,
  fillCourier,
  fillRoundTrip,
  ordersPlacedBy,
  pickMoment,
} from './support/booking';
import {button, radio, shown, tap} from './support/locators';
import {pickPlace, placeField} from './support/places';
import {expect, test} from './support/test';
import {onlineSwitch, pickUpParcel} from './support/work';
import {operator} from './support/world';

const START = instantOf(addDays(dayOf(Date.now()), 2), '10:00');
const RETURN = START + 2 * DAY;

/** Stands for the days of waiting: the customer's one order is now half an hour off. */
async function bringForward(customer: Person) {
  const {id} = (await ordersPlacedBy(customer))[0]!;
  await askDesk('bringForward', id);
}

async function goOnline(page: Page) {
  const online = onlineSwitch(page);
  await online.click();
  await expect(online).toBeChecked();
}

async function finish(page: Page) {
  await tap(page, 'Completed', 'Finish job');
  await expect(shown(page, 'Job finished')).toBeVisible();
}

const payoutsOf = ({uid}: Person) =>
  operator.find('payouts', {providerId: uid});

test('a round trip runs from booking to payout, through a restart of both phones @drops', async ({
  people,
  area,
  openPhone,
}) => {
  const [asha, ravi] = await Promise.all([
    people.customer(),
    people.driver('suv'),
  ]);
  const [rider, driver] = await Promise.all([openPhone(asha), openPhone(ravi)]);
  const {page} = rider;

  await fillRoundTrip(page, area, START, RETURN);
  await button(page, 'More passengers').click({clickCount: 4});
  await expect(page.getByRole('alert')).toHaveText(
    'The Mini seats 4 passengers at most.',
  );
  await button(page, 'Switch to the SUV').click();
  await expect(shown(page, '300.0 km × ₹18')).toBeVisible();
  await expect(shown(page, 'Driver allowance, 2 nights × ₹300')).toBeVisible();
  await button(page, 'Confirm').click();
  await radio(page, /^Cash/).click();
  await button(page, 'Book with cash').click();
  await expect(shown(page, /^Scheduled/)).toBeVisible();

  await goOnline(driver.page);
  await bringForward(asha);
  await tap(driver.page, 'Accept', 'Arrived', 'Picked up', 'Confirm pick-up');
  await expect
    .poll(() => ordersPlacedBy(asha))
    .toMatchObject([{status: 'in_progress', passengers: 5}]);

  await Promise.all([rider.restart(), driver.restart()]);
  await expect(shown(page, 'You are on your way')).toBeVisible();
  await expect(button(driver.page, 'Completed')).toBeHidden();
  await tap(driver.page, 'Heading back', 'Start back');
  await expect(shown(page, 'You are on your way back')).toBeVisible();
  await expect(shown(page, `To ${area.pickup.label}`)).toBeVisible();
  await expect(shown(driver.page, 'Drive your rider back')).toBeVisible();
  await finish(driver.page);
  await expect
    .poll(() => payoutsOf(ravi))
    .toMatchObject([{fare: 6000_00, amount: 4800_00, status: 'paid'}]);
});

test('a scheduled courier waits on Home, and runs from booking to payout', async ({
  people,
  area,
  openPhone,
}) => {
  const [asha, imran] = await Promise.all([
    people.customer(),
    people.deliveryPerson(),
  ]);
  const [{page}, carrier] = await Promise.all([
    openPhone(asha),
    openPhone(imran),
  ]);
  await goOnline(carrier.page);

  await fillCourier(page, area);
  await radio(page, 'Schedule').click();
  await pickMoment(page, 'Pick-up time', START);
  await button(page, 'Confirm').click();
  await button(page, 'Pay ₹110').click();
  await expect(shown(page, /^Scheduled/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /10:00\sam.*Scheduled/)).toBeVisible();
  expect(await ordersPlacedBy(asha)).toMatchObject([
    {scheduledAt: START, askedIds: []},
  ]);

  await bringForward(asha);
  await tap(carrier.page, 'Accept');
  await pickUpParcel(carrier.page);
  await expect(button(page, /Your parcel is on its way/)).toBeVisible();
  await finish(carrier.page);
  await expect(button(page, 'Book again')).toBeVisible();
  expect(await payoutsOf(imran)).toMatchObject([
    {amount: 88_00, status: 'pending'},
  ]);
});

for (const timeZone of [
  'Asia/Kolkata',
  'America/Los_Angeles',
  'Pacific/Auckland',
]) {
  test(`the fare and the nights are India’s on a phone set to ${timeZone}`, async ({
    people,
    area,
    openPhone,
  }) => {
    const asha = await people.customer();
    const {page} = await openPhone(asha, {timeZone});

    // These two hours hold India's midnight, and no midnight of the other zones.
    const [scheduledAt, returnAt] = [START + 13 * HOUR, START + 15 * HOUR];
    await fillRoundTrip(page, area, scheduledAt, returnAt);
    await button(page, 'Confirm').click();

    await expect(button(page, 'Pay ₹3,600')).toBeVisible();
    await expect(shown(page, '1 night × ₹300')).toBeVisible();
    await expect(shown(page, '11:00 pm')).toBeVisible();
    expect(await ordersPlacedBy(asha)).toMatchObject([{scheduledAt, returnAt}]);
  });
}

test('a taxi trip that is too far carries over into Outstation, beside the cheapest self-drive car', async ({
  people,
  area,
  openPhone,
}) => {
  const [asha, meera] = await Promise.all([people.customer(), people.owner()]);
  await people.car(meera, {model: 'Ciaz', dailyRate: 2400_00});
  await people.car(meera, {model: 'Swift', dailyRate: 1500_00});
  await people.car(meera, {
    model: 'Alto',
    dailyRate: 900_00,
    blockedDates: [dayOf(RETURN)],
  });
  const phone = await openPhone(asha);
  const {page} = phone;

  await button(page, 'Taxi').click();
  await pickPlace(page, 'Drop-off', farAway(area));
  await expect(page.getByRole('alert')).toContainText('up to 100 km');
  await button(page, 'Book as an outstation trip').click();
  await expect(placeField(page, 'Origin')).toContainText(area.town.name);
  await expect(placeField(page, 'Destination')).toContainText('Hill Fort');

  await expect(radio(page, /^Mini/)).toHaveText(/₹1,650$/);
  await radio(page, 'Round trip').click();
  await pickMoment(page, 'Start', START);
  await expect(radio(page, /^Mini/)).toHaveText(/₹3,300\+$/);
  await expect(shown(page, 'Nights are extra')).toBeVisible();
  await pickMoment(page, 'Return', RETURN);
  await expect(radio(page, /^Mini/)).toHaveText(/₹3,900$/);
  const selfDrive = button(page, /self-drive/);
  await expect(selfDrive).toContainText(/₹3,000.*Swift.*2 days/);
  await phone.expectAccessible();

  await selfDrive.click();
  await button(page, /^Request/).click();
  await button(page, 'Pay ₹3,000').click();
  await expect(shown(page, 'Requested')).toBeVisible();
  expect(await ordersPlacedBy(asha)).toMatchObject([
    {service: 'rental', scheduledAt: START, returnAt: RETURN},
  ]);
});
