/** Cuts the bundled place list from public data. CREDITS.md names the sources. */
import {writeFileSync} from 'node:fs';
import {sortBy, uniq, uniqBy, without} from 'es-toolkit';
import {foldName} from '../../domain/places/spelling';
import {readAirports} from './airports.mts';
import {readNeighbourhoods} from './neighbourhoods.mts';
import {readSettlements, type Entry} from './settlements.mts';

/** English or an Indian script. GeoNames writes machine transliterations in lower case. */
const TYPED_IN_INDIA = /^[A-Z][A-Za-z .]+$|^[\u0900-\u0D7F][^A-Za-z]+$/;

const settlements = readSettlements();
const towns = settlements.filter(({town}) => !town);
const entries = uniqBy(
  sortBy(
    [...settlements, ...readAirports(towns), ...readNeighbourhoods(towns)],
    [({population}) => -population, 'name'],
  ),
  ({name, town, state}) => `${name}, ${town ?? state}`,
);
const states = uniq(entries.map(({state}) => state)).sort();

function toRow(entry: Entry): string {
  const otherNames = entry.otherNames
    .map(name => name.normalize('NFD').replace(/[\u0300-\u036F]/g, ''))
    .filter(name => TYPED_IN_INDIA.test(name))
    .map(foldName);
  return [
    [entry.name, ...without(uniq(otherNames), foldName(entry.name))].join(';'),
    states.indexOf(entry.state),
    entry.lat.toFixed(3),
    entry.lng.toFixed(3),
    Math.ceil(entry.population / 1000),
    ...(entry.town ? [entry.town] : []),
  ].join('|');
}

writeFileSync(
  new URL('../../domain/places/india.json', import.meta.url),
  `${JSON.stringify({states, rows: entries.map(toRow)}, null, 2)}\n`,
);
console.log(`Wrote ${entries.length} places.`);
