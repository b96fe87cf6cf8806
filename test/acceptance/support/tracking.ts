import {expect, type Page} from '@playwright/test';
import {metresBetween, type Point} from '@domain/places/geo';
import {button, openMenuItem} from './locators';
import type {Phone} from './phone';

/** Opens the order whose card says that, from the list of all orders. */
export async function openFromHistory(page: Page, saying: RegExp) {
  await openMenuItem(page, 'Orders');
  await expect(
    page.getByRole('heading', {name: 'Orders', exact: true}),
  ).toBeVisible();
  await button(page, saying).click();
}

export const metresFromMarker = async (phone: Phone, point: Point) =>
  metresBetween(await phone.vehicleOnMap(), point);

export const expectMarkerAt = (phone: Phone, point: Point) =>
  expect.poll(() => metresFromMarker(phone, point)).toBeLessThan(25);

export async function lastShared(phone: Phone) {
  const read = async () => (await phone.device()).shared.at(-1)?.text;
  await expect.poll(read).toBeDefined();
  return (await read())!;
}
