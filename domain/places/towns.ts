import {readRow, ROWS, type ListedPlace} from './gazetteer';
import type {Point} from './geo';

export interface Town extends Point {
  name: string;
  state: string;
  /** Unique, and what a rental car stores as its city: "Aurangabad, Bihar". */
  label: string;
}

export function townByLabel(label: string): Town | null {
  const [name = ''] = label.split(',');
  const town = ROWS.filter(row => row.startsWith(name))
    .map(readRow)
    .find(place => place.kind === 'town' && place.label === label);
  return town
    ? {name, state: town.state, label, lat: town.lat, lng: town.lng}
    : null;
}

/** The town that a listed place is, lies in or serves. */
export function townOf({town, state}: ListedPlace): Town {
  const found = townByLabel(`${town}, ${state}`);
  if (!found) throw new Error(`The place list lacks ${town}, ${state}.`);
  return found;
}
