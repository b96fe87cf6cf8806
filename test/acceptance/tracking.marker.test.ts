import {TIMES} from '@domain/limits';
import {MINUTE, SECOND} from '@domain/time';
import {fillCourier} from './support/booking';
import {button, shown} from './support/locators';
import {expect, test} from './support/test';
import {expectMarkerAt, metresFromMarker} from './support/tracking';
import {operator} from './support/world';

test('check 4: once a courier job is accepted, the customer sees who has it and a moving marker', async ({
  people,
  area,
  openPhone,
}) => {
  const start = area.place('Market', -1200, 500);
  const [customer, provider] = await Promise.all([
    openPhone(await people.customer()),
    openPhone(await people.deliveryPerson(), {at: start}),
  ]);
  const {page} = customer;
  const online = provider.page.getByRole('switch', {name: 'Online'});
  await online.click();
  await expect(online).toBeChecked();

  await fillCourier(page, area);
  await button(page, /^Confirm/).click();
  await button(page, 'Pay ₹110').click();
  await button(provider.page, 'Accept').click();

  await expect(
    page.getByRole('listitem', {name: 'Assigned, now'}),
  ).toBeVisible();
  await expect(shown(page, 'Imran Pasha')).toBeVisible();
  await expectMarkerAt(customer, start);
  await provider.driveTo(area.pickup, 8);
  await expect
    .poll(() => metresFromMarker(customer, start))
    .toBeGreaterThan(100);
  await expectMarkerAt(customer, area.pickup);
  await customer.expectAccessible();
});

test(
  'check 5: 20 s without network shows "last updated", then the marker catches up; standing still shows no note',
  {tag: '@waits'},
  async ({people, orders, area, openPhone}) => {
    const [asha, ravi] = await Promise.all([
      people.customer(),
      people.driver(),
    ]);
    const signal = area.place('Signal', -1500);
    const further = area.place('Bridge', -600);
    const [customer, provider] = await Promise.all([
      openPhone(asha),
      openPhone(ravi, {at: signal}),
    ]);
    const orderId = await orders.job(asha, ravi);
    const pings = () => operator.find('locationPings', {orderId});
    const note = shown(customer.page, /^Last updated/);
    await button(customer.page, /Assigned/).click();
    await expectMarkerAt(customer, signal);

    await expect.poll(async () => (await pings()).length).toBeGreaterThan(3);
    expect(await note.isVisible()).toBe(false);

    await provider.setNetwork('off');
    const cutAt = Date.now();
    await provider.driveTo(further, 10);
    await Promise.all([
      customer.page.waitForTimeout(20 * SECOND),
      expect(note).toBeVisible(),
    ]);
    await expectMarkerAt(customer, signal);
    const backAt = Date.now();
    await provider.setNetwork('on');

    await expectMarkerAt(customer, further);
    await expect(note).toBeHidden();
    expect(
      (await pings()).filter(({at}) => at > cutAt && at < backAt),
    ).not.toHaveLength(0);
  },
);

test('the ETA follows the marker, which never goes back, and a dragged map stays put', async ({
  people,
  orders,
  area,
  openPhone,
}) => {
  const [asha, ravi] = await Promise.all([people.customer(), people.driver()]);
  const orderId = await orders.job(asha, ravi);
  const phone = await openPhone(asha);
  const {page} = phone;
  const eta = page.getByRole('timer');
  const south = (metres: number) => area.place('Road', -metres);
  await button(page, /Assigned/).click();

  await orders.ping(orderId, south(3077));
  await expect(eta).toHaveAccessibleName(
    'Arrives in about 10 min, 4.0 km away',
  );

  await test.step('pings from ten minutes ago arrive late', async () => {
    await orders.ping(orderId, south(4500), Date.now() - 10 * MINUTE);
    await orders.ping(
      orderId,
      south(4400),
      Date.now() - 10 * MINUTE + TIMES.ping,
    );
    await ravi.call('sendMessage', {orderId, messageId: orderId, text: 'Hi'});
    await expect(button(page, 'Chat, 1 unread')).toBeVisible();
    expect(await metresFromMarker(phone, south(3077))).toBeLessThan(1);
  });

  await test.step('drag the map', async () => {
    const pin = page.getByRole('img', {name: /^Pick-up:/});
    const placeOfPin = async () => {
      await (await pin.elementHandle())!.waitForElementState('stable');
      return pin.boundingBox();
    };
    await page.mouse.move(80, 200);
    await page.mouse.down();
    await page.mouse.move(140, 240, {steps: 6});
    await placeOfPin();
    await page.mouse.up();
    const dragged = await placeOfPin();
    await orders.ping(orderId, south(615));
    await expectMarkerAt(phone, south(615));
    await expect(eta).toHaveAccessibleName(
      'Arrives in about 2 min, 800 m away',
    );
    expect(await placeOfPin()).toEqual(dragged);

    await button(page, 'Follow again').click();
    await expect.poll(placeOfPin).not.toEqual(dragged);
  });

  await orders.advance(ravi, orderId, 'in_progress');
  await orders.ping(orderId, area.pickup);
  await expect(eta).toHaveAccessibleName(/^Arrives in about 13 min, at /);
  await expect(button(page, 'Cancel')).toBeHidden();
});

test('a restart opens signed in on the same order, with no network too, and then catches up @drops', async ({
  people,
  orders,
  area,
  openPhone,
}) => {
  const [asha, ravi] = await Promise.all([people.customer(), people.driver()]);
  const orderId = await orders.job(asha, ravi, 'assigned', {wantsPin: true});
  const near = area.place('Road', -800);
  await orders.ping(orderId, near);
  const phone = await openPhone(asha);
  const {page} = phone;
  const pin = page.getByRole('img', {name: /^PIN/});
  await button(page, /Assigned/).click();
  await expectMarkerAt(phone, near);
  await expect(pin).toBeVisible();
  await expect(button(page, 'Call Ravi Kumar')).toBeVisible();

  await phone.setNetwork('off');
  await phone.restart();
  await expect(shown(page, 'KA 01 AB 1234')).toBeVisible();
  await expectMarkerAt(phone, near);
  await expect(pin).toBeVisible();
  await expect(button(page, 'Cancel')).toBeDisabled();
  await button(page, 'Call Ravi Kumar').click();
  expect((await phone.device()).dialled).toEqual([ravi.phone]);

  await orders.advance(ravi, orderId, 'arrived');
  await phone.setNetwork('on');
  await expect(shown(page, 'Your driver has arrived')).toBeVisible();
});

test('back from the background, where its connection died unnoticed, the app shows the present status @drops', async ({
  people,
  orders,
  openPhone,
}) => {
  const [asha, ravi] = await Promise.all([people.customer(), people.driver()]);
  const orderId = await orders.job(asha, ravi);
  const phone = await openPhone(asha);
  const {page} = phone;
  const become = (state: 'hidden' | 'visible') =>
    page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  await button(page, /Assigned/).click();

  await become('hidden');
  await phone.setNetwork('silent');
  await orders.advance(ravi, orderId, 'in_progress');
  await expect(shown(page, 'Your driver is on the way')).toBeVisible();
  await phone.setNetwork('on');
  await become('visible');

  await expect(shown(page, 'You are on your way')).toBeVisible();
});
