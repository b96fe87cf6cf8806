import {metresBetween} from '@domain/places/geo';
import {openProfile} from './support/account';
import {button, radio, shown} from './support/locators';
import {placeField} from './support/places';
import {expect, test} from './support/test';
import {operator} from './support/world';

test('with location denied, a town, the pin and a typed address make a place', async ({
  people,
  openPhone,
}) => {
  const customer = await people.customer();
  const phone = await openPhone(customer, {location: 'denied'});
  const {page} = phone;
  await button(page, 'Courier').click();
  await placeField(page, 'Pick-up').click();
  await button(page, 'Use my location').click();
  await expect(shown(page, 'Location isn’t allowed')).toBeVisible();

  await page.getByLabel('Search places').fill('112.9, 77.5');
  await expect(shown(page, 'Latitude must be')).toBeVisible();
  await page.getByLabel('Search places').fill('Palace Road, bangalore');
  await phone.expectAccessible();
  await button(page, 'Bengaluru Karnataka').click();
  await page
    .getByRole('group', {name: 'Map'})
    .hover({position: {x: 100, y: 40}});
  await page.mouse.down();
  await page.mouse.move(100, 220, {steps: 8});
  await page.mouse.up();
  await expect(
    page.getByRole('heading', {name: /, Bengaluru|km north/}),
  ).toBeVisible();
  await expect(page.getByLabel('Street or area')).toHaveValue('Palace Road');

  await page.getByLabel('Street or area').fill('Flat 4B, Palace Road');
  await button(page, 'Use this place').click();
  await expect(page.getByRole('alert')).toContainText('stays private');
  await phone.expectAccessible();
  await page.getByLabel('Street or area').fill('Palace Road');
  await page.getByLabel('Flat, building or landmark').fill('Flat 4B');
  await radio(page, 'Home').click();
  await button(page, 'Use this place').click();

  await button(page, 'Swap places').click();
  await expect(placeField(page, 'Drop-off')).toHaveAccessibleName(
    /^Drop-off: Flat 4B, Palace Road, .*Bengaluru$/,
  );
  const [home] = await operator.find('savedPlaces', {userId: customer.uid});
  expect(home).toMatchObject({
    slot: 'home',
    place: {label: expect.stringMatching(/^Palace Road, /), address: 'Flat 4B'},
  });
  expect(home!.place.lat).toBeGreaterThan(12.98);

  await button(page, 'Choose pick-up').click();
  await page.getByLabel('Search places').fill('airport');
  await button(page, /^Kempegowda/).click();
  await button(page, 'Use this place').click();
  await expect(placeField(page, 'Pick-up')).toHaveAccessibleName(
    'Pick-up: Kempegowda International Airport, Bengaluru',
  );
});

test('a saved place is added, found with no network, and removed @drops', async ({
  area,
  people,
  openPhone,
}) => {
  const customer = await people.customer();
  const phone = await openPhone(customer, {at: area.dropoff});
  const {page} = phone;
  const saved = () => operator.find('savedPlaces', {userId: customer.uid});
  async function openSavedPlaces() {
    await openProfile(page);
    await button(page, /^Saved places/).click();
  }

  await openSavedPlaces();
  await button(page, 'Add a place').click();
  await button(page, 'Use my location').click();
  await page.getByLabel('Street or area').fill('Temple Street');
  await page.getByLabel('Name of this place').fill('Amma’s house');
  await button(page, 'Save place').click();
  await expect(button(page, 'Remove Amma’s house')).toBeVisible();
  expect(metresBetween((await saved())[0]!.place, area.dropoff)).toBeLessThan(
    1,
  );

  await phone.setNetwork('off');
  await phone.restart();
  await button(page, 'Courier').click();
  await placeField(page, 'Drop-off').click();
  await page.getByLabel('Search places').fill('ammas');
  await button(page, /^Amma’s house/).click();
  await expect(placeField(page, 'Drop-off')).toHaveAccessibleName(
    /^Drop-off: Temple Street, /,
  );

  await phone.setNetwork('on');
  await button(page, 'Back').click();
  await openSavedPlaces();
  await button(page, 'Remove Amma’s house').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Remove Amma’s house')).toBeHidden();
  await expect.poll(saved).toEqual([]);
});
