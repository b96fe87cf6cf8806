import type {Page, Route} from '@playwright/test';
import {button, shown} from './support/locators';
import {expect, test} from './support/test';
import {expectMarkerAt, lastShared} from './support/tracking';

const pinOn = (page: Page) => page.getByRole('img', {name: /^PIN/});

test('the rider’s PIN starts the trip, and she can then share her trip or call 112', async ({
  people,
  orders,
  area,
  openPhone,
}) => {
  const [asha, ravi] = await Promise.all([people.customer(), people.driver()]);
  await orders.job(asha, ravi, 'arrived', {wantsPin: true});
  const [rider, driver] = await Promise.all([openPhone(asha), openPhone(ravi)]);
  await button(rider.page, /Arrived/).click();
  const pin = (await pinOn(rider.page).textContent())!;

  await button(driver.page, 'Picked up').click();
  await driver.page.getByRole('textbox', {name: 'PIN'}).fill(pin);
  // Closed during a slow check, the sheet would start the trip behind his back.
  const held: Route[] = [];
  await driver.page.route('**/checkPin', route => held.push(route));
  await button(driver.page, 'Confirm pick-up').click();
  await expect.poll(() => held.length).toBe(1);
  await expect(button(driver.page, 'Not now')).toBeDisabled();
  await expect(button(driver.page, 'Close')).toBeHidden();
  await held[0]!.continue();
  await expect(shown(rider.page, 'You are on your way')).toBeVisible();
  await expect(pinOn(rider.page)).toBeHidden();

  await expectMarkerAt(rider, area.pickup);
  await button(rider.page, 'Safety').click();
  await button(rider.page, 'Share trip').click();
  const text = await lastShared(rider);
  expect(text).toContain('Driver: Ravi Kumar');
  expect(text).toContain('KA 01 AB 1234');
  expect(text).toContain(
    `?q=${area.pickup.lat.toFixed(5)},${area.pickup.lng.toFixed(5)}`,
  );
  await button(rider.page, 'Call 112').click();
  expect((await rider.device()).dialled).toEqual(['112']);
});

test('a sender can pass the PIN to the recipient, or waive it', async ({
  people,
  orders,
  openPhone,
}) => {
  const [asha, imran] = await Promise.all([
    people.customer(),
    people.deliveryPerson(),
  ]);
  const orderId = await orders.job(asha, imran, 'in_progress', {
    wantsPin: true,
  });
  const deliver = () =>
    imran.call('advanceJob', {orderId, step: 'complete', at: Date.now()});
  const phone = await openPhone(asha);
  const {page} = phone;
  await button(page, /Picked up/).click();

  await button(page, 'Send the PIN to the recipient').click();
  expect(await lastShared(phone)).toContain(
    `PIN ${await pinOn(page).textContent()}`,
  );
  await expect(deliver()).rejects.toThrow(/PIN/);

  await button(page, 'Waive PIN').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Waive PIN'})
    .click();
  await expect(pinOn(page)).toBeHidden();
  await deliver();
  await expect(shown(page, 'The parcel was delivered.')).toBeVisible();
});

test('with no network the driver goes on, and both are told that the PIN was not checked @drops', async ({
  people,
  orders,
  openPhone,
}) => {
  const [asha, ravi] = await Promise.all([people.customer(), people.driver()]);
  await orders.job(asha, ravi, 'arrived', {wantsPin: true});
  const [rider, driver] = await Promise.all([openPhone(asha), openPhone(ravi)]);
  await button(rider.page, /Arrived/).click();

  await button(driver.page, 'Picked up').click();
  await driver.setNetwork('off');
  await button(driver.page, 'Confirm pick-up').click();
  await expect(button(driver.page, 'Completed')).toBeVisible();
  await driver.setNetwork('on');

  for (const {page} of [rider, driver]) {
    await expect(shown(page, 'The PIN was not checked')).toBeVisible();
  }
});
