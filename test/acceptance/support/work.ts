import {expect, type Page} from '@playwright/test';
import type {Phone} from './phone';

export const button = (page: Page, name: string) =>
  page.getByRole('button', {name, exact: true});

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
