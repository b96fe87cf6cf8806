import {expect, type Page} from '@playwright/test';
import {formatDay, type Day} from '@domain/time';
import type {Person} from '../../../dev/city/people';
import type {Area} from './area';
import {pickPlace} from './places';
import {operator} from './world';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});

export const radio = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', {name, exact: true});

/** Text on the screen in front; those under it on the stack are hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({visible: true}).first();

export const ordersPlacedBy = ({uid}: Person) =>
  operator.find('orders', {customerId: uid});

/** 150.0 km from the town by road, at the starting rates. */
export const farAway = (area: Area) => area.place('Hill Fort', 122_951);

/** Picks ten in the morning, India's time. */
export async function pickMorning(page: Page, field: string, day: Day) {
  await button(page, new RegExp(`^${field}:`)).click();
  const sheet = page.getByRole('dialog', {name: field});
  const date = sheet.getByRole('button', {
    name: formatDay(day, 'dddd, D MMMM YYYY'),
  });
  const nextMonth = sheet.getByRole('button', {name: 'Next month'});
  await expect(nextMonth).toBeVisible();
  if (!(await date.isVisible())) {
    await nextMonth.click();
  }
  await date.click();
  await radio(page, 'Morning').click();
  await radio(page, '10:00 am').click();
  await expect(sheet).toBeHidden();
}

/** From Home: a medium parcel for Shobha. */
export async function fillCourier(
  page: Page,
  {pickup, dropoff}: Pick<Area, 'pickup' | 'dropoff'>,
) {
  await button(page, 'Courier').click();
  await pickPlace(page, 'Pick-up', pickup);
  await pickPlace(page, 'Drop-off', dropoff);
  await radio(page, /^Medium/).click();
  await page.getByLabel('Recipient’s name').fill('Shobha Rao');
  await page.getByLabel('Recipient’s mobile number').fill('097000-00001');
}
