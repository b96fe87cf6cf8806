import type {Booking} from '@domain/contract/booking';
import {DAY, MINUTE} from '@domain/time';
import {farAway} from '../acceptance/support/booking';
import {expect, test} from '../acceptance/support/test';
import {onlineSwitch} from '../acceptance/support/work';
import {albumOf} from './support/album';
import {LONG_CUSTOMER, longTrip} from './support/longNames';
import {pastJob} from './support/pastJob';

test('a delivery', async ({area, people, orders, openPhone}) => {
  const customer = await people.customer(LONG_CUSTOMER);
  const {phone, page, tap, shoot, shootSheet} = albumOf(
    await openPhone(await people.deliveryPerson(), {location: 'denied'}),
  );
  await onlineSwitch(page).click();
  await shoot('provider-home-denied', 'Open settings');
  await phone.setAccess({location: 'granted'});
  await onlineSwitch(page).click();
  await shoot('provider-home-online', 'You are online');

  // Booked by a clock that runs ahead, the offer outlasts its pictures.
  await orders.courier(customer.at(Date.now() + MINUTE), {
    ...longTrip(area),
    wantsPin: true,
    notes: 'Keep it upright',
  });
  await shoot('offer', 'Accept');
  await tap('Accept');
  await shoot('job', 'Shobha Rao');
  await tap('Arrived', 'Help with this job');
  await shootSheet('job-help');
  await tap('Picked up', 'Take photo');
  await shoot('job-photo', 'Retake photo');
  await tap('Confirm pick-up', 'Completed');
  await shootSheet('job-pin');
  await phone.setNetwork('off');
  await shoot('job-offline', 'Offline');
  await tap('Completed', 'Finish job');
  await shoot('job-finished', 'Job finished');
});

test('a round trip for cash', async ({area, people, orders, openPhone}) => {
  const customer = await people.customer(LONG_CUSTOMER);
  const driver = await people.driver('suv');
  const {phone, page, tap, menu, shoot, shootSheet} = albumOf(
    await openPhone(driver),
  );
  await orders.goOnline(driver);
  const now = Date.now() + MINUTE;
  await orders.book(
    customer.at(now),
    {
      ...longTrip(area),
      service: 'outstation',
      dropoff: farAway(area),
      vehicleClass: 'suv',
      passengers: 5,
      scheduledAt: now + 30 * MINUTE,
      roundTrip: true,
      returnAt: now + 2 * DAY,
    } as Booking,
    'cash',
  );
  await shoot('offer-outstation', 'Accept');
  await tap('Accept', 'Arrived');
  await shoot('job-waiting', 'Meet your rider');
  await tap('Picked up', 'Confirm pick-up', 'Back');
  await shoot(
    'provider-home-job',
    page.getByRole('heading', {name: 'Your job'}),
  );
  await menu('Profile');
  await tap('Delete account');
  await shoot('profile-delete-refused', 'View order');
  await tap('View order', 'Heading back', 'Start back', 'Completed');
  await shootSheet('job-cash');
  await tap('Completed', 'Finish job');
  await shoot('job-rating', 'Skip');
  await tap('Skip');
  await phone.setNetwork('off');
  await menu('Home');
  await shoot('provider-home-offline', 'Offers are paused');
});

test('earnings and hours', async ({area, people, orders, openPhone}) => {
  const [customer, provider] = [
    await people.customer(),
    await people.driver('sedan'),
  ];
  const {phone, page, tap, menu, shoot, shootWaits} = albumOf(
    await openPhone(provider),
  );
  await menu('Earnings');
  await shoot('earnings-empty', 'No payouts yet');

  // With a network, the phone would open each of these jobs.
  await phone.setNetwork('off');
  for (const [daysAgo, method] of [
    [2, 'online'],
    [1, 'online'],
    [0, 'cash'],
  ] as const) {
    await pastJob(orders, customer, provider, {
      ...longTrip(area),
      method,
      at: Date.now() + MINUTE - daysAgo * DAY,
    });
  }
  await phone.setNetwork('on');
  await shoot('earnings', 'Cash you owe');
  await page.getByRole('radio', {name: 'Dates'}).click();
  await shoot('earnings-choose-dates', 'Or tap the first day');
  await page.getByRole('radio', {name: 'This tax year'}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await shoot('earnings-dates', 'Share statement');
  await page.getByRole('radio', {name: 'By day'}).click();
  await menu('Profile');
  await shootWaits('earnings', {
    reads: ['earnings', 'balances', 'payouts'],
    open: () => menu('Earnings'),
    loaded: 'Cash you owe',
  });
  await tap(/Paid in cash/);
  await shoot('receipt-provider', 'Your payout');
  await tap('Back');
  await menu('Home');
  await shoot('provider-home', 'this week');

  await menu('Schedule');
  await shoot('schedule-empty', 'No hours set');
  await tap('Add hours');
  for (const name of ['Monday', 'Tuesday', 'Friday']) {
    await page.getByRole('checkbox', {name}).click();
  }
  await shoot('schedule-hours', 'Save hours');
  await tap('Save hours');
  await shoot('schedule', '27 h a week');
  await menu('Profile');
  await shootWaits('schedule', {
    reads: ['availability'],
    open: () => menu('Schedule'),
    loaded: page.getByRole('button', {
      name: 'Add hours',
      exact: true,
      disabled: false,
    }),
  });
});
