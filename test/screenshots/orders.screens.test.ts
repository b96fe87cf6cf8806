import {randomUUID} from 'node:crypto';
import {radio} from '../acceptance/support/locators';
import {test} from '../acceptance/support/test';
import {albumOf} from './support/album';
import {LONG_CUSTOMER, LONG_PROVIDER, longTrip} from './support/longNames';

test('a ride, from the kerb to its receipt', async ({
  area,
  people,
  orders,
  openPhone,
}) => {
  const customer = await people.customer(LONG_CUSTOMER);
  const driver = await people.driver('suv', LONG_PROVIDER);
  await customer.call('cancelOrder', {
    orderId: await orders.taxi(customer),
    fee: 0,
  });
  const orderId = await orders.job(customer, driver, 'assigned', {
    ...longTrip(area),
    wantsPin: true,
  });
  const {phone, page, tap, shoot, shootSheet, shootWaits} = albumOf(
    await openPhone(),
  );
  await shootWaits('home-first', {
    reads: ['orders'],
    open: () => phone.signInAs(customer),
    loaded: 'Book again',
  });
  await shoot('home-active', 'on the way');
  await tap(/on the way/);
  await orders.ping(orderId, area.place('Market', -700, 500));
  await shoot('order-assigned', page.getByRole('timer'));
  await tap('Safety');
  await shootSheet('order-safety');
  await tap('Cancel');
  await shootSheet('order-cancel');
  await tap('Chat');
  await shoot('chat-empty', 'No messages');
  await tap('Back');
  await driver.call('sendMessage', {
    orderId,
    messageId: randomUUID(),
    text: 'The main road is shut, so I am coming round by the market.',
  });
  await shootWaits('chat', {
    reads: ['messages'],
    open: () => tap(/^Chat/),
    loaded: page.getByRole('log').getByText('by the market'),
  });
  await tap('I’m at the pick-up');
  await shoot('chat', 'by the market');
  await phone.setNetwork('off');
  await tap('Where are you?');
  await shoot('chat-unsent', 'Offline');
  await tap('Back');
  await shoot('order-offline', 'Last updated');
  await phone.setNetwork('on');

  await tap('Back');
  await orders.advance(driver, orderId, 'completed');
  await shoot('home-rating', 'How was your trip');
  await radio(page, '4 stars').click();
  await shoot('rating', 'Good');
  await tap('Submit', /Completed/);
  await shoot('receipt', 'You rated');
  await tap('Report a problem');
  await shoot('report', 'What went wrong?');
});

test('past orders', async ({area, people, orders, openPhone}) => {
  const customer = await people.customer();
  const {tap, menu, shoot, shootWaits} = albumOf(await openPhone(customer));
  await menu('Orders');
  await shoot('orders-empty', 'with its receipt');
  await menu('Profile');
  await shootWaits('orders', {
    reads: ['orders'],
    open: () => menu('Orders'),
    loaded: 'with its receipt',
  });

  await orders.job(
    customer,
    await people.deliveryPerson(),
    'completed',
    longTrip(area),
  );
  await customer.call('cancelOrder', {
    orderId: await orders.taxi(customer),
    fee: 0,
  });
  await orders.job(customer, await people.driver(), 'in_progress', {
    method: 'cash',
  });
  await shoot('orders', 'On the trip');
  await tap(/On the trip/);
  await shoot('order-on-trip', 'You are on your way');
  await tap('Back', /Cancelled/);
  await shoot('order-cancelled', 'You cancelled');
  await tap('Back', /Completed/, 'Photo at pick-up');
  await shoot('photo', 'Photo at pick-up');
});
