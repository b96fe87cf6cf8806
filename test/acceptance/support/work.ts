import {expect, type Page} from '@playwright/test';
import {tap} from './locators';
import type {Phone} from './phone';

export const onlineSwitch = (page: Page) =>
  page.getByRole('switch', {name: /^(Online|Go online)/});

export const pickUpParcel = (page: Page) =>
  tap(page, 'Arrived', 'Picked up', 'Take photo', 'Confirm pick-up');

export const expectNotice = (phone: Phone, title: string) =>
  expect
    .poll(async () => (await phone.device()).notices.map(each => each.title))
    .toContain(title);
