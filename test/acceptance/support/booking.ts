import {expect, type Page} from '@playwright/test';
import {
  dayOf,
  formatDay,
  formatTime,
  HOUR,
  instantOf,
  type Instant,
} from '@domain/time';
import type {Person} from '../../../dev/city/people';
import type {Area} from './area';
import {button, radio, type Scope} from './locators';
import {pickPlace} from './places';
import {operator} from './world';

export const ordersPlacedBy = ({uid}: Person) =>
  operator.find('orders', {customerId: uid});

/** 150.0 km from the town by road, at the starting rates. */
export const farAway = (area: Area) => area.place('Hill Fort', 122_951);

const QUARTERS = ['Early', 'Morning', 'Afternoon', 'Evening'];

export async function tapTime(sheet: Scope, at: Instant) {
  const quarter = Math.floor((at - instantOf(dayOf(at))) / (6 * HOUR));
  await radio(sheet, QUARTERS[quarter]!).click();
  await radio(sheet, formatTime(at)).click();
}

/** Fills a date and time field with a half hour of this month or the next. */
export async function pickMoment(
  page: Page,
  field: string,
  at: Instant,
  opener: string | RegExp = new RegExp(`^${field}:`),
) {
  const day = dayOf(at);
  await button(page, opener).click();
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
  await tapTime(sheet, at);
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

/** From Home: an outstation trip that leaves and returns in the morning. */
export async function fillRoundTrip(
  page: Page,
  area: Area,
  start: Instant,
  end: Instant,
) {
  await button(page, 'Outstation').click();
  await pickPlace(page, 'Origin', area.pickup);
  await pickPlace(page, 'Destination', farAway(area));
  await radio(page, 'Round trip').click();
  await pickMoment(page, 'Start', start, 'Choose start time');
  await pickMoment(page, 'Return', end, 'Choose return time');
}
