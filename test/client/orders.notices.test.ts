import {noticesOf} from '@/entities/order/model/notices';

const TAXI = {
  id: 'order',
  service: 'taxi',
  kind: 'driver',
  customerId: 'customer',
  providerId: 'provider',
  customer: {name: 'Asha'},
  provider: {name: 'Ravi'},
  ending: null,
  scheduledAt: null,
  formerProviderIds: [],
  messages: {customer: 0, provider: 0},
};

const heard = (uid, before, after) =>
  noticesOf(before && {...TAXI, ...before}, {...TAXI, ...after}, uid, 0).map(
    ({title, body}) => `${title}. ${body}`,
  );

test.each([
  ['an arrival', {status: 'arrived'}, 'customer', /driver is at the pick-up/],
  [
    'a cancellation',
    {status: 'cancelled', ending: 'by_customer'},
    'provider',
    /customer cancelled/,
  ],
  [
    'a no-show',
    {status: 'cancelled', ending: 'no_show'},
    'customer',
    /nobody came/,
  ],
  [
    'a message',
    {status: 'assigned', messages: {customer: 1, provider: 0}},
    'provider',
    /Message from Asha/,
  ],
])(
  '%s is news only to the side that did not bring it about',
  (_, after, told, words) => {
    for (const uid of ['customer', 'provider']) {
      expect(heard(uid, {status: 'assigned'}, after)).toEqual(
        uid === told ? [expect.stringMatching(words)] : [],
      );
    }
  },
);

test('a customer hears that their driver backed out, but not of their own payment', () => {
  const searching = {status: 'searching', providerId: null};
  expect(
    heard(
      'customer',
      {status: 'awaiting_payment', providerId: null},
      searching,
    ),
  ).toEqual([]);
  expect(
    heard(
      'customer',
      {status: 'assigned'},
      {...searching, formerProviderIds: ['provider']},
    ),
  ).toEqual([expect.stringMatching(/finding another/)]);
});

test('an owner hears of a new request', () => {
  expect(
    heard('provider', undefined, {
      service: 'rental',
      kind: 'owner',
      status: 'searching',
    }),
  ).toEqual([expect.stringMatching(/wants to rent your car/)]);
});

test('a trip that the operator completed is not called cancelled', () => {
  expect(
    heard(
      'customer',
      {status: 'in_progress'},
      {status: 'completed', ending: 'by_operator'},
    ),
  ).toEqual(['Taxi: completed. The trip is complete.']);
});
