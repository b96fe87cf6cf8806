import type {Order, OrderContacts} from '@domain/orders/order';
import type {ProviderProfile} from '@domain/providers/provider';
import type {Work} from '../core/work';
import {move} from './move';

/** Gives the order to this provider, and shows each side the other's number. */
export async function assign(
  work: Work,
  order: Order,
  profile: ProviderProfile,
  fields: Partial<Order>,
  car: OrderContacts['car'] = null,
): Promise<void> {
  const {
    id: providerId,
    name,
    phone,
  } = await work.need('users', profile.userId);
  await move(work, order, 'assigned', 'provider', {
    ...fields,
    providerId,
    provider: {name, rating: profile.rating},
    assignedAt: work.now,
  });
  work.change(
    'orderContacts',
    {id: order.id},
    {providerId, providerPhone: phone, car},
  );
  // Changing the profile makes a suspension that races this step see its result.
  work.change('providerProfiles', profile, {lastSeen: work.now});
}
