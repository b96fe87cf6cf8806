import {readFileSync} from 'node:fs';
import Papa from 'papaparse';
import type {Entry} from './settlements.mts';

type Row = Record<'town' | 'name' | 'otherNames' | 'lat' | 'lng', string>;

/** Search ranks by population, and this puts each above a village and under a city. */
const NOMINAL_POPULATION = 50_000;

/** The big cities' best-known areas and stations, which GeoNames lacks. They are model-labelled. */
export function readNeighbourhoods(largestFirst: Entry[]): Entry[] {
  const {data} = Papa.parse<Row>(
    readFileSync(new URL('neighbourhoods.csv', import.meta.url), 'utf8'),
    {header: true, skipEmptyLines: true},
  );
  return data.map(row => {
    const town = largestFirst.find(({name}) => name === row.town);
    if (!town) throw new Error(`${row.name}: no town is called ${row.town}.`);
    return {
      name: row.name,
      otherNames: [
        ...row.otherNames.split(';'),
        row.name.replace(/nagar$/, ' Nagar'),
        row.name.replace(/ Station$/, ' Railway Station'),
      ],
      town: town.name,
      state: town.state,
      lat: Number(row.lat),
      lng: Number(row.lng),
      population: NOMINAL_POPULATION,
    };
  });
}
