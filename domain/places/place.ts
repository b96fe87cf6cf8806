import type {Point} from './geo';

/** What anyone who is offered the job may see: the label names no flat or person. */
export interface Place extends Point {
  label: string;
  placeId: string | null;
}

export interface AddressedPlace extends Place {
  /** Flat, building or landmark, as typed. May be empty. */
  address: string;
}

/** Its id is `<userId>_<slot>`; the slots are what limits how many there are. */
export interface SavedPlace {
  id: string;
  userId: string;
  /** `home`, `work`, or `0` to `17`. */
  slot: string;
  name: string;
  place: AddressedPlace;
}
