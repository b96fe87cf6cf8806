import {addDays, DAY, dayOf, HOUR} from '@domain/time';
import {button, radio} from '../acceptance/support/locators';
import {threeCarPictures} from '../acceptance/support/pictures';
import {pickCity} from '../acceptance/support/places';
import {test} from '../acceptance/support/test';
import {operator} from '../acceptance/support/world';
import {albumOf} from './support/album';
import {LONG_CUSTOMER, LONG_PROVIDER} from './support/longNames';

const LONG_CAR = {
  make: 'Mercedes-Benz',
  model: 'GLS 450d 4MATIC Grand Edition',
  category: 'suv',
  transmission: 'automatic',
  seats: 7,
  dailyRate: 24_500_00,
  paint: '#1C2F58',
  photos: 3,
} as const;

test('renting a car', async ({area, people, openPhone}) => {
  const owner = await people.owner(LONG_PROVIDER);
  const {page, tap, shoot, shootSheet, shootWaits} = albumOf(
    await openPhone(await people.customer()),
  );
  await tap('Car rental', /^Pick-up city:/);
  await shootSheet('picker-city');
  await pickCity(page, 'Pick-up city', area.town);
  await shoot('cars-empty', 'No car is free');
  await tap('Back');
  await shootWaits('cars', {
    reads: ['rentalCars'],
    open: () => tap('Car rental'),
    loaded: 'No car is free',
  });

  const carId = await people.car(owner);
  await people.car(owner, LONG_CAR);
  await shoot('cars', LONG_CAR.model);
  await tap(/^Price:/);
  await shootSheet('cars-filter');
  await tap(/^Dates and times:/);
  await shootSheet('picker-period');
  await tap(/Maruti Suzuki Swift/);
  await operator.db
    .doc(`rentalCars/${carId}`)
    .update({blockedDates: [addDays(dayOf(Date.now()), 2)]});
  await shoot('car-taken', 'Change dates');
  await tap('Change dates');
  await shootSheet('picker-period-taken');
  await owner.call('setCarActive', {carId, active: false});
  await shoot('car-gone', 'no longer listed');
  await tap('See other cars');
  await shootWaits('car', {
    reads: ['rentalCars'],
    open: () => tap(new RegExp(LONG_CAR.model)),
    loaded: 'Good to know',
  });
  await shoot('car', 'Good to know');
  await tap('Request', /^Pay ₹/);
  await shoot('rental-requested', 'Waiting for the owner');
  const [{id: orderId}] = await operator.find('orders', {
    providerId: owner.uid,
  });
  await owner.call('approveRental', {orderId});
  await shoot('rental-to-collect', 'Call the owner');
  await owner.call('declineRental', {orderId});
  await shoot('rental-cancelled', 'Find another car');
});

test('listing a car', async ({people, openPhone}) => {
  const owner = await people.owner();
  const {phone, page, tap, menu, shoot, shootWaits} = albumOf(
    await openPhone(owner),
  );
  await shoot('owner-home-empty', 'Let an idle car earn');
  await tap('Add a car', 'Save');
  await shoot('car-editor-refused', 'Add at least one photo.');
  await tap('Back');
  await menu('Requests');
  await shoot('requests-empty', 'No request is waiting');
  await phone.setNetwork('off');
  await shoot('requests-offline', 'No connection');
  await phone.setNetwork('on');
  await shootWaits('vehicles', {
    reads: ['rentalCars'],
    open: () => menu('Vehicles'),
    loaded: 'Add a car',
  });
  await people.car(owner, LONG_CAR);
  await shoot('vehicles', 'Take requests');
  await shootWaits('car-editor', {
    reads: ['carDetails'],
    // A vehicle's card reads the same document, so its listener must fail too.
    async open() {
      await menu('Requests');
      await menu('Vehicles');
      await tap(/^Edit/);
    },
    loaded: 'Blocked dates',
  });
  await shoot(
    'car-editor',
    page.getByRole('button', {name: 'Photo 3', exact: true}),
  );
});

test('letting a car', async ({people, orders, openPhone}) => {
  const [renter, owner] = [
    await people.customer(LONG_CUSTOMER),
    await people.owner(LONG_PROVIDER),
  ];
  const scheduledAt = Math.ceil(Date.now() / HOUR + 3) * HOUR;
  await orders.book(renter, {
    service: 'rental',
    carId: await people.car(owner, LONG_CAR),
    scheduledAt,
    returnAt: scheduledAt + 6 * DAY,
  });
  const {phone, page, tap, menu, shoot} = albumOf(await openPhone(owner));
  await shoot('owner-home', 'Approve');
  await menu('Requests');
  await shoot('requests', 'Each renter has paid');
  await tap(new RegExp(LONG_CAR.model), 'Approve');
  await shoot('rental-approved', 'Hand over the car');
  await tap('Back');
  await menu('Home');
  await shoot('owner-home-due', /^Hand-over:/);
  await tap(new RegExp(LONG_CAR.model), 'Hand over the car');
  await page.getByLabel('Odometer').fill('18240');
  await radio(page, '¾').click();
  phone.willPick(...(await threeCarPictures()));
  await tap('Gallery');
  await shoot(
    'inspection',
    page.getByRole('button', {name: 'Photo 3', exact: true}),
  );
  await tap('Confirm hand-over');
  await shoot('rental-handed-over', 'Condition of the car');
  await tap('Back');
  await shoot('owner-home-booked', 'Coming up');
  await tap(new RegExp(LONG_CAR.model), 'Take the car back', 'Confirm return');
  await shoot('inspection-error', 'Choose what the gauge shows.');
  await page.getByLabel('Odometer').fill('18610');
  await radio(page, '¾').click();
  phone.willPick(...(await threeCarPictures()));
  await tap('Gallery');
  await button(page, 'Photo 3').waitFor();
  await tap('Confirm return');
  await shoot('rental-returned', 'Returned');
  await tap('Back');
  await menu('Earnings');
  await shoot('earnings-owner', '1 rental, after');
});
