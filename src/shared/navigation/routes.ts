import type {NavigatorScreenParams} from '@react-navigation/native';
import type {
  createNativeStackNavigator,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {ProviderKind} from '@domain/providers/provider';
import type {Stage} from '@domain/rentals/rental';
import type {PlaceRoutes} from './placeRoutes';

/** The drawer lists those of these that belong to the current role. */
export type DrawerRoutes = {
  Home: undefined;
  Orders: undefined;
  Schedule: undefined;
  Earnings: undefined;
  Vehicles: undefined;
  Requests: undefined;
  Profile: undefined;
};

/** Flows, which push on a native stack above the drawer. */
export type StackRoutes = PlaceRoutes & {
  SignIn: undefined;
  AccountLoading: undefined;
  ProfileSetup: undefined;
  Main: NavigatorScreenParams<DrawerRoutes> | undefined;
  Courier: undefined;
  Taxi: undefined;
  Outstation: undefined;
  RentalBrowse: undefined;
  CarDetail: {carId: string};
  Payment: {orderId: string};
  /** Tracking while a trip is active, and its receipt once it has ended. */
  Order: {orderId: string};
  Rental: {orderId: string};
  Job: {orderId: string};
  Receipt: {orderId: string};
  Rating: {orderId: string; stars?: number};
  Chat: {orderId: string};
  Report: {orderId: string};
  Inspection: {orderId: string; stage: Stage};
  /** `first`: the owner has no car yet. */
  CarEditor: {carId?: string; first?: boolean};
  Onboarding: {kind: ProviderKind};
  SavedPlaces: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

// This types `useNavigation()` everywhere.
declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- only an interface can be merged
  interface RootNavigator extends ReturnType<
    typeof createNativeStackNavigator<StackRoutes>
  > {}
}
