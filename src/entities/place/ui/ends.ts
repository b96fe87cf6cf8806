export type End = 'pickup' | 'dropoff';

export const END_NAMES = {pickup: 'Pick-up', dropoff: 'Drop-off'};

/** The same ring and pin as on the map. */
export const END_MARKS = {
  pickup: {name: 'record-circle-outline', tone: 'success'},
  dropoff: {name: 'map-marker', tone: 'brand'},
} as const;
