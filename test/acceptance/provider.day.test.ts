import Papa from 'papaparse';
import {formatRupees, providerShare} from '@domain/money';
import {dayOf, formatDay, monthOf} from '@domain/time';
import {enrol} from '../../dev/city/people';
import {button, radio, shown, tap} from './support/locators';
import {expect, test} from './support/test';
import {expectNotice, onlineSwitch, pickUpParcel} from './support/work';
import {operator, sms} from './support/world';

test('check 9: a pending provider’s online switch is disabled and says "Awaiting approval"', async ({
  people,
  openPhone,
}) => {
  const imran = await people.deliveryPerson({pending: true});
  const phone = await openPhone(imran);
  const {page} = phone;
  await expect(onlineSwitch(page)).toContainText('Awaiting approval');
  await expect(onlineSwitch(page)).toBeDisabled();
  await phone.expectAccessible();

  await operator.decide(`${imran.uid}_delivery`, {
    status: 'rejected',
    reason: 'The photo is blurred.',
  });
  await expect(page.getByRole('alert')).toContainText('The photo is blurred.');
  await expect(onlineSwitch(page)).toBeDisabled();
  await tap(page, 'Edit and resubmit');
  await expect(button(page, 'Submit for approval')).toBeVisible();
});

test('a new delivery person goes from sign-up to a payout in Earnings', async ({
  area,
  people,
  orders,
  openPhone,
}) => {
  const [number, asha, phone] = await Promise.all([
    people.newNumber(),
    people.customer(),
    openPhone(),
  ]);
  const {page} = phone;
  await page.getByLabel('Mobile number').fill(number);
  await tap(page, 'Get code');
  await page.getByLabel('Six-digit code').fill(await sms.code(number));
  await page.getByLabel('Your name').fill('Imran Pasha');
  await page.getByRole('checkbox', {name: 'Delivery person'}).click();
  await tap(page, 'Continue');
  await page.getByRole('radio', {name: 'bicycle'}).click();
  await tap(page, 'Take photo');
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await tap(page, 'Submit for approval', 'Go to Home');

  const [user] = await operator.find('users', {phone: number});
  await operator.decide(`${user!.id}_delivery`, {
    status: 'approved',
    reason: '',
  });
  await onlineSwitch(page).click();
  await expect(onlineSwitch(page)).toBeChecked();
  await tap(page, 'Open menu', 'Earnings');
  await expect(page.getByText('No payouts yet')).toBeVisible();

  const orderId = await orders.courier(asha, {notes: '<b>Fragile</b>'});
  await expect(
    page.getByRole('dialog', {name: 'New courier job'}),
  ).toContainText('₹88');
  expect((await phone.device()).buzzing).toBe(true);
  await expectNotice(phone, 'New courier job');
  await tap(page, 'Accept', 'Navigate', 'Call Shobha Rao');
  await expect(page.getByText('<b>Fragile</b>')).toBeVisible();
  expect(await phone.device()).toMatchObject({
    buzzing: false,
    navigated: [{lat: area.pickup.lat, lng: area.pickup.lng}],
    dialled: ['+919700000001'],
  });
  await phone.expectAccessible();
  await pickUpParcel(page);
  await expect(page.getByText('5.0 km away')).toBeVisible();
  await tap(page, 'Completed', 'Finish job', 'Skip');

  await page.getByRole('button', {name: /Today’s earnings.*₹88/i}).click();
  await expect(
    page.getByRole('button', {name: /Courier.*₹88.*Pending/}),
  ).toBeVisible();
  await operator.db.doc(`payouts/${orderId}`).update({status: 'paid'});
  await expect(
    page.getByRole('button', {name: /Courier.*₹88.*Paid/}),
  ).toBeVisible();
});

test('with location denied, off or mocked, a provider is told why and stays off duty', async ({
  people,
  openPhone,
}) => {
  const ravi = await people.driver();
  const phone = await openPhone(ravi, {location: 'denied'});
  const {page} = phone;
  await onlineSwitch(page).click();
  await expect(page.getByText('Chowk needs your location')).toBeVisible();
  await tap(page, 'Open settings');

  await phone.setAccess({location: 'off'});
  await onlineSwitch(page).click();
  await expect(page.getByText('Location is switched off')).toBeVisible();
  await tap(page, 'Open settings');
  expect((await phone.device()).settingsOpened).toEqual(['denied', 'off']);

  await phone.setAccess({location: 'granted'});
  await phone.setMocked(true);
  await onlineSwitch(page).click();
  await expect(page.getByText('Mock location is on')).toBeVisible();
  expect(
    await operator.read('providerProfiles', `${ravi.uid}_driver`),
  ).toMatchObject({online: false});

  await phone.setMocked(false);
  await onlineSwitch(page).click();
  await expect(page.getByText('You are online')).toBeVisible();
  await expect(page.getByText('Mock location is on')).toBeHidden();

  await test.step('another role doesn’t say that the location is unused', async () => {
    await enrol({name: ravi.name, phone: ravi.phone, role: 'delivery'});
    await tap(page, 'Open menu', 'Delivery person');
    await expect(page.getByText('Your location is in use')).toBeVisible();
    await tap(page, 'Open menu');
    await expect(button(page, 'Driver')).toContainText('Online');
    await phone.expectAccessible();
    await tap(page, 'Driver');
    await expect(page.getByText('You are online', {exact: true})).toBeVisible();
  });
});

test('a schedule merges overlaps, crosses midnight and copies to other days', async ({
  people,
  openPhone,
}) => {
  const ravi = await people.driver();
  const phone = await openPhone(ravi, {timeZone: 'America/Los_Angeles'});
  const {page} = phone;
  async function chooseTime(field: string, partOfDay: string, time: string) {
    await page.getByRole('button', {name: `${field}:`}).click();
    const sheet = page.getByRole('dialog', {name: field});
    await sheet.getByRole('radio', {name: partOfDay}).click();
    await sheet.getByRole('radio', {name: time, exact: true}).click();
    await expect(sheet).toBeHidden();
  }
  await tap(page, 'Open menu', 'Schedule', 'Add hours on Monday', 'Save hours');
  await expect(button(page, 'Monday, 9:00 am – 6:00 pm')).toBeVisible();

  await tap(page, 'Add hours');
  await page.getByRole('checkbox', {name: 'Monday'}).click();
  await chooseTime('From', 'Morning', '11:00 am');
  await chooseTime('Until', 'Early', '2:00 am');
  await tap(page, 'Save hours', 'Copy Monday to other days');
  await page.getByRole('checkbox', {name: 'Friday'}).click();
  await page.getByRole('checkbox', {name: 'Sunday'}).click();
  await tap(page, 'Copy hours', 'Friday, 9:00 am – 2:00 am next day', 'Remove');

  await expect
    .poll(() => operator.read('providerProfiles', `${ravi.uid}_driver`))
    .toMatchObject({
      hours: [0, 1].map(weekday => ({weekday, start: '09:00', end: '02:00'})),
    });
  await expect(page.getByText('34 h a week')).toBeVisible();
  await phone.expectAccessible();
});

test('Earnings shows the cash owed, and shares a statement of every payout', async ({
  people,
  orders,
  openPhone,
}) => {
  const [asha, ravi] = await Promise.all([people.customer(), people.driver()]);
  const online = await orders.job(asha, ravi, 'completed');
  const cash = await orders.job(asha, ravi, 'completed', {method: 'cash'});
  const {total} = (await operator.read('orders', cash))!;
  const share = providerShare(total);
  const phone = await openPhone(ravi);
  const {page} = phone;
  await tap(page, 'Open menu', 'Earnings');
  await expect(page.getByText('Payouts pending').locator('..')).toContainText(
    formatRupees(share),
  );
  await expect(
    page.getByText('Cash you owe Chowk').locator('..'),
  ).toContainText(formatRupees(total - share));
  await phone.expectAccessible();

  await radio(page, 'By week').click();
  const bothJobs = shown(page, '2 jobs, after Chowk’s 20%');
  await expect(bothJobs).toBeVisible();
  await radio(page, 'Dates').click();
  await radio(page, 'Last month').click();
  await expect(shown(page, 'Nothing earned')).toBeVisible();
  await tap(page, /change dates/, 'Next month');
  const today = dayOf(Date.now());
  for (const day of [monthOf(today), today]) {
    await button(page, new RegExp(formatDay(day, ' D MMMM'))).click();
  }
  await expect(bothJobs).toBeVisible();
  await tap(page, 'Share statement');
  await expect.poll(async () => (await phone.device()).shared).toHaveLength(1);
  const {title, text} = (await phone.device()).shared[0]!;
  expect(title).toBe(`chowk-earnings-${monthOf(today)}-to-${today}.csv`);
  expect(
    Papa.parse(text, {header: true, dynamicTyping: true}).data,
  ).toMatchObject([
    {Order: online, 'Earnings (INR)': share / 100, Payout: 'Pending'},
    {Order: cash, 'Earnings (INR)': share / 100, Payout: 'Paid'},
  ]);
});
