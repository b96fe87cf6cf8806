import {OnboardingScreen} from '@/features/onboarding/ui/OnboardingScreen';
import {PlacePinScreen} from '@/features/place-picker/ui/PlacePinScreen';
import {PlaceSearchScreen} from '@/features/place-picker/ui/PlaceSearchScreen';
import {ProfileSetupScreen} from '@/features/profile-setup/ui/ProfileSetupScreen';
import {ProfileScreen} from '@/features/profile/ui/ProfileScreen';
import {SavedPlacesScreen} from '@/features/saved-places/ui/SavedPlacesScreen';
import {SignInScreen} from '@/features/sign-in/ui/SignInScreen';
import type {ScreenTable} from './table';

export const accountScreens: ScreenTable = {
  drawer: {Profile: {component: ProfileScreen, title: 'Profile'}},
  stack: {
    SignIn: {component: SignInScreen, title: ''},
    ProfileSetup: {component: ProfileSetupScreen, title: 'Set up your profile'},
    Onboarding: {component: OnboardingScreen, title: 'Your details'},
    SavedPlaces: {component: SavedPlacesScreen, title: 'Saved places'},
    PlaceSearch: {component: PlaceSearchScreen, title: 'Choose a place'},
    PlacePin: {component: PlacePinScreen, title: 'Set the pin'},
  },
};
