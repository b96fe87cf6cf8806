import type {Role} from '@domain/accounts/user';
import type {IconName} from '@/shared/ui/Icon';

export const ROLE_LOOKS: Record<Role, {icon: IconName; pitch: string}> = {
  customer: {
    icon: 'account-outline',
    pitch: 'Ride, send parcels and rent cars',
  },
  driver: {icon: 'steering', pitch: 'Earn from taxi and outstation trips'},
  delivery: {
    icon: 'moped-outline',
    pitch: 'Carry parcels on foot or on wheels',
  },
  owner: {icon: 'car-key', pitch: 'Rent out a car that stands idle'},
};
