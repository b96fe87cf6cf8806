import type {Page} from '@playwright/test';
import {DAY, HOUR} from '@domain/time';
import {button, openMenuItem, shown, textbox} from './support/locators';
import type {Phone} from './support/phone';
import {threeCarPictures} from './support/pictures';
import {
  browse,
  carCards,
  describeCar,
  june,
  requestAndPay,
  requestCar,
  tenToTen,
} from './support/rentals';
import {expect, test} from './support/test';
import {operator} from './support/world';

const heading = (page: Page, name: string) =>
  page.getByRole('heading', {name, exact: true});

async function inspect(phone: Phone, odometer: string, fuel: string) {
  await textbox(phone.page, 'Odometer').fill(odometer);
  await phone.page.getByRole('radio', {name: fuel}).click();
  phone.willPick(...(await threeCarPictures()).slice(0, 1));
  await button(phone.page, 'Take photo').click();
  await expect(button(phone.page, 'Remove photo 1')).toBeVisible();
}

test('one rental goes from listing to payout through the screens', async ({
  area,
  people,
  openPhone,
}) => {
  const [meera, asha] = await Promise.all([people.owner(), people.customer()]);
  const [owner, renter] = await Promise.all([
    openPhone(meera),
    openPhone(asha),
  ]);

  await test.step('the owner lists the car', async () => {
    await button(owner.page, 'Add a car').click();
    owner.willPick(...(await threeCarPictures()).slice(0, 1));
    await button(owner.page, 'Take photo').click();
    await describeCar(owner.page, area);
    await button(owner.page, 'Save').click();
  });

  await test.step('the renter requests it, and sees no plate or address', async () => {
    const scheduledAt = Math.ceil(Date.now() / HOUR + 1) * HOUR;
    await browse(renter.page, area, {
      scheduledAt,
      returnAt: scheduledAt + 2 * DAY,
    });
    await carCards(renter.page).click();
    await requestAndPay(renter.page, '₹4,800');
    await expect(renter.page.getByText(/KA 01|Temple Street/)).toHaveCount(0);
  });

  await test.step('the owner approves', async () => {
    const request = button(owner.page, /^Honda City/);
    await expect(request).toHaveText(/Asha Menon.*New.*You earn.*₹3,840.*left/);
    await owner.expectAccessible();
    await button(owner.page, 'Approve').click();
    await expect(heading(renter.page, 'Approved')).toBeVisible();
    await expect(shown(renter.page, 'KA 01 AB 1234')).toBeVisible();
    await expect(shown(renter.page, '14, Temple Street')).toBeVisible();
    await button(renter.page, 'Call the owner').click();
    expect((await renter.device()).dialled).toEqual([meera.phone]);
    await renter.expectAccessible();
  });

  await test.step('the car goes out and comes back', async () => {
    await button(owner.page, /^Honda City.*Hand-over:/).click();
    await button(owner.page, 'Hand over the car').click();
    await inspect(owner, '45,000 km', 'Full');
    await owner.expectAccessible();
    await button(owner.page, 'Confirm hand-over').click();
    await expect(heading(renter.page, 'Car handed over')).toBeVisible();

    await button(owner.page, 'Take the car back').click();
    await inspect(owner, '4532', '½');
    await button(owner.page, 'Confirm return').click();
    await expect(shown(owner.page, 'so it can’t be less now')).toBeVisible();
    await textbox(owner.page, 'Odometer').fill('45320');
    await button(owner.page, 'Confirm return').click();
  });

  await test.step('both see the records, and rate each other', async () => {
    for (const {page} of [owner, renter]) {
      await expect(heading(page, 'Returned')).toBeVisible();
      await expect(page.getByRole('group', {name: 'record'})).toHaveText([
        /45,000 km.*Full/,
        /45,320 km.*Driven320 km.*½/,
      ]);
      await expect(button(page, /^(Hand-over|Return) photo 1$/)).toHaveCount(2);
      await button(page, /^Rate the/).click();
      await page.getByRole('radio', {name: '4 stars'}).click();
      await button(page, 'Submit').click();
    }
  });

  await button(owner.page, 'See earnings').click();
  await expect(heading(owner.page, 'Earnings')).toBeVisible();
  await expect(shown(owner.page, '₹3,840')).toBeVisible();
  expect(await operator.find('payouts', {providerId: meera.uid})).toMatchObject(
    [{amount: 3840_00, status: 'pending'}],
  );

  await test.step('the renter books the same car again in three taps', async () => {
    await button(renter.page, 'Book again').click();
    await expect(heading(renter.page, 'Car details')).toBeVisible();
    await expect(shown(renter.page, '4.0')).toBeVisible();
    await requestAndPay(renter.page, '₹4,800');
  });

  await test.step('once declined, they are shown the town’s cars', async () => {
    await openMenuItem(owner.page, 'Requests');
    await button(owner.page, 'Decline').click();
    await button(owner.page, 'Decline request').click();
    await button(renter.page, 'Find another car').click();
    await expect(carCards(renter.page)).toContainText('₹4,800 for 2 days');
  });
});

test('a declined request is refunded, and cancelling an approved one shows its fee first', async ({
  people,
  openPhone,
}) => {
  const [meera, asha, vikram] = await Promise.all([
    people.owner(),
    people.customer(),
    people.customer({name: 'Vikram Shah'}),
  ]);
  const carId = await people.car(meera);
  const orderId = await requestCar(asha, carId, tenToTen(june(1), june(3)));
  const rival = await requestCar(vikram, carId, tenToTen(june(3), june(4)));
  const [owner, {page}] = await Promise.all([
    openPhone(meera),
    openPhone(asha),
  ]);

  await openMenuItem(owner.page, 'Customer');
  await expect(button(owner.page, 'Taxi')).toBeVisible();
  for (const name of ['Car owner', 'Requests']) {
    await button(owner.page, 'Open menu').click();
    await expect(button(owner.page, name)).toContainText('2 requests waiting');
    await button(owner.page, name).click();
  }
  const card = owner.page.getByRole('group', {name: 'Vikram Shah'});
  await expect(card).toContainText('Approving declines 1 other request');
  await button(card, 'Decline').click();
  await button(owner.page, 'Decline request').click();
  await expect(card).toHaveCount(0);
  await expect
    .poll(() => operator.read('orders', rival))
    .toMatchObject({ending: 'declined', paymentState: 'refunded'});
  await button(owner.page, 'Approve').click();
  await expect(shown(owner.page, 'No request is waiting')).toBeVisible();

  await button(page, /Maruti Suzuki Swift/)
    .first()
    .click();
  await meera.call('sendMessage', {
    orderId,
    messageId: crypto.randomUUID(),
    text: 'Bring your licence.',
  });
  await expect(button(page, 'Chat, 1 unread')).toBeVisible();
  await page.setViewportSize({width: 320, height: 568});
  await button(page, 'Cancel rental').click();
  const question = page.getByRole('dialog');
  await expect(question).toContainText('Cancellation fee (10%)₹300');
  await button(question, 'Cancel rental').click();
  await expect(heading(page, 'Cancelled')).toBeInViewport();
  await expect(shown(page, '₹3,000 refunded')).toBeVisible();
  await expect(shown(page, 'fee of ₹300 was charged')).toBeVisible();
});
