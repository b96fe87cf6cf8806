import type {Page} from '@playwright/test';
import {openMenuItem} from './locators';

export async function askForCode(page: Page, typed: string) {
  await page.getByLabel('Mobile number').fill(typed);
  await page.getByRole('button', {name: 'Get code'}).click();
}

export const openProfile = (page: Page) => openMenuItem(page, 'Profile');
