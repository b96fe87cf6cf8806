import list from './india.json';
import type {Point} from './geo';

export interface ListedPlace extends Point {
  /** A locality lies inside a bigger town. */
  kind: 'town' | 'locality' | 'airport' | 'station';
  name: string;
  /** Old names, codes and local scripts, already folded for search. */
  otherNames: string[];
  /** The town that this place is, lies in or serves. */
  town: string;
  state: string;
  /** Unique in the list: "Aurangabad, Bihar" or "Yelahanka, Bengaluru". */
  label: string;
  population: number;
}

/**
 * `name;other names|state|lat|lng|thousands of people|town`, largest first. Rows
 * stay text until one is wanted, so that loading the list costs next to nothing.
 */
export const ROWS: readonly string[] = list.rows;

export const STATES: readonly string[] = list.states;

/** One spot that is named for itself, where a town or locality is an area. */
export const isLandmark = ({kind}: ListedPlace): boolean =>
  kind === 'airport' || kind === 'station';

function kindInTown(name: string): ListedPlace['kind'] {
  if (name.endsWith(' Airport')) return 'airport';
  return name.endsWith(' Station') ? 'station' : 'locality';
}

export function readRow(row: string): ListedPlace {
  const [names = '', stateIndex, lat, lng, thousands, town] = row.split('|');
  const [name = '', ...otherNames] = names.split(';');
  const state = STATES[Number(stateIndex)] ?? '';
  return {
    kind: town ? kindInTown(name) : 'town',
    name,
    otherNames,
    town: town ?? name,
    state,
    label: `${name}, ${town ?? state}`,
    lat: Number(lat),
    lng: Number(lng),
    population: Number(thousands) * 1000,
  };
}
