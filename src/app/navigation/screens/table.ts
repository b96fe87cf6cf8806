import type {ComponentType} from 'react';
import type {Role} from '@domain/accounts/user';
import type {
  DrawerRoutes,
  ScreenProps,
  StackRoutes,
} from '@/shared/navigation/routes';

export interface Entry<Props = object> {
  component: ComponentType<Props>;
  title: string;
}

/** The screens of one area of the app. */
export interface ScreenTable {
  homes?: {[Name in Role]?: Entry};
  drawer?: {[Name in Exclude<keyof DrawerRoutes, 'Home'>]?: Entry};
  stack?: {[Name in keyof StackRoutes]?: Entry<ScreenProps<Name>>};
}
