import {HOUR} from '@domain/time';
import {fillCourier, ordersPlacedBy} from './support/booking';
import {button, radio, shown} from './support/locators';
import {pickPlace, placeField} from './support/places';
import {expect, test} from './support/test';
import {gateway, operator} from './support/world';

test('check 2: a courier to its own pick-up is refused, and no order is made', async ({
  people,
  area,
  openPhone,
}) => {
  const asha = await people.customer();
  const phone = await openPhone(asha);
  const {page} = phone;

  await fillCourier(page, {pickup: area.pickup, dropoff: area.pickup});
  await button(page, 'Confirm').click();

  await expect(page.getByRole('alert')).toHaveText(
    'The drop-off must be more than 100 m from the pick-up.',
  );
  await expect(page.getByLabel('Recipient’s name')).toHaveValue('Shobha Rao');
  await phone.expectAccessible();
  expect(await ordersPlacedBy(asha)).toEqual([]);
});

test('check 3: a medium courier of 5 km, paid online, is searching at ₹60 + 5 × ₹10', async ({
  people,
  area,
  openPhone,
}) => {
  const asha = await people.customer();
  const phone = await openPhone(asha);
  const {page} = phone;

  await fillCourier(page, area);
  await expect(radio(page, /^Small/)).toContainText('₹90');
  await expect(radio(page, /^Large/)).toContainText('₹140');
  await button(page, 'Confirm').click();
  await expect(shown(page, '5.0 km × ₹10')).toBeVisible();
  await expect(shown(page, /Shobha Rao\s\+91 97000 00001/)).toBeVisible();
  await phone.expectAccessible();
  await button(page, 'Pay ₹110').click();

  await expect(shown(page, /^Finding/)).toBeVisible();
  expect(await ordersPlacedBy(asha)).toMatchObject([
    {status: 'searching', fareEstimate: 110_00, payMethod: 'online'},
  ]);
  expect(await gateway.books(asha)).toMatchObject([{amount: 110_00}]);

  await test.step('Back leads Home, and the next booking starts afresh', async () => {
    await button(page, 'Back').click();
    await expect(button(page, /Courier to Railway Station/)).toBeVisible();
    await phone.expectAccessible();
    await button(page, 'Courier').click();
    await expect(placeField(page, 'Drop-off')).toContainText('Where to?');
    await expect(page.getByLabel('Recipient’s name')).toBeEmpty();
    await radio(page, /^Shobha Rao/).click();
    await expect(page.getByLabel('Recipient’s mobile number')).toHaveValue(
      /97000 00001/,
    );
  });
});

test('a form filled offline outlasts a restart, and is sent once the network is back @drops', async ({
  people,
  area,
  openPhone,
}) => {
  const phone = await openPhone(await people.customer());
  const {page} = phone;
  await expect(shown(page, 'No orders yet')).toBeVisible();

  await phone.setNetwork('off');
  await fillCourier(page, area);
  await phone.restart();
  await button(page, 'Courier').click();

  await expect(shown(page, /^Offline/)).toBeVisible();
  await expect(placeField(page, 'Drop-off')).toContainText('Railway Station');
  await expect(radio(page, /^Medium/)).toBeChecked();
  await expect(page.getByLabel('Recipient’s name')).toHaveValue('Shobha Rao');
  await expect(button(page, 'Confirm')).toBeDisabled();

  await phone.setNetwork('on');
  await button(page, 'Confirm').click();
  await expect(button(page, 'Pay ₹110')).toBeEnabled();
});

test('markup and a formula stay text, and 10,000 characters are refused with the limit', async ({
  people,
  area,
  openPhone,
}) => {
  const asha = await people.customer();
  const {page} = await openPhone(asha);
  const name = page.getByLabel('Recipient’s name');
  const note = page.getByLabel('Note for the delivery person');
  const flood = 'a'.repeat(10_000);

  await fillCourier(page, area);
  await name.fill(flood);
  await note.fill(flood);
  await button(page, 'Confirm').click();
  await expect(page.getByRole('alert')).toHaveText([
    /\d+ characters/,
    /300 characters/,
  ]);
  await expect(note).toHaveValue(flood);

  await name.fill('<b>Shobha</b>');
  await note.fill('=SUM(A1:A9) <i>fragile</i>');
  await button(page, 'Confirm').click();
  await expect(button(page, 'Pay ₹110')).toBeVisible();
  expect(await ordersPlacedBy(asha)).toMatchObject([
    {notes: '=SUM(A1:A9) <i>fragile</i>'},
  ]);
  await button(page, 'Back').click();
  await expect(shown(page, '<b>Shobha</b>')).toBeVisible();
});

test('a slot that lapses while the form is open says so, and offers the next @drops', async ({
  people,
  area,
  openPhone,
}) => {
  const asha = await people.customer();
  const phone = await openPhone(asha);
  const {page} = phone;
  await fillCourier(page, area);
  await radio(page, 'Schedule').click();
  await expect(radio(page, /^Medium/)).toContainText('₹110');

  // Cut off, the phone can't correct its clock by the server's.
  await phone.setNetwork('off');
  const later = Date.now() + 2 * HOUR;
  await page.clock.setSystemTime(later);
  await expect(shown(page, 'That time is now too soon')).toBeVisible();
  await button(page, /^Move to /).click();

  await phone.setNetwork('on');
  await button(page, 'Confirm').click();
  await expect(button(page, 'Pay ₹110')).toBeVisible();
  const [order] = await ordersPlacedBy(asha);
  expect(order?.scheduledAt).toBeGreaterThan(later + HOUR / 2);
});

test('preferences fill the forms, and the choice of a PIN becomes one', async ({
  people,
  area,
  openPhone,
}) => {
  const asha = await people.customer();
  await operator.db.doc(`users/${asha.uid}`).update({
    defaultVehicleClass: 'suv',
    deliveryPref: 'leave_at_door',
    payMethod: 'cash',
  });
  const phone = await openPhone(asha);
  const {page} = phone;
  const pin = page.getByRole('switch', {name: 'Use a PIN'});

  await button(page, 'Courier').click();
  await expect(radio(page, 'Leave at door')).toBeChecked();
  await button(page, 'Back').click();

  await button(page, 'Outstation').click();
  await expect(radio(page, /^SUV/)).toBeChecked();
  await pin.click();
  await button(page, 'Back').click();

  await button(page, 'Taxi').click();
  await pickPlace(page, 'Drop-off', area.dropoff);
  await expect(pin).toBeChecked();
  await expect(radio(page, /^SUV/)).toBeChecked();
  await button(page, 'Confirm').click();
  await expect(button(page, 'Book with cash')).toBeVisible();
  expect(await ordersPlacedBy(asha)).toMatchObject([
    {vehicleClass: 'suv', pin: 'required'},
  ]);
});

test('a taxi shows each class’s fare and ETA, and says when none is near', async ({
  people,
  orders,
  area,
  openPhone,
}) => {
  const [asha, ravi] = await Promise.all([
    people.customer(),
    people.driver('sedan'),
  ]);
  const phone = await openPhone(asha);
  const {page} = phone;
  await orders.goOnline(ravi);

  await button(page, 'Taxi').click();
  await pickPlace(page, 'Drop-off', area.dropoff);

  await expect(page.getByRole('radio')).toHaveText(
    [
      'Bike ₹83.70 None nearby',
      'Mini ₹139.50 None nearby',
      'Sedan ₹181.35 In 5 min',
      'SUV ₹237.15 None nearby',
    ],
    {useInnerText: true},
  );
  await expect(shown(page, '5.0 km · 13 min')).toBeVisible();
  await phone.expectAccessible();
});

test('book again takes a past trip from Home to a paid order in three taps, at today’s price', async ({
  people,
  orders,
  area,
  openPhone,
}) => {
  const [asha, imran] = await Promise.all([
    people.customer(),
    people.deliveryPerson(),
  ]);
  const pastId = await orders.job(asha, imran, 'completed', {
    dropoff: {...area.dropoff, address: 'Platform 2'},
  });
  await operator.db.doc(`orders/${pastId}`).update({total: 95_00});
  const {page} = await openPhone(asha);
  await expect(shown(page, '₹95')).toBeVisible();
  const taps = await page.evaluateHandle(() => {
    const counter = {count: 0};
    addEventListener('pointerdown', () => counter.count++, true);
    return counter;
  });

  await button(page, 'Book again').click();
  await button(page, 'Confirm').click();
  await button(page, 'Pay ₹110').click();

  await expect(shown(page, /^Finding/)).toBeVisible();
  expect(await taps.jsonValue()).toEqual({count: 3});
  const again = (await ordersPlacedBy(asha)).find(({id}) => id !== pastId)!;
  expect(again).toMatchObject({status: 'searching', size: 'M'});
  expect(await operator.read('orderContacts', again.id)).toMatchObject({
    dropoffAddress: 'Platform 2',
    recipient: {name: 'Shobha Rao'},
  });
});
