import {addDays, dayOf, instantOf} from '@domain/time';
import {farAway, fillCourier, pickMoment} from '../acceptance/support/booking';
import {button, radio} from '../acceptance/support/locators';
import {pickPlace} from '../acceptance/support/places';
import {test} from '../acceptance/support/test';
import {gateway} from '../acceptance/support/world';
import {albumOf} from './support/album';
import {longTrip} from './support/longNames';

test('sending a parcel', async ({area, people, openPhone}) => {
  const customer = await people.customer();
  const {phone, page, tap, shoot} = albumOf(await openPhone(customer));
  await tap('Courier');
  await shoot('courier-empty', 'Your location');
  await pickPlace(page, 'Drop-off', area.dropoff);
  await tap('Confirm');
  await shoot('courier-error', page.getByRole('alert').first());
  await tap('Back');
  await fillCourier(page, longTrip(area));
  await shoot('courier', page.getByRole('group', {name: /^Fare/}));
  await tap('Confirm');
  await gateway.nextCharges(customer, 'fail');
  await tap(/^Pay ₹/);
  await shoot('payment-error', 'Payment failed');
  await tap('Retry');
  await shoot('order-searching', 'Finding the nearest');
  await tap('Back');
  await phone.setNetwork('off');
  await shoot('home-offline', 'Offline');
});

test('booking a taxi', async ({area, people, orders, openPhone}) => {
  await orders.goOnline(await people.driver(), area.place('Market', 900));
  const {phone, page, tap, shoot} = albumOf(
    await openPhone(await people.customer()),
  );
  await tap('Taxi');
  await shoot('taxi-empty', /\d min/);
  await tap('Choose drop-off');
  await shoot('place-search', 'Use my location');
  await page.getByLabel('Search places').fill('Forum Mall, Koramangala');
  await tap(/^Koramangala/);
  await shoot('place-pin-trip', 'Save this place');
  await tap('Back', 'Back');
  await pickPlace(page, 'Drop-off', farAway(area));
  await shoot('taxi-too-far', 'Book as an outstation trip');
  await page.route('**/quote', route => route.abort());
  await pickPlace(page, 'Drop-off', area.dropoff);
  await shoot('taxi-error', 'The fare didn’t load');
  await page.unrouteAll();
  await tap('Retry');
  await shoot('taxi', page.getByRole('group', {name: /^Fare/}));
  await phone.setNetwork('off');
  await shoot('taxi-offline', 'Offline');
  await phone.setNetwork('on');
  await tap('Confirm');
  await shoot('payment', 'Pay with');
  await phone.setNetwork('off');
  await shoot('payment-offline', 'Offline');
  await phone.setNetwork('on');
  await tap('Cancel order');
  await button(page.getByRole('dialog'), 'Cancel order').click();
  await shoot('payment-cancelled', 'Order cancelled');
});

test('booking an outstation trip', async ({area, people, openPhone}) => {
  const morning = (days: number) =>
    instantOf(addDays(dayOf(Date.now()), days), '07:00');
  const {page, tap, shoot, shootSheet} = albumOf(
    await openPhone(await people.customer()),
  );
  await tap('Outstation');
  await pickPlace(page, 'Destination', farAway(area));
  await shoot('outstation-one-way', 'Estimate');
  await radio(page, 'Round trip').click();
  await shoot('outstation-undated', 'Nights are extra');
  await pickMoment(page, 'Start', morning(2));
  await pickMoment(page, 'Return', morning(4));
  await shoot('outstation', 'Estimate');
  await tap(/^Start:/);
  await shoot('picker-date', page.getByRole('dialog'));
  await tap(/selected$/);
  await shootSheet('picker-time');
  await tap('Confirm', /^Pay ₹/);
  await shoot('order-scheduled', 'is confirmed yet');
});
