import {sum} from 'es-toolkit';
import {button, radio, shown} from './support/locators';
import {expect, test} from './support/test';
import {lastShared, openFromHistory} from './support/tracking';
import {gateway, operator} from './support/world';

test('check 11: four stars update the provider’s average, and the payout is 80% of the fare @drops', async ({
  people,
  orders,
  openPhone,
}) => {
  const [asha, ravi] = await Promise.all([people.customer(), people.driver()]);
  const earlier = await orders.job(asha, ravi, 'completed', {method: 'cash'});
  await asha.call('rateOrder', {orderId: earlier, stars: 5});
  const orderId = await orders.job(asha, ravi, 'in_progress');
  const [rider, driver] = await Promise.all([openPhone(asha), openPhone(ravi)]);
  await button(rider.page, /On the trip/).click();
  await expect(shown(rider.page, '5.0 · Driver')).toBeVisible();

  await button(driver.page, 'Completed').click();
  await button(driver.page, 'Finish job').click();
  await expect(button(rider.page, 'Submit')).toBeDisabled();
  await radio(rider.page, '4 stars').click();
  await rider.expectAccessible();
  await button(rider.page, 'Submit').click();

  await button(driver.page, 'Skip').click();
  await expect(shown(driver.page, /^4\.5$/)).toBeVisible();
  await openFromHistory(driver.page, /Paid online/);
  await expect(
    driver.page.getByRole('group', {name: 'Your payout'}),
  ).toContainText('Fare₹139.50Commission (20%)−₹27.90You earned₹111.60');
  expect(await operator.find('payouts', {orderId})).toMatchObject([
    {providerId: ravi.uid, amount: 111_60, status: 'pending'},
  ]);

  await test.step('the trip is under Orders with no network too', async () => {
    await rider.setNetwork('off');
    await openFromHistory(rider.page, /Paid online/);
    await expect(button(rider.page, 'Share receipt')).toBeVisible();
  });
});

test('a receipt with fractions of a paisa adds up to the charge, on screen and when you share it', async ({
  people,
  orders,
  area,
  openPhone,
}) => {
  const [asha, ravi] = await Promise.all([
    people.customer(),
    people.driver('bike'),
  ]);
  await orders.job(asha, ravi, 'completed', {
    dropoff: {...area.place('Lake', 2850), address: 'Flat 4B'},
  });
  const phone = await openPhone(asha);
  const {page} = phone;
  await test.step('Home first asks how the trip was', async () => {
    await radio(page, '3 stars').click();
    await button(page, 'Submit').click();
    await expect(shown(page, 'Recent orders')).toBeVisible();
    await expect(shown(page, 'How was your trip')).toBeHidden();
  });
  await openFromHistory(page, /Completed/);
  await expect(page.getByLabel('3 out of 5 stars')).toBeVisible();

  const figures = page
    .getByRole('group', {name: 'Fare'})
    .getByText(/^−?₹[\d.]+$/);
  await expect(figures).toHaveCount(5);
  const written = await figures.allTextContents();
  const parts = written.map(text =>
    Math.round(Number(text.replace('−', '-').replace('₹', '')) * 100),
  );
  const total = parts.pop();
  expect(sum(parts)).toBe(total);
  expect(await gateway.books(asha)).toMatchObject([{amount: total}]);
  await phone.expectAccessible();

  await button(page, 'Share receipt').click();
  const text = await lastShared(phone);
  expect(text.match(/(?<=: )−?₹[\d.]+$/gm)).toEqual(written);
  expect(text).toContain('Payment: Paid online');
  expect(text).not.toContain('Flat 4B');
});

test('a finished job shows its provider no number, flat or recipient', async ({
  people,
  orders,
  area,
  openPhone,
}) => {
  const [asha, imran] = await Promise.all([
    people.customer(),
    people.deliveryPerson(),
  ]);
  const orderId = await orders.job(asha, imran, 'assigned', {
    pickup: {...area.pickup, address: 'Flat 4B'},
  });
  const {page} = await openPhone(imran);
  await expect(button(page, 'Call Asha Menon')).toBeVisible();

  await orders.advance(imran, orderId, 'completed');
  await button(page, 'Skip').click();
  await openFromHistory(page, /Completed/);
  await expect(button(page, 'Photo at pick-up')).toBeVisible();

  await expect(button(page, /^Call/)).toBeHidden();
  const secrets = new RegExp(`${asha.phone.slice(3)}|Flat 4B|Shobha`);
  await expect(page.locator('body')).not.toContainText(secrets);
  expect(await page.evaluate(() => JSON.stringify(sessionStorage))).not.toMatch(
    secrets,
  );
});

test('a reported problem shows on the order, with the operator’s reply and refund', async ({
  people,
  orders,
  openPhone,
}) => {
  const [asha, imran] = await Promise.all([
    people.customer(),
    people.deliveryPerson(),
  ]);
  const orderId = await orders.job(asha, imran, 'completed');
  const phone = await openPhone(asha);
  const {page} = phone;
  await button(page, 'Don’t rate').click();
  await expect(shown(page, 'How was your delivery')).toBeHidden();
  await openFromHistory(page, /Completed/);
  await button(page, 'Report a problem').click();

  await button(page, 'Send report').click();
  await expect(shown(page, 'Tell us what went wrong.')).toBeVisible();
  await page.getByLabel('What went wrong?').fill('The box came crushed.');
  await button(page, 'Take photo').click();
  await expect(button(page, 'Photo 1')).toBeVisible();
  await phone.expectAccessible();
  await button(page, 'Send report').click();
  await expect(shown(page, 'Awaiting reply')).toBeVisible();
  await expect(button(page, 'Your photo')).toBeVisible();

  const [report] = await operator.find('reports', {orderId});
  expect(report).toMatchObject({text: 'The box came crushed.'});
  const actions = operator.db.collection('operatorActions');
  await actions.add({
    action: 'reply',
    target: report!.id,
    text: 'We are sorry.',
  });
  await actions.add({action: 'refund', target: orderId});
  await expect(shown(page, 'We are sorry.')).toBeVisible();
  await expect
    .poll(async () => (await phone.device()).notices.map(({body}) => body))
    .toContain('We are sorry.');
  await expect(shown(page, '₹110 refunded')).toBeVisible();
});
