import type {Point} from '@domain/places/geo';

export interface MapPin extends Point {
  kind: 'pickup' | 'dropoff' | 'me';
  label: string;
}

export interface MapVehicle extends Point {
  /** Degrees clockwise from north. */
  heading: number;
  label: string;
}

export interface MapProps {
  dark: boolean;
  /**
   * What to keep in view: the map moves whenever these coordinates change, and
   * stays wherever the user left it while this is null.
   */
  frame: readonly Point[] | null;
  /** How much to show around a frame of one point. Streets, unless told. */
  zoom?: 'street' | 'city';
  /** The height that a sheet covers at the bottom; the frame stays clear of it. */
  bottomInset?: number;
  pins?: readonly MapPin[];
  /** Drawn dashed, as Chowk knows a trip's ends and not its roads. */
  line?: readonly Point[];
  /** Glides from where it was to each new position. */
  vehicle?: MapVehicle | null;
  /** The user began to drag or zoom. */
  onGrab?: () => void;
  /** The map came to rest after the user moved it; the middle of its view. */
  onSettle?: (centre: Point) => void;
}
