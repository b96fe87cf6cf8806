import {TIMES} from '@domain/limits';
import {MINUTE} from '@domain/time';
import {ordersPlacedBy} from './support/booking';
import {button, radio, shown} from './support/locators';
import {pickPlace} from './support/places';
import {expect, test} from './support/test';
import {gateway, operator} from './support/world';

test(
  'check 6: a taxi that finds nobody in 3 minutes is refunded, and one tap books it again',
  {tag: '@waits'},
  async ({people, area, openPhone}) => {
    test.setTimeout(TIMES.search + 3 * MINUTE);
    const asha = await people.customer();
    const phone = await openPhone(asha);
    const {page} = phone;
    await button(page, 'Taxi').click();
    await pickPlace(page, 'Pick-up', {...area.pickup, address: 'Flat 4B'});
    await pickPlace(page, 'Drop-off', area.dropoff);
    await radio(page, /^Mini/).click();
    await button(page, /^Confirm/).click();
    await radio(page, /online/i).click();
    await button(page, 'Pay ₹139.50').click();
    await expect(page.getByRole('heading', {name: 'Searching'})).toBeVisible();

    await expect(
      page.getByRole('heading', {name: 'No driver found'}),
    ).toBeVisible({timeout: TIMES.search + MINUTE});
    await expect(shown(page, '₹139.50 refunded')).toBeVisible();
    await phone.expectAccessible();
    const first = (await ordersPlacedBy(asha))[0]!;
    expect(first.status).toBe('no_provider');
    expect(first.endedAt! - first.search!.startsAt).toBeGreaterThanOrEqual(
      3 * MINUTE,
    );

    await button(page, 'Book again for ₹139.50').click();
    await expect(page.getByRole('heading', {name: 'Searching'})).toBeVisible();
    const books = await gateway.books(asha);
    const [second] = books.filter(charge => !charge.refunded);
    expect(books.map(charge => charge.amount)).toEqual([139_50, 139_50]);
    expect(second!.id).not.toBe(first.id);
    expect(await operator.read('orderContacts', second!.id)).toMatchObject({
      pickupAddress: 'Flat 4B',
    });
  },
);
