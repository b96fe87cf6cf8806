import type {Role} from '@domain/accounts/user';
import type {DrawerRoutes} from '@/shared/navigation/routes';
import type {IconName} from '@/shared/ui/Icon';

type MenuItem = keyof DrawerRoutes;

const WORKER_MENU: MenuItem[] = [
  'Home',
  'Orders',
  'Schedule',
  'Earnings',
  'Profile',
];

export const MENUS: Record<Role, MenuItem[]> = {
  customer: ['Home', 'Orders', 'Profile'],
  driver: WORKER_MENU,
  delivery: WORKER_MENU,
  owner: ['Home', 'Vehicles', 'Requests', 'Orders', 'Earnings', 'Profile'],
};

export const MENU_ICONS: Record<MenuItem, IconName> = {
  Home: 'home-outline',
  Orders: 'receipt-text-outline',
  Schedule: 'calendar-clock-outline',
  Earnings: 'wallet-outline',
  Vehicles: 'car-outline',
  Requests: 'inbox-arrow-down-outline',
  Profile: 'account-outline',
};
