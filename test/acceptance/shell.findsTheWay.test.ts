import {expect, test} from './support/test';

test('the menu lists the role’s screens, and each screen says when it is offline @drops', async ({
  people,
  openPhone,
}) => {
  const phone = await openPhone(await people.owner());
  const {page} = phone;
  const menu = page.getByRole('navigation').getByRole('button');

  await page.getByRole('button', {name: 'Open menu'}).click();
  await expect(menu).toContainText([
    'Home',
    'Vehicles',
    'Requests',
    'Orders',
    'Earnings',
    'Profile',
  ]);
  await phone.expectAccessible();
  await menu.filter({hasText: 'Orders'}).click();
  await expect(menu).toHaveCount(0);

  await phone.setNetwork('off');
  const banner = page.getByRole('status').getByText('Offline', {exact: true});
  await expect(banner).toBeVisible();
  await phone.expectAccessible();
  await phone.setNetwork('on');
  await expect(banner).toBeHidden();
});

test('a job under way stays one tap away in another role', async ({
  people,
  orders,
  openPhone,
}) => {
  const [asha, ravi] = await Promise.all([people.customer(), people.driver()]);
  await orders.job(asha, ravi, 'assigned', {method: 'cash'});
  const {page} = await openPhone(ravi, {role: 'customer'});
  const strip = page.getByRole('button', {name: 'Return to your job'});

  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await page.getByRole('button', {name: /^Taxi/}).click();
  await strip.click();
  await expect(page.getByRole('button', {name: 'Arrived'})).toBeVisible();
  await expect(strip).toBeHidden();
});
