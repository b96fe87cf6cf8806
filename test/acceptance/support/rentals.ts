import {expect, type Page} from '@playwright/test';
import type {RentalPeriod} from '@domain/rentals/period';
import {
  addDays,
  dayOf,
  formatDay,
  formatTime,
  instantOf,
  type Day,
  type Instant,
} from '@domain/time';
import {book} from '../../../dev/city/errands';
import type {Person} from '../../../dev/city/people';
import type {Area} from './area';
import {tapTime} from './booking';
import {button, shown, textbox, type Scope} from './locators';
import {pickCity, pickPlace, placeField} from './places';

/** A date of the month after next, which stands in for June: 0 is the day before its first. */
export function june(date: number): Day {
  const thisMonth = formatDay(dayOf(Date.now()), 'YYYY-MM-01');
  return addDays(formatDay(addDays(thisMonth, 65), 'YYYY-MM-01'), date - 1);
}

export const tenToTen = (first: Day, last: Day): RentalPeriod => ({
  scheduledAt: instantOf(first, '10:00'),
  returnAt: instantOf(last, '10:00'),
});

/** A paid request from someone who has no screen. */
export const requestCar = (
  renter: Person,
  carId: string,
  period: RentalPeriod,
) => book(renter, {service: 'rental', carId, ...period});

/** Turns the calendar to that day's month, and gives the day's button. */
export async function calendarDay(scope: Scope, day: Day) {
  const title = shown(scope, /^[A-Z][a-z]+ \d{4}$/);
  const wanted = formatDay(day, 'MMMM YYYY');
  for (let month; (month = await title.innerText()) !== wanted;) {
    const ahead = Date.parse(`1 ${wanted}`) > Date.parse(`1 ${month}`);
    await button(scope, ahead ? 'Next month' : 'Previous month').click();
    await expect(title).not.toHaveText(month);
  }
  return button(scope, new RegExp(`^${formatDay(day, 'dddd, D MMMM YYYY')}`));
}

export async function pickTime(page: Page, name: string, at: Instant) {
  await button(page, new RegExp(`^${name}:`)).click();
  await tapTime(page.getByRole('dialog', {name}), at);
}

export const datesSheet = (page: Page) =>
  page.getByRole('dialog', {name: 'Dates and times'});

export async function tapDays(scope: Scope, ...days: Day[]) {
  for (const day of days) {
    await (await calendarDay(scope, day)).click();
  }
}

export async function pickPeriod(page: Page, period: RentalPeriod) {
  const {scheduledAt, returnAt} = period;
  await button(page, /^Dates and times:/).click();
  await tapDays(datesSheet(page), dayOf(scheduledAt), dayOf(returnAt));
  const times = {'Pick-up time': scheduledAt, 'Return time': returnAt};
  for (const [name, at] of Object.entries(times)) {
    if (!(await button(page, `${name}: ${formatTime(at)}`).isVisible())) {
      await pickTime(page, name, at);
    }
  }
  await button(page, /^Use these dates/).click();
}

/** From the customer's Home to the cars of the test's town. */
export async function browse(page: Page, area: Area, period?: RentalPeriod) {
  await button(page, /^(Car rental|Rent a car)/).click();
  await pickCity(page, 'Pick-up city', area.town);
  if (period) {
    await pickPeriod(page, period);
  }
}

export const carCards = (page: Page) => button(page, /a\sday/);

export async function requestAndPay(page: Page, total: string) {
  await button(page, 'Request').click();
  await button(page, `Pay ${total}`).click();
  await expect(page.getByRole('heading', {name: 'Requested'})).toBeVisible();
}

/** Every field of a new listing but its photos: a Honda City at ₹2,400 a day. */
export async function describeCar(page: Page, area: Area) {
  await textbox(page, 'Make').fill('Honda');
  await textbox(page, 'Model').fill('City');
  await textbox(page, 'Year').fill('2022');
  await textbox(page, 'Number plate').fill('ka-01-ab-1234');
  await textbox(page, 'Daily rate').fill('Rs.2,400/-');
  for (const name of ['Sedan', 'Automatic', 'Petrol']) {
    await page.getByRole('radio', {name}).click();
  }
  await pickPlace(page, 'Hand-over address', {
    ...area.pickup,
    address: '14, Temple Street',
  });
  await expect(placeField(page, 'City')).toContainText(area.town.label);
}
