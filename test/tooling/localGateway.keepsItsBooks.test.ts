import {LocalGateway} from '../../dev/desk/gateway';

test('a repeated charge reports the first, even when the next call was to fail', async () => {
  const gateway = new LocalGateway();
  const paymentId = await gateway.charge('order', 100, 'asha');
  gateway.plan({call: 'charge', subject: 'anyone', outcomes: ['fail']});

  expect(await gateway.charge('order', 200, 'asha')).toBe(paymentId);
  expect(gateway.books()).toMatchObject([{paymentId, amount: 100}]);
});

test('a failure planned for one customer meets nobody else, and happens once', async () => {
  const gateway = new LocalGateway();
  gateway.plan({call: 'charge', subject: 'asha', outcomes: ['fail']});

  expect(await gateway.charge('his', 100, 'karthik')).not.toBeNull();
  expect(await gateway.charge('hers', 100, 'asha')).toBeNull();
  expect(await gateway.charge('hers', 100, 'asha')).not.toBeNull();
});

test('a failed refund keeps the money until it is asked for again', async () => {
  const gateway = new LocalGateway();
  const paymentId = (await gateway.charge('order', 100, 'asha'))!;
  gateway.plan({call: 'refund', subject: 'order', outcomes: ['fail']});

  await expect(gateway.refund(paymentId)).rejects.toThrow('failed');
  expect(gateway.books()).toMatchObject([{refunded: false}]);
  await gateway.refund(paymentId);
  expect(gateway.books()).toMatchObject([{refunded: true}]);
});
