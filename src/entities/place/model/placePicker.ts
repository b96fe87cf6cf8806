import {useNavigation} from '@react-navigation/native';
import type {AddressedPlace} from '@domain/places/place';
import type {PlaceRequest} from '@/shared/navigation/placeRoutes';

type OnPick = (place: AddressedPlace) => void;

// A route's params must be plain data, so whoever opened the picker waits here.
let waiting: OnPick | undefined;

/** Gives a function that opens the place picker. Going back from it picks nothing. */
export function usePlacePicker(): (
  request: PlaceRequest,
  onPick?: OnPick,
) => void {
  const navigation = useNavigation();
  return (request, onPick) => {
    waiting = onPick;
    navigation.navigate('PlaceSearch', request);
  };
}

export function deliverPick(place: AddressedPlace): void {
  waiting?.(place);
  waiting = undefined;
}
