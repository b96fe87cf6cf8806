import {formatPhone} from '@domain/input/phone';
import {askForCode} from './support/account';
import {expect, test} from './support/test';
import {onlineSwitch} from './support/work';
import {operator, sms} from './support/world';

test('check 1: a new number signs in, and Home has four tiles and no orders', async ({
  people,
  openPhone,
}) => {
  const number = await people.newNumber();
  const phone = await openPhone();
  const {page} = phone;
  await expect(page.getByLabel('Mobile number')).toBeVisible();
  await phone.expectAccessible();

  await askForCode(page, `0${number.slice(3, 8)}-${number.slice(8)}`);
  const code = await sms.code(number);
  await expect(page.getByText(/Resend code in \d+ s/)).toBeVisible();
  await phone.expectAccessible();
  await page.getByLabel('Six-digit code').fill(`Your Chowk code is ${code}.`);

  await page.getByRole('button', {name: 'Continue'}).click();
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  await phone.expectAccessible();
  await page.getByLabel('Your name').fill('  Asha   Rao ');
  await page.getByRole('button', {name: 'Continue'}).click();

  for (const tile of [
    /^Courier/,
    /^Taxi/,
    /^(Car rental|Rent)/,
    /^Outstation/,
  ]) {
    await expect(page.getByRole('button', {name: tile})).toBeVisible();
  }
  await expect(page.getByText('No orders yet')).toBeVisible();
  const users = await operator.db
    .collection('users')
    .where('phone', '==', number)
    .get();
  expect(users.docs.map(user => user.data())).toMatchObject([
    {name: 'Asha Rao', roles: ['customer']},
  ]);
});

test(
  'a wrong code shows inline, the number stays, and a resent code works',
  {tag: '@waits'},
  async ({people, openPhone}) => {
    const number = await people.newNumber();
    const {page} = await openPhone();
    await askForCode(page, '98765');
    await expect(page.getByRole('alert')).toHaveText(
      'A mobile number has 10 digits.',
    );

    await askForCode(page, number.slice(3));
    const wrong = (await sms.code(number)) === '000000' ? '111111' : '000000';
    await page.getByLabel('Six-digit code').pressSequentially(wrong);
    await expect(page.getByRole('alert')).toHaveText(
      'That code is wrong. You have 4 attempts left.',
    );
    await expect(page.getByText(formatPhone(number))).toBeVisible();

    await page
      .getByRole('button', {name: 'Resend code'})
      .click({timeout: 60_000});
    const code = await sms.code(number, 2);
    await expect(page.getByLabel('Six-digit code')).toBeEmpty();
    await page.getByRole('button', {name: 'Change number'}).click();
    await expect(page.getByLabel('Mobile number')).toHaveValue(number.slice(3));
    await page.getByRole('button', {name: 'Get code'}).click();
    await page.getByLabel('Six-digit code').fill(code);
    await expect(page.getByText('Welcome to Chowk')).toBeVisible();
  },
);

test('with the server out of reach, each step of sign-in offers Retry, and a driver lands on their own Home @drops', async ({
  people,
  openPhone,
}) => {
  const {phone: number} = await people.driver();
  const phone = await openPhone();
  const {page} = phone;
  async function failThenRetry(step: () => Promise<void>) {
    await phone.setNetwork('off');
    await step();
    await expect(page.getByText('Chowk can’t be reached.')).toBeVisible();
    await phone.setNetwork('on');
    await page.getByRole('button', {name: 'Retry'}).click();
  }

  await failThenRetry(() => askForCode(page, number));
  await expect(page.getByText('Enter your code')).toBeVisible();
  const [message] = await sms.inbox(number);
  await failThenRetry(() =>
    page.getByLabel('Six-digit code').fill(message!.text),
  );
  await expect(onlineSwitch(page)).toBeEnabled();
});

test('after a restart the customer is still signed in, with the same order @drops', async ({
  area,
  people,
  orders,
  openPhone,
}) => {
  const [customer, driver] = await Promise.all([
    people.customer(),
    people.driver(),
  ]);
  await orders.job(customer, driver);
  const phone = await openPhone();
  const {page} = phone;
  await askForCode(page, customer.phone);
  await expect(page.getByText('Enter your code')).toBeVisible();
  const [message] = await sms.inbox(customer.phone);
  await page.getByLabel('Six-digit code').fill(message!.text);
  await expect(page.getByText(area.dropoff.label)).toBeVisible();

  await phone.restart();
  await page.getByText(area.dropoff.label).click();
  await expect(page.getByText('KA 01 AB 1234').last()).toBeVisible();
});
