import type {Page} from '@playwright/test';
import {openProfile} from './support/account';
import {button, radio} from './support/locators';
import {pickPlace, placeField} from './support/places';
import {expect, test} from './support/test';
import {operator} from './support/world';

async function askToDelete(page: Page) {
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
}

test('preferences fill the taxi, payment and courier forms @drops', async ({
  area,
  people,
  openPhone,
}) => {
  const customer = await people.customer();
  const phone = await openPhone(customer);
  const {page} = phone;
  const pin = page.getByRole('switch', {name: 'Use a PIN'});
  await openProfile(page);
  await button(page, 'Change name').click();
  await page.getByLabel('Your name').fill(' Asha  D’Souza');
  await button(page, 'Save').click();
  await pin.click();
  for (const choice of ['SUV', 'Leave at door', 'Cash', 'Dark', 'Large']) {
    await radio(page, choice).click();
  }
  await phone.expectAccessible();
  await expect
    .poll(() => operator.read('users', customer.uid))
    .toMatchObject({name: 'Asha D’Souza', payMethod: 'cash'});

  await phone.restart();
  await button(page, 'Taxi').click();
  await pickPlace(page, 'Pick-up', area.pickup);
  await pickPlace(page, 'Drop-off', area.dropoff);
  await expect(radio(page, /^SUV/)).toBeChecked();
  await expect(pin).toBeChecked();
  await button(page, 'Confirm').click();
  await expect(radio(page, /^Cash/)).toBeChecked();

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, 'Courier').click();
  await expect(radio(page, 'Leave at door')).toBeChecked();

  await test.step('and the trip’s places are now recent', async () => {
    await placeField(page, 'Drop-off').click();
    await button(page, area.dropoff.label).click();
    await expect(placeField(page, 'Drop-off')).toContainText(
      area.dropoff.label,
    );
  });
});

test('deleting an account signs out, and leaves nothing on the phone', async ({
  people,
  openPhone,
}) => {
  const customer = await people.customer();
  const {page} = await openPhone(customer);
  const kept = () => page.evaluate(() => JSON.stringify(sessionStorage));
  await openProfile(page);
  expect(await kept()).toContain(customer.phone);

  await askToDelete(page);
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(page.getByLabel('Mobile number')).toBeEmpty();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect.poll(() => operator.read('users', customer.uid)).toBeFalsy();
  await expect.poll(kept).not.toContain(customer.phone);
});

test('a driver’s deletion is refused during a trip, then waits for the payout', async ({
  people,
  orders,
  openPhone,
}) => {
  const [customer, driver] = await Promise.all([
    people.customer(),
    people.driver(),
  ]);
  const orderId = await orders.job(customer, driver, 'in_progress');
  const {page} = await openPhone(driver);
  await button(page, 'Back').click();
  await openProfile(page);
  await button(page, 'Delete account').click();
  await expect(page.getByRole('dialog')).toContainText(
    'once your taxi order has ended',
  );
  await button(page, 'View order').click();
  await expect(button(page, 'Completed')).toBeVisible();
  await button(page, 'Back').click();

  await orders.advance(driver, orderId, 'completed');
  await askToDelete(page);
  await expect(page.getByText('Waiting to be deleted')).toBeVisible();
  await button(page, 'Keep my account').click();
  await expect(page.getByText('Waiting to be deleted')).toBeHidden();
});

test('signing out warns of a job step that is not sent yet @drops', async ({
  people,
  orders,
  openPhone,
}) => {
  const [customer, driver] = await Promise.all([
    people.customer(),
    people.driver(),
  ]);
  await orders.job(customer, driver);
  const phone = await openPhone(driver);
  const {page} = phone;
  await expect(button(page, 'Arrived')).toBeVisible();
  await phone.setNetwork('off');
  await button(page, 'Arrived').click();
  await button(page, 'Back').click();

  await openProfile(page);
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 update not sent yet')).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await page.getByLabel('Mobile number').click();
  await expect(page.getByRole('dialog')).toBeHidden();
});
