import {range} from 'es-toolkit';
import {addDays, dayOf, eachDay, instantOf, type Day} from '@domain/time';
import {button, openMenuItem, shown} from './support/locators';
import {
  browse,
  carCards,
  datesSheet,
  june,
  pickPeriod,
  pickTime,
  requestAndPay,
  requestCar,
  tapDays,
  tenToTen,
} from './support/rentals';
import {expect, test} from './support/test';
import {gateway, operator} from './support/world';

const UNAVAILABLE = 'This car is unavailable on those dates.';

test('check 8: with the 1st to the 3rd approved, a request for the 2nd to the 4th is rejected as unavailable', async ({
  area,
  people,
  openPhone,
}) => {
  const [owner, early, late] = await Promise.all([
    people.owner(),
    people.customer(),
    people.customer(),
  ]);
  const carId = await people.car(owner);
  const orderId = await requestCar(early, carId, tenToTen(june(1), june(3)));

  // Taken dates can't be picked, so the late renter picks them just before the approval.
  const {page} = await openPhone(late);
  await browse(page, area, tenToTen(june(2), june(4)));
  await carCards(page).click();
  await button(page, 'Request').click();
  await expect(button(page, 'Pay ₹3,000')).toBeVisible();
  await owner.call('approveRental', {orderId});

  await button(page, 'Pay ₹3,000').click();
  await expect(shown(page, UNAVAILABLE)).toBeVisible();
  expect(await gateway.books(late)).toEqual([]);

  await button(page, 'Back').click();
  await button(page, 'Change dates').click();
  await button(datesSheet(page), 'Close').click();
  await expect(datesSheet(page)).toBeHidden();
  await expect(button(page, 'Request')).toBeHidden();
  await expect(shown(page, UNAVAILABLE)).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'No car is free here')).toBeVisible();
});

test('dates around an approved rental, past, reversed or over 90 days are refused with the cause', async ({
  area,
  people,
  openPhone,
}) => {
  const owner = await people.owner();
  const orderId = await requestCar(
    await people.customer(),
    await people.car(owner),
    tenToTen(june(1), june(3)),
  );
  await owner.call('approveRental', {orderId});
  const phone = await openPhone(await people.customer());
  const {page} = phone;
  await browse(page, area);
  await carCards(page).click();
  await expect(button(page, 'Request')).toBeEnabled();
  await button(page, /^Dates and times:/).click();
  const sheet = datesSheet(page);

  async function expectRefused(cause: string) {
    await expect(sheet.getByRole('alert')).toContainText(cause);
    await expect(button(sheet, /^Use these dates/)).toBeHidden();
  }

  await tapDays(sheet, june(-1), june(5));
  await expectRefused(UNAVAILABLE);
  await phone.expectAccessible();

  await tapDays(sheet, june(5), june(5 + 91));
  await expectRefused('Return within 90 days of the start.');

  await tapDays(sheet, june(9), june(7));
  await expect(button(sheet, 'Now tap the return date')).toBeDisabled();
  await tapDays(sheet, june(7));
  await pickTime(page, 'Return time', instantOf(june(7), '08:00'));
  await expectRefused('The return must be after the start.');

  const today = dayOf(Date.now());
  await tapDays(sheet, today, addDays(today, 1));
  await pickTime(page, 'Pick-up time', instantOf(today));
  await expectRefused('That time has passed.');
});

test('a date blocked on a phone in Los Angeles is that date for everyone', async ({
  area,
  people,
  openPhone,
}) => {
  const owner = await people.owner();
  const carId = await people.car(owner);
  const renter = await people.customer();
  await requestCar(renter, carId, tenToTen(june(10), june(12)));
  const abroad = await openPhone(owner, {timeZone: 'America/Los_Angeles'});
  await openMenuItem(abroad.page, 'Vehicles');
  await button(abroad.page, 'Edit or block dates').click();
  await tapDays(abroad.page, june(10));
  await expect(shown(abroad.page, 'Saving declines 1 request')).toBeVisible();
  await button(abroad.page, 'Save').click();
  await expect
    .poll(() => operator.read('rentalCars', carId))
    .toMatchObject({blockedDates: [june(10)]});

  const {page} = await openPhone(await people.customer());
  await browse(page, area, tenToTen(june(9), june(10)));
  await expect(shown(page, 'No car is free here')).toBeVisible();
  await pickPeriod(page, tenToTen(june(8), june(9)));
  await carCards(page).click();
  await expect(button(page, /unavailable$/)).toHaveText(['10']);
  await tapDays(page, june(11), june(14));
  await expect(shown(page, '₹4,500')).toBeVisible();
});

function nextLondonClockChange(): Day {
  const noonInLondon = (day: Day) =>
    new Date(`${day}T12:00Z`).toLocaleTimeString('en-GB', {
      timeZone: 'Europe/London',
    });
  const soon = addDays(dayOf(Date.now()), 3);
  return eachDay(soon, addDays(soon, 300)).find(
    day => noonInLondon(day) !== noonInLondon(soon),
  )!;
}

test('a rental across a clock change, on a phone in London, has India’s days and price', async ({
  area,
  people,
  openPhone,
}) => {
  const renter = await people.customer();
  await people.car(await people.owner());
  const change = nextLondonClockChange();
  const [rentalStart, rentalEnd] = [addDays(change, -1), addDays(change, 1)];
  const period = tenToTen(rentalStart, rentalEnd);

  const {page} = await openPhone(renter, {timeZone: 'Europe/London'});
  await browse(page, area, period);
  await expect(carCards(page)).toContainText('₹3,000 for 2 days');
  await carCards(page).click();
  await requestAndPay(page, '₹3,000');
  expect(await operator.find('orders', {customerId: renter.uid})).toMatchObject(
    [{...period, rentalStart, rentalEnd, total: 3000_00}],
  );
});

test('browse reads past pages that are all taken, hides one’s own car, filters and pages on', async ({
  area,
  people,
  openPhone,
}) => {
  const me = await people.owner();
  const mine = await people.car(me, {model: 'Mine', dailyRate: 100_00});
  const {id, ...listing} = (await operator.read('rentalCars', mine))!;
  const batch = operator.db.batch();
  for (const n of range(60)) {
    batch.set(operator.db.doc(`rentalCars/${id}-${n}`), {
      ...listing,
      ownerId: 'someone-else',
      model: `No. ${n}`,
      dailyRate: 1000_00 + n * 10_00,
      seats: n % 10 === 5 ? 7 : 5,
      category: n % 5 === 0 ? 'suv' : 'compact',
      blockedDates: n < 30 ? [june(2)] : [],
    });
  }
  await batch.commit();

  const {page} = await openPhone(me, {role: 'customer'});
  await browse(page, area, tenToTen(june(1), june(3)));
  await expect(carCards(page).first()).toContainText('No. 30');

  async function filter(name: string, choice: string) {
    await button(page, new RegExp(`^${name}:`)).click();
    await page.getByRole('radio', {name: choice}).click();
  }
  await filter('Category', 'SUV');
  await filter('Seats', '6+ seats');
  await filter('Price', 'Up to ₹1,500');
  await expect(carCards(page)).toHaveText([/No\. 35/, /No\. 45/]);
  await filter('Category', 'Van');
  await button(page, 'Clear filters').click();

  await button(page, /No\. 30/).hover();
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 1500);
        return button(page, /No\. 59/).isVisible();
      },
      {intervals: [200]},
    )
    .toBe(true);
});
