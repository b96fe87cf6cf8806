import type {Page} from '@playwright/test';
import {button, shown} from './support/locators';
import {expect, test} from './support/test';
import {operator} from './support/world';

const box = (page: Page) => page.getByRole('textbox', {name: 'Message'});
const bubble = (page: Page, name: string | RegExp) =>
  page.getByRole('log').getByRole('group', {name});

async function say(page: Page, text: string) {
  await box(page).fill(text);
  await button(page, 'Send').click();
}

test('chat carries markup and a formula as text, refuses 10,000 characters, and counts the unread', async ({
  people,
  orders,
  openPhone,
}) => {
  const [asha, ravi] = await Promise.all([people.customer(), people.driver()]);
  const orderId = await orders.job(asha, ravi);
  const [rider, driver] = await Promise.all([openPhone(asha), openPhone(ravi)]);
  const {page} = rider;
  const typed = ['<b>Gate 2</b> <img src=x>', '=SUM(A1:A9)'];
  await button(page, /Assigned/).click();
  await button(page, 'Chat').click();

  for (const text of typed) {
    await say(page, text);
    await expect(box(page)).toHaveValue('');
  }
  const endless = 'a'.repeat(10_000);
  await say(page, endless);
  await expect(shown(page, 'Keep this to 500 characters.')).toBeVisible();
  await rider.expectAccessible();
  await button(page, 'Back').click();

  await button(driver.page, 'Chat, 2 unread').click();
  for (const text of typed) {
    await expect(bubble(driver.page, `Asha Menon: ${text}`)).toContainText(
      text,
    );
  }
  await button(driver.page, 'Stuck in traffic').click();

  await button(page, 'Chat, 1 unread').click();
  await expect(bubble(page, 'Ravi Kumar: Stuck in traffic')).toBeVisible();
  await expect(box(page)).toHaveValue(endless);
  await button(page, 'Back').click();
  await expect(button(page, 'Chat')).toBeVisible();
  expect(await operator.find('messages', {orderId})).toHaveLength(3);
});

test('chat sends what was written offline, marks what came too late, and is read-only once the order ends @drops', async ({
  people,
  orders,
  openPhone,
}) => {
  const [asha, ravi] = await Promise.all([people.customer(), people.driver()]);
  const orderId = await orders.job(asha, ravi);
  const phone = await openPhone(asha);
  const {page} = phone;
  await button(page, /Assigned/).click();
  await button(page, 'Chat').click();

  await phone.setNetwork('off');
  await say(page, 'Blue gate');
  await expect(bubble(page, 'You: Blue gate, Sending…')).toBeVisible();
  await phone.setNetwork('on');
  await expect(bubble(page, /You: Blue gate, .*[ap]m$/)).toBeVisible();

  await phone.setNetwork('off');
  await say(page, 'One more thing');
  await orders.advance(ravi, orderId, 'completed');
  await phone.setNetwork('on');
  await expect(bubble(page, 'You: One more thing, Not sent')).toBeVisible();
  await expect(shown(page, 'the chat is closed')).toBeVisible();
  await expect(box(page)).toBeHidden();

  await button(page, 'Remove').click();
  await expect(bubble(page, 'You:')).toHaveCount(1);
  expect(await operator.find('messages', {orderId})).toMatchObject([
    {text: 'Blue gate'},
  ]);
});
