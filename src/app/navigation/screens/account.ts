import {PlacePinScreen} from '@/features/place-picker/ui/PlacePinScreen';
import {PlaceSearchScreen} from '@/features/place-picker/ui/PlaceSearchScreen';
import type {ScreenTable} from './table';

export const accountScreens: ScreenTable = {
  stack: {
    PlaceSearch: {component: PlaceSearchScreen, title: 'Choose a place'},
    PlacePin: {component: PlacePinScreen, title: 'Set the pin'},
  },
};
