import {button, tap} from './support/locators';
import {expect, test} from './support/test';
import {expectNotice, onlineSwitch, pickUpParcel} from './support/work';
import {operator} from './support/world';

test('a courier job finished offline across a restart keeps its real times and is paid once @drops', async ({
  people,
  orders,
  openPhone,
}) => {
  const [asha, imran] = await Promise.all([
    people.customer(),
    people.deliveryPerson(),
  ]);
  const orderId = await orders.job(asha, imran, 'assigned', {
    deliveryPref: 'leave_at_door',
  });
  const phone = await openPhone(imran);
  const {page} = phone;
  await expect(button(page, 'Call Shobha Rao')).toBeVisible();

  await phone.setNetwork('off');
  await pickUpParcel(page);
  await expect(button(page, 'Completed')).toBeVisible();
  await phone.restart();
  await expect(button(page, 'Call Shobha Rao')).toBeVisible();
  await tap(page, 'Completed');
  await expect(button(page, 'Finish job')).toBeDisabled();
  await tap(page, 'Take photo', 'Finish job');
  await expect(page.getByText('You earned ₹88.')).toBeVisible();
  await phone.restart();
  await expect(page.getByText('3 steps and 2 photos saved')).toBeVisible();
  expect(await operator.read('orders', orderId)).toMatchObject({
    status: 'assigned',
  });

  const backAt = Date.now();
  await phone.setNetwork('on');
  await expect(
    page.getByRole('button', {name: /Today’s earnings.*₹88/i}),
  ).toBeVisible();
  await expect
    .poll(() => operator.find('photos', {ownerId: imran.uid, orderId}))
    .toHaveLength(2);
  expect((await operator.read('orders', orderId))!.endedAt).toBeLessThan(
    backAt,
  );
  expect(await operator.find('payouts', {providerId: imran.uid})).toMatchObject(
    [{amount: 88_00}],
  );
  const kept = await page.evaluate(() => JSON.stringify(sessionStorage));
  expect(kept).not.toContain(asha.phone);
});

test('a provider whose customer cancelled meanwhile is told so, and is not paid @drops', async ({
  people,
  orders,
  openPhone,
}) => {
  const [asha, imran] = await Promise.all([
    people.customer(),
    people.deliveryPerson(),
  ]);
  const orderId = await orders.job(asha, imran);
  const phone = await openPhone(imran);
  const {page} = phone;
  await expect(button(page, 'Arrived')).toBeVisible();
  await phone.setNetwork('off');
  await asha.call('cancelOrder', {orderId, fee: 11_00});
  await pickUpParcel(page);

  await phone.setNetwork('on');
  await expect(
    page.getByRole('dialog', {name: 'That didn’t go through'}),
  ).toContainText('cancelled');
  await expect(
    page.getByText('The customer cancelled this order. You are free'),
  ).toBeVisible();
  await expectNotice(phone, 'Courier: cancelled');
  expect(await operator.find('payouts', {providerId: imran.uid})).toEqual([]);
});

test('a proof photo on a very slow network follows, while the job goes on', async ({
  people,
  orders,
  openPhone,
}) => {
  const [asha, imran] = await Promise.all([
    people.customer(),
    people.deliveryPerson(),
  ]);
  const orderId = await orders.job(asha, imran);
  const {page} = await openPhone(imran);
  let letThrough = () => {};
  const held = new Promise<void>(resolve => (letThrough = resolve));
  await page.route('**/uploadPhoto', route =>
    held.then(() => route.continue()),
  );

  await pickUpParcel(page);
  const pingCount = async () =>
    (await operator.find('locationPings', {orderId})).length;
  await expect.poll(pingCount).toBeGreaterThan(await pingCount());
  await tap(page, 'Completed', 'Finish job');
  await expect(button(page, 'Skip')).toBeVisible();
  const photos = () => operator.find('photos', {ownerId: imran.uid, orderId});
  expect(await photos()).toEqual([]);

  letThrough();
  const {proofPhotoKey} = (await operator.read('orders', orderId))!;
  await expect.poll(photos).toMatchObject([{id: proofPhotoKey}]);
});

test('a provider declines one job, releases the next, and takes a third back to its sender', async ({
  people,
  orders,
  openPhone,
}) => {
  const [asha, imran] = await Promise.all([
    people.customer(),
    people.deliveryPerson(),
  ]);
  const {page} = await openPhone(imran);
  const expectOrder = (id: string, fields: Record<string, unknown>) =>
    expect.poll(() => operator.read('orders', id)).toMatchObject(fields);
  await orders.goOnline(imran);

  const declined = await orders.courier(asha);
  await tap(page, 'Decline');
  await expectOrder(declined, {offer: null});

  const released = await orders.courier(asha);
  await tap(page, 'Accept', 'Arrived', 'Help with this job');
  await page.getByRole('button', {name: 'Report a no-show'}).click();
  await expect(page.getByText(/^Please wait until/)).toBeVisible();
  await expect(button(page, 'Report a no-show')).toBeDisabled();
  await tap(page, 'Not now', 'Help with this job');
  await page.getByRole('button', {name: 'Release job'}).click();
  await tap(page, 'Release job');
  await expect(onlineSwitch(page)).toBeChecked();
  await expectOrder(released, {status: 'searching', providerId: null});

  const returned = await orders.job(asha, imran, 'in_progress');
  await tap(page, 'Help with this job');
  await page.getByRole('button', {name: 'Return to sender'}).click();
  await tap(page, 'Return to sender', 'Returned', 'Finish job');
  await expectOrder(returned, {status: 'completed', ending: 'returned'});
});
