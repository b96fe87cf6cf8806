import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import {Loading} from '@/shared/ui/Loading';
import {CrashBoundary} from '../CrashBoundary';
import {MainDrawer} from './drawer/MainDrawer';
import {Header} from './header/Header';
import {screens} from './screens/all';
import type {Entry} from './screens/table';
import type {Gate} from './useGate';

const Stack = createNativeStackNavigator();

const OPTIONS: NativeStackNavigationOptions = {
  header: ({navigation, route, options, back}) => (
    <Header
      route={route.name}
      title={options.title}
      lead={
        back && {icon: 'arrow-left', label: 'Back', onPress: navigation.goBack}
      }>
      {options.headerRight?.({})}
    </Header>
  ),
};

function AccountLoading(): ReactNode {
  return <Loading label="Opening your account…" />;
}

const {SignIn, ProfileSetup, ...flows} = screens.stack;

const REACHABLE: Record<Gate, typeof screens.stack> = {
  SignIn: {SignIn},
  AccountLoading: {AccountLoading: {component: AccountLoading, title: 'Chowk'}},
  ProfileSetup: {ProfileSetup},
  open: flows,
};

export function RootStack({gate}: {gate: Gate}): ReactNode {
  const entries = Object.entries(REACHABLE[gate]) as [string, Entry][];
  return (
    <Stack.Navigator
      screenOptions={OPTIONS}
      screenLayout={({navigation, children}) => (
        <CrashBoundary navigation={navigation}>{children}</CrashBoundary>
      )}>
      {gate === 'open' && (
        <Stack.Screen
          name="Main"
          component={MainDrawer}
          options={{headerShown: false}}
        />
      )}
      {entries.map(([name, {component, title}]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={{title}}
        />
      ))}
    </Stack.Navigator>
  );
}
