import {capitalize} from 'es-toolkit';
import type {Order, Side} from '@domain/orders/order';
import type {ProviderKind} from '@domain/providers/provider';

export const PROVIDER_NOUNS: Record<ProviderKind, string> = {
  driver: 'driver',
  delivery: 'delivery person',
  owner: 'owner',
};

/** "Customer", "Renter", "Driver", "Delivery person" or "Owner". */
export function sideName(order: Order, side: Side): string {
  if (side === 'provider') {
    return capitalize(PROVIDER_NOUNS[order.kind]);
  }
  return order.service === 'rental' ? 'Renter' : 'Customer';
}

/** That side's name, or their part in the order once their account is deleted. */
export const partyName = (order: Order, side: Side): string =>
  order[side]?.name || sideName(order, side);
