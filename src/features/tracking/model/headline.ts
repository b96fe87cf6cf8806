import type {Order, OrderStatus} from '@domain/orders/order';
import type {Step} from '@/shared/ui/Steps';

export function headlineOf({status, service}: Order): string {
  if (status === 'in_progress') {
    return service === 'courier'
      ? 'Your parcel is on its way'
      : 'You are on your way';
  }
  return `Your ${service === 'courier' ? 'courier' : 'driver'} ${status === 'arrived' ? 'has arrived' : 'is on the way'}`;
}

const STAGES: readonly OrderStatus[] = ['assigned', 'arrived', 'in_progress'];

export function progressOf({service, status}: Order): {
  steps: Step[];
  current: number;
} {
  const last =
    service === 'courier'
      ? ['Picked up', 'Delivered']
      : ['On the trip', 'Drop-off'];
  return {
    steps: ['Assigned', 'Arrived', ...last].map(label => ({label})),
    current: STAGES.indexOf(status),
  };
}
