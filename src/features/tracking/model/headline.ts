import type {Order, OrderStatus} from '@domain/orders/order';
import type {Step} from '@/shared/ui/Steps';

export function headlineOf({status, service, turnedAt}: Order): string {
  if (turnedAt) {
    return 'You are on your way back';
  }
  if (status === 'in_progress') {
    return service === 'courier'
      ? 'Your parcel is on its way'
      : 'You are on your way';
  }
  return `Your ${service === 'courier' ? 'courier' : 'driver'} ${status === 'arrived' ? 'has arrived' : 'is on the way'}`;
}

const STAGES: readonly OrderStatus[] = ['assigned', 'arrived', 'in_progress'];

function laterStages({service, roundTrip}: Order): string[] {
  if (service === 'courier') {
    return ['Picked up', 'Delivered'];
  }
  return roundTrip ? ['Way out', 'Way back'] : ['On the trip', 'Drop-off'];
}

export function progressOf(order: Order): {
  steps: Step[];
  current: number;
} {
  return {
    steps: ['Assigned', 'Arrived', ...laterStages(order)].map(label => ({
      label,
    })),
    current: order.turnedAt ? STAGES.length : STAGES.indexOf(order.status),
  };
}
