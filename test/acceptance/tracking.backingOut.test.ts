import {MINUTE} from '@domain/time';
import {button, shown, tap} from './support/locators';
import {expect, test} from './support/test';
import {gateway, operator} from './support/world';

test('check 10: cancelling an assigned taxi shows a 10% fee, and five taps make one fee and one refund', async ({
  people,
  orders,
  openPhone,
}) => {
  const [asha, ravi] = await Promise.all([people.customer(), people.driver()]);
  const orderId = await orders.job(asha, ravi);
  await gateway.nextRefunds(asha, 'fail', 'fail');
  const phone = await openPhone(asha);
  const {page} = phone;
  await button(page, /Assigned/).click();

  await button(page, 'Cancel').click();
  const question = page.getByRole('dialog', {name: 'Cancel this order?'});
  await expect(question).toContainText('Cancellation fee (10%)₹13.95');
  await phone.expectAccessible();
  await button(page, 'Cancel order').click({clickCount: 5});

  await expect(page.getByRole('heading', {name: 'Cancelled'})).toBeVisible();
  await expect(shown(page, 'Refund pending')).toBeVisible();
  await gateway.nextRefunds(asha, 'succeed');
  await expect(
    shown(page, 'A 10% cancellation fee of ₹13.95 was charged.'),
  ).toBeVisible();
  await expect(shown(page, '₹139.50 refunded')).toBeVisible();
  await expect(question).toBeHidden();
  expect((await operator.read('orders', orderId))?.status).toBe('cancelled');
  const books = await gateway.books(asha);
  expect(books.sort((a, b) => b.amount - a.amount)).toMatchObject([
    {id: orderId, amount: 139_50, refunded: true},
    {id: `${orderId}:fee`, amount: 13_95, refunded: false},
  ]);
});

test('when the driver backs out, the customer is told, may cancel free, and gets the next driver, who reports a no-show', async ({
  area,
  people,
  orders,
  openPhone,
}) => {
  const [asha, ravi, sunil] = await Promise.all([
    people.customer(),
    people.driver(),
    people.driver('mini', {name: 'Sunil Gowda'}),
  ]);
  const orderId = await orders.job(asha, ravi);
  const [{page}, driver] = await Promise.all([
    openPhone(asha),
    openPhone(ravi),
  ]);
  await button(page, /Assigned/).click();

  await button(driver.page, 'Help with this job').click();
  await button(driver.page, /^Release job/).click();
  await button(driver.page, 'Release job').click();
  await expect(
    shown(page, 'Your driver can’t make it, so we are finding another.'),
  ).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(
    shown(page, 'Cancelling is free, and your ₹139.50 is refunded in full.'),
  ).toBeVisible();

  await orders.goOnline(sunil);
  await expect.poll(() => operator.read('offers', sunil.uid)).toBeTruthy();
  await sunil.call('acceptOffer', {orderId});
  await expect(shown(page, 'Sunil Gowda')).toBeVisible();
  await expect(
    page.getByRole('dialog'),
    'an offer to cancel free that no longer holds',
  ).toBeHidden();

  await orders.advance(sunil.at(Date.now() - 11 * MINUTE), orderId, 'arrived');
  const waiting = await openPhone(sunil);
  await orders.ping(orderId, area.pickup);
  await tap(waiting.page, 'Help with this job');
  await button(waiting.page, /^Report a no-show/).click();
  await tap(waiting.page, 'Report a no-show');
  await expect(
    shown(waiting.page, 'You reported that the customer didn’t come.'),
  ).toBeVisible();
  await expect(
    shown(page, 'Your driver waited at the pick-up, and nobody came.'),
  ).toBeVisible();
  await expect(
    shown(page, 'A 10% cancellation fee of ₹13.95 was charged.'),
  ).toBeVisible();
});

test('after ten silent minutes the customer may cancel free or search again', async ({
  people,
  orders,
  openPhone,
}) => {
  const [asha, ravi] = await Promise.all([people.customer(), people.driver()]);
  await orders.goOnline(ravi);
  const orderId = await orders.taxi(asha);
  await ravi.at(Date.now() - 11 * MINUTE).call('acceptOffer', {orderId});
  const {page} = await openPhone(asha);
  await button(page, /Assigned/).click();

  await expect(shown(page, 'We haven’t heard from your driver')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(
    shown(page, 'Cancelling is free, and your ₹139.50 is refunded in full.'),
  ).toBeVisible();
  await button(page, 'Keep order').click();
  await button(page, 'Search again').click();

  await expect(page.getByRole('heading', {name: 'Searching'})).toBeVisible();
  expect(await operator.read('orders', orderId)).toMatchObject({
    formerProviderIds: [ravi.uid],
    fee: null,
  });
});
