import type {Page} from '@playwright/test';
import {askForCode, openProfile} from './support/account';
import {textbox} from './support/locators';
import {expect, test} from './support/test';
import {operator, sms} from './support/world';

async function photographId(page: Page) {
  await page.getByRole('button', {name: 'Take photo'}).click();
  await expect(
    page.getByRole('button', {name: 'Remove photo 1'}),
  ).toBeVisible();
}

const submit = (page: Page) =>
  page.getByRole('button', {name: 'Submit for approval'}).click();

const expectVerdict = (page: Page, name: string) =>
  expect(page.getByRole('heading', {name, exact: true})).toBeVisible();

test('a new driver is rejected, resubmits, and sees each decision live', async ({
  people,
  openPhone,
}) => {
  const number = await people.newNumber();
  const phone = await openPhone();
  const {page} = phone;
  await askForCode(page, number);
  await page.getByLabel('Six-digit code').fill(await sms.code(number));
  await page.getByLabel('Your name').fill('K. S. Ravi');
  await page.getByRole('checkbox', {name: 'Driver'}).click();
  await page.getByRole('button', {name: 'Continue'}).click();

  await page.getByLabel('Number plate').fill('my car');
  await submit(page);
  await expect(page.getByRole('alert')).toHaveText([
    'Add a photo of your ID.',
    'Enter your licence number.',
    'Choose your kind of vehicle.',
    'Enter the make and model.',
    /as on the plate/,
  ]);
  await phone.expectAccessible();
  await photographId(page);
  await page.getByLabel('Driving licence number').fill('ka-01 2020 0012345');
  await page.getByRole('radio', {name: 'Sedan'}).click();
  await page.getByLabel('Make and model').fill('Maruti Dzire');
  await page.getByLabel('Number plate').fill('ka 1 ab 1234');
  await submit(page);
  await expectVerdict(page, 'Awaiting approval');

  const users = await operator.db
    .collection('users')
    .where('phone', '==', number)
    .get();
  const profile = operator.db.doc(
    `providerProfiles/${users.docs[0]!.id}_driver`,
  );
  const vehicle = operator.db.doc(`providerVehicles/${profile.id}`);
  await profile.update({
    status: 'rejected',
    reason: 'The licence does not match the ID.',
  });
  await expect(page.getByRole('alert')).toContainText('does not match the ID');
  await expect(page.getByLabel('Number plate')).toHaveValue('KA 01 AB 1234');
  await expect(page.getByLabel('Driving licence number')).toHaveValue(
    'KA01 20200012345',
  );
  await page.getByLabel('Driving licence number').fill('KA01 20200054321');
  await submit(page);
  await expectVerdict(page, 'Awaiting approval');
  expect((await profile.get()).data()).toMatchObject({
    status: 'pending',
    licenceNo: 'KA0120200054321',
  });

  await profile.update({status: 'approved'});
  await vehicle.update({status: 'approved'});
  await expectVerdict(page, 'Approved');
  await profile.update({
    status: 'suspended',
    reason: 'Your licence has expired.',
  });
  await expectVerdict(page, 'Suspended');
  await expect(page.getByRole('button', {name: 'Edit'})).toBeHidden();
});

test('a customer adds delivery by bicycle with no licence, over a restart, and then a car to let, typing nothing twice @drops', async ({
  people,
  openPhone,
}) => {
  const phone = await openPhone(await people.customer());
  const {page} = phone;
  async function addRole(name: string) {
    await openProfile(page);
    await page.getByRole('button', {name: 'Add a role'}).click();
    await page.getByRole('button', {name}).click();
  }

  await addRole('Delivery person');
  await page.getByRole('radio', {name: 'Bicycle'}).click();
  await expect(page.getByLabel('Driving licence number')).toBeHidden();
  await photographId(page);
  await phone.restart();
  await addRole('Delivery person');
  await submit(page);
  await expectVerdict(page, 'Awaiting approval');

  await page.getByRole('button', {name: 'Go to Home'}).click();
  await openProfile(page);
  await expect(
    page.getByRole('radio', {name: 'Delivery person Awaiting approval'}),
  ).toBeChecked();
  await page.getByRole('radio', {name: 'Customer'}).click();
  await expect(page.getByRole('button', {name: /^Taxi/})).toBeVisible();

  await addRole('Car owner');
  await page.getByLabel('Driving licence number').fill('KA01 20200012345');
  await expect(page.getByRole('radio', {name: 'Bike'})).toBeHidden();
  await page.getByRole('radio', {name: 'SUV'}).click();
  await page.getByLabel('Make and model').fill('Tata Nexon EV');
  await page.getByLabel('Number plate').fill('ka 5 mn 77');
  await submit(page);
  await page.getByRole('button', {name: 'Go to Home'}).click();
  await page.getByRole('button', {name: 'Add a car'}).click();
  await expect(textbox(page, 'Make')).toHaveValue('Tata');
  await expect(textbox(page, 'Model')).toHaveValue('Nexon EV');
  await expect(textbox(page, 'Number plate')).toHaveValue('KA 05 MN 0077');
  await expect(page.getByRole('radio', {name: 'SUV'})).toBeChecked();
});
