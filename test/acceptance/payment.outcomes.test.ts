import {MINUTE} from '@domain/time';
import {ordersPlacedBy} from './support/booking';
import {button, radio, shown} from './support/locators';
import {pickPlace} from './support/places';
import {expect, test} from './support/test';
import {gateway, operator} from './support/world';

const UNPAID = /Awaiting payment/;
const UNSEEN = {status: 'awaiting_payment', offer: null, askedIds: []};

test('a failed payment reaches no driver, and Retry books the same order', async ({
  people,
  orders,
  openPhone,
}) => {
  const [asha, ravi] = await Promise.all([people.customer(), people.driver()]);
  const {page} = await openPhone(asha);
  await orders.goOnline(ravi);
  const orderId = await orders.taxi(asha, {method: null});
  await gateway.nextCharges(asha, 'fail');

  await button(page, UNPAID).click();
  await button(page, 'Pay ₹139.50').click();
  await expect(page.getByRole('alert')).toContainText('Payment failed');
  await expect(radio(page, /^Cash/)).toBeEnabled();
  expect(await ordersPlacedBy(asha)).toMatchObject([UNSEEN]);

  await button(page, 'Retry').click();
  await expect(shown(page, /^Finding/)).toBeVisible();
  await expect
    .poll(() => operator.read('offers', ravi.uid))
    .toMatchObject({orderId});
  expect(await gateway.books(asha)).toMatchObject([{id: orderId}]);
});

test(
  'a payment that hangs reaches no driver and rules out cash, until it settles',
  {tag: '@waits'},
  async ({people, orders, area, openPhone}) => {
    const [asha, ravi] = await Promise.all([
      people.customer(),
      people.driver(),
    ]);
    const {page} = await openPhone(asha);
    await gateway.nextCharges(asha, ...Array<'timeout'>(9).fill('timeout'));
    await button(page, 'Taxi').click();
    await pickPlace(page, 'Drop-off', area.dropoff);
    await orders.goOnline(ravi);
    await button(page, 'Confirm').click();
    await button(page, 'Pay ₹139.50').click();

    await expect(shown(page, 'No answer from the bank yet')).toBeVisible();
    await expect(radio(page, /^Cash/)).toBeDisabled();
    await expect(button(page, 'Retry')).toBeEnabled();
    await button(page, 'Back').click();
    await expect(button(page, 'See payment')).toBeVisible();
    expect(await ordersPlacedBy(asha)).toMatchObject([UNSEEN]);

    await gateway.nextCharges(asha);
    await expect(shown(page, /^Finding/)).toBeVisible({timeout: MINUTE});
    expect(await gateway.books(asha)).toMatchObject([{amount: 139_50}]);
  },
);

test('a price that changed after the quote shows before it is paid', async ({
  people,
  orders,
  area,
  openPhone,
}) => {
  const [asha, ravi] = await Promise.all([people.customer(), people.driver()]);
  const orderId = await orders.job(asha, ravi, 'assigned', {method: 'cash'});
  const {page} = await openPhone(asha);
  await button(page, 'Taxi').click();
  await pickPlace(page, 'Drop-off', area.dropoff);
  await expect(radio(page, /^Mini/)).toContainText('₹139.50');

  await asha.call('cancelOrder', {orderId, fee: 13_95});
  await button(page, 'Confirm').click();
  await expect(page.getByRole('alert')).toContainText('now ₹153.45');
  await expect(radio(page, /^Mini/)).toContainText('₹153.45');
  expect(await ordersPlacedBy(asha)).toHaveLength(1);

  await button(page, 'Confirm').click();
  await expect(button(page, 'Pay ₹153.45')).toBeVisible();
  await expect(shown(page, 'Earlier cancellation fee')).toBeVisible();
});

test('a slot that lapsed before payment moves to the next, in the same order', async ({
  people,
  orders,
  openPhone,
}) => {
  const asha = await people.customer();
  const now = Date.now();
  const id = await orders.courier(asha.at(now - 10 * MINUTE), {
    scheduledAt: now + 25 * MINUTE,
    notes: 'Ring twice',
    method: null,
  });
  const {page} = await openPhone(asha);

  await button(page, UNPAID).click();
  await expect(shown(page, 'That time is now too soon')).toBeVisible();
  await button(page, /^Move to /).click();
  await button(page, 'Pay ₹110').click();

  await expect(shown(page, /^Scheduled/)).toBeVisible();
  const placed = await ordersPlacedBy(asha);
  expect(placed).toMatchObject([
    {id, status: 'searching', notes: 'Ring twice'},
  ]);
  expect(placed[0]?.scheduledAt).toBeGreaterThan(now + 30 * MINUTE);
});
