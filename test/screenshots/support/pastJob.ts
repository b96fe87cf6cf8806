import {takeStep} from '../../../dev/city/errands';
import type {Person} from '../../../dev/city/people';
import type {Orders} from '../../acceptance/support/orders';

/** Earnings on an earlier day. Only the last step is dated so, or the deadline loop would end the order. */
export async function pastJob(
  orders: Orders,
  customer: Person,
  provider: Person,
  {at, ...choices},
) {
  const orderId = await orders.job(customer, provider, 'in_progress', choices);
  await takeStep(provider.at(at), orderId, 'complete', at);
  await provider.call('goOffline');
  await customer.call('rateOrder', {orderId, stars: 5});
}
