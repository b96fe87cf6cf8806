import type {Point} from '@domain/places/geo';
import type {AddressedPlace} from '@domain/places/place';
import type {MapProps} from '../ports/map';

export interface PlaceRequest {
  title: string;
  /** What the field holds now. */
  current?: AddressedPlace | null;
  /** Where the map may start, such as the trip's other end. */
  near?: Point | null;
  /** The saved place that the answer fills. */
  slot?: string;
}

export interface PinStart
  extends Point, Partial<Pick<AddressedPlace, 'label' | 'address'>> {
  zoom?: MapProps['zoom'];
}

/** The place picker's two steps. Open it with `usePlacePicker`. */
export type PlaceRoutes = {
  PlaceSearch: PlaceRequest;
  PlacePin: {start: PinStart; slot?: string};
};
