import type {Service} from '@domain/orders/order';
import type {IconName} from '@/shared/ui/Icon';

export const SERVICE_ICONS: Record<Service, IconName> = {
  courier: 'package-variant-closed',
  taxi: 'taxi',
  outstation: 'road-variant',
  rental: 'car-key',
};
