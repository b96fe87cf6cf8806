import {
  createDrawerNavigator,
  type DrawerNavigationOptions,
} from '@react-navigation/drawer';
import {useNavigationState} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {useRole} from '@/entities/account/model/account';
import type {DrawerRoutes} from '@/shared/navigation/routes';
import {CrashBoundary} from '../../CrashBoundary';
import {Header} from '../header/Header';
import {screens} from '../screens/all';
import {DrawerPanel} from './DrawerPanel';
import {MENUS} from './menu';

const Drawer = createDrawerNavigator<DrawerRoutes>();

const OPTIONS: DrawerNavigationOptions = {
  drawerType: 'front',
  drawerStyle: {width: 272, overflow: 'hidden'},
  overlayAccessibilityLabel: 'Close menu',
  header: ({navigation, route, options}) => (
    <Header
      route={route.name}
      title={options.title}
      lead={{icon: 'menu', label: 'Open menu', onPress: navigation.openDrawer}}>
      {options.headerRight?.({canGoBack: false})}
    </Header>
  ),
};

/** A drawer would keep each screen once visited, with its listeners and lists. */
function WhileChosen({
  name,
  children,
}: PropsWithChildren<{name: string}>): ReactNode {
  const chosen = useNavigationState(state => state.routes[state.index]?.name);
  return chosen === name && children;
}

export function MainDrawer(): ReactNode {
  const role = useRole();
  const entries = {...screens.drawer, Home: screens.homes[role]};
  return (
    <Drawer.Navigator
      screenOptions={OPTIONS}
      drawerContent={props => <DrawerPanel {...props} />}
      screenLayout={({navigation, route, children}) => (
        <WhileChosen key={role} name={route.name}>
          <CrashBoundary navigation={navigation}>{children}</CrashBoundary>
        </WhileChosen>
      )}>
      {MENUS[role].map(name => {
        const entry = entries[name];
        return (
          entry && (
            <Drawer.Screen
              key={name}
              name={name}
              component={entry.component}
              options={{title: entry.title}}
            />
          )
        );
      })}
    </Drawer.Navigator>
  );
}
