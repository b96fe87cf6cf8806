import type {Point} from '@domain/places/geo';

export interface Fix extends Point {
  /** Degrees clockwise from north; 0 when the phone doesn't know. */
  heading: number;
  /** Another app supplied this position. */
  mocked: boolean;
}

/** Permission refused, location switched off, or no signal in time. */
export type LocationFault = 'denied' | 'off' | 'unavailable';

export type Reading = {fix: Fix} | {fault: LocationFault};

export interface LocationPort {
  /** Asks for permission if need be, then takes one reading. */
  read(): Promise<Reading>;
  /**
   * Reports at once and then every `everyMs` until the returned function is
   * called: also while the phone stands still, is locked or shows another app.
   */
  follow(everyMs: number, listener: (reading: Reading) => void): () => void;
  /** Opens the settings page on which the user can mend that fault. */
  openSettings(fault: LocationFault): Promise<void>;
}
