import {button, openMenuItem, shown, textbox} from './support/locators';
import {threeCarPictures} from './support/pictures';
import {pickCity} from './support/places';
import {
  browse,
  calendarDay,
  carCards,
  describeCar,
  june,
  requestCar,
  tenToTen,
} from './support/rentals';
import {expect, test} from './support/test';
import {operator} from './support/world';

test('check 7: a car added with 3 photos appears in Rental browse at its daily rate', async ({
  area,
  people,
  openPhone,
}) => {
  const owner = await openPhone(await people.owner());
  await button(owner.page, 'Add a car').click();
  owner.willPick(...(await threeCarPictures()));
  await button(owner.page, 'Gallery').click();
  await describeCar(owner.page, area);
  await owner.expectAccessible();
  await button(owner.page, 'Save').click();
  await expect(shown(owner.page, '1 car listed')).toBeVisible();

  const renter = await openPhone(await people.customer());
  await browse(renter.page, area);
  await expect(carCards(renter.page)).toHaveText([
    /Honda City.*₹2,400 a\sday.*₹4,800 for 2 days/,
  ]);
  await renter.expectAccessible();
  await carCards(renter.page).click();
  await expect(button(renter.page, /^Photo \d of 3$/)).toHaveCount(3);
  await renter.expectAccessible();
});

test('bad input in a listing is explained, and loses no typing or photo @drops', async ({
  area,
  people,
  openPhone,
}) => {
  const owner = await people.owner();
  const phone = await openPhone(owner);
  const {page} = phone;
  const photos = button(page, /^Remove photo/);
  const three = await threeCarPictures();
  await button(page, 'Add a car').click();
  await describeCar(page, area);

  await textbox(page, 'Daily rate').fill('15,50');
  await textbox(page, 'Number plate').fill('my car');
  await button(page, 'Save').click();
  await expect(shown(page, 'A comma is out of place')).toBeVisible();
  await expect(shown(page, 'Add at least one photo.')).toBeVisible();
  await expect(shown(page, 'photos, number plate, daily rate')).toBeVisible();

  phone.willPick(...three, Buffer.from('A letter, not a picture.'));
  await button(page, 'Gallery').click();
  await expect(shown(page, 'That file is not a picture.')).toBeVisible();
  await expect(photos).toHaveCount(3);

  await phone.setNetwork('off');
  await button(page, 'Take photo').click();
  await expect(shown(page, 'A photo didn’t upload.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'You would lose 1 photo')).toBeVisible();
  await button(page, 'Stay').click();
  await phone.setNetwork('on');
  await button(page, 'Retry upload').click();
  await expect(photos).toHaveCount(4);

  phone.willPick(...three);
  await button(page, 'Gallery').click();
  await expect(photos).toHaveCount(6);
  await expect(shown(page, /Remove one to add another/)).toBeVisible();

  await phone.restart();
  await button(page, 'Add a car').click();
  await expect(photos).toHaveCount(6);
  await expect(textbox(page, 'Daily rate')).toHaveValue('15,50');
  await textbox(page, 'Daily rate').fill('₹1,550');
  await textbox(page, 'Number plate').fill('KA 1 AB 1234');
  await button(page, 'Save').click();
  await expect(shown(page, '1 car listed')).toBeVisible();

  const ownerId = owner.uid;
  expect(await operator.find('rentalCars', {ownerId})).toMatchObject([
    {model: 'City', dailyRate: 1550_00, photoKeys: {length: 6}},
  ]);
  expect(await operator.find('carDetails', {ownerId})).toMatchObject([
    {plate: 'KA01AB1234', place: {address: '14, Temple Street'}},
  ]);
});

test('an owner edits, pauses and deletes a car, and its booking stays as agreed', async ({
  area,
  people,
  openPhone,
}) => {
  const owner = await people.owner();
  const carId = await people.car(owner, {photos: 2});
  const car = async () => (await operator.read('rentalCars', carId))!;
  const [first, second] = (await car()).photoKeys;
  const orderId = await requestCar(
    await people.customer(),
    carId,
    tenToTen(june(1), june(3)),
  );
  await owner.call('approveRental', {orderId});
  // Version 1.0 took any city, wherever the car stood.
  await operator.db.doc(`rentalCars/${carId}`).update({city: 'Leh, Ladakh'});
  const phone = await openPhone(owner);
  const {page} = phone;

  await openMenuItem(page, 'Vehicles');
  await button(page, 'Edit or block dates').click();
  await button(page, 'Make photo 2 the cover').click();
  await textbox(page, 'Daily rate').fill('1800');
  await expect(await calendarDay(page, june(2))).toBeDisabled();
  await expect(shown(page, `Choose ${area.town.label}, or`)).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, 'Please check: city.')).toBeVisible();
  await pickCity(page, 'City', area.town);
  await button(page, 'Save').click();
  await expect(shown(page, '₹1,800 a day')).toBeVisible();
  expect((await car()).photoKeys).toEqual([second, first]);
  expect(await operator.read('orders', orderId)).toMatchObject({
    total: 3000_00,
  });

  await page.getByRole('switch', {name: 'Take requests'}).click();
  await expect(shown(page, 'Paused')).toBeVisible();
  expect((await car()).listed).toBe(false);
  await phone.expectAccessible();

  const text = 'The photos show another car.';
  await operator.db
    .collection('operatorActions')
    .add({action: 'take down', target: carId, text});
  await expect(shown(page, text)).toBeVisible();

  await button(page, 'Delete').click();
  await button(page, 'Delete car').click();
  await expect(shown(page, 'because of Asha Menon’s booking')).toBeVisible();
  await owner.call('declineRental', {orderId});
  await button(page, 'Delete car').click();
  await expect(shown(page, 'Let an idle car earn')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
