import type {Page} from '@playwright/test';

export async function askForCode(page: Page, typed: string) {
  await page.getByLabel('Mobile number').fill(typed);
  await page.getByRole('button', {name: 'Get code'}).click();
}

export async function openProfile(page: Page) {
  await page.getByRole('button', {name: 'Open menu'}).click();
  await page.getByRole('button', {name: 'Profile'}).click();
}
