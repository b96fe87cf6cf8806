import {expect, type Page} from '@playwright/test';
import type {Point} from '@domain/places/geo';
import type {AddressedPlace} from '@domain/places/place';
import type {Town} from '@domain/places/towns';

/** A place or city field, by its label. Its name goes on with what it holds. */
export const placeField = (page: Page, label: string) =>
  page.getByRole('button', {name: new RegExp(`^${label}:`)});

/** Fills the field through the picker: pastes the coordinates, then types the address. */
export async function pickPlace(
  page: Page,
  field: string,
  {lat, lng, label = '', address = ''}: Point & Partial<AddressedPlace>,
) {
  await placeField(page, field).click();
  await page
    .getByLabel('Search places')
    .fill(`${lat.toFixed(7)}, ${lng.toFixed(7)}`);
  await page.getByRole('button', {name: 'Show on the map'}).click();
  await page.getByLabel('Street or area').fill(label);
  await page.getByLabel('Flat, building or landmark').fill(address);
  await page.getByRole('button', {name: 'Use this place'}).click();
  await expect(placeField(page, field)).toBeVisible();
}

export async function pickCity(page: Page, field: string, town: Town) {
  await placeField(page, field).click();
  const sheet = page.getByRole('dialog', {name: field});
  await sheet.getByLabel('Search cities').fill(town.label);
  await sheet
    .getByRole('button', {name: `${town.name} ${town.state}`, exact: true})
    .click();
  await expect(sheet).toBeHidden();
}
