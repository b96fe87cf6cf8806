import {expect, type Page} from '@playwright/test';
import {button} from './booking';
import type {Phone} from './phone';

export const onlineSwitch = (page: Page) =>
  page.getByRole('switch', {name: /^Online/});

export async function tap(page: Page, ...names: string[]) {
  for (const name of names) {
    await button(page, name).click();
  }
}

export const pickUpParcel = (page: Page) =>
  tap(page, 'Arrived', 'Picked up', 'Take photo', 'Confirm pick-up');

export const expectNotice = (phone: Phone, title: string) =>
  expect
    .poll(async () => (await phone.device()).notices.map(each => each.title))
    .toContain(title);
