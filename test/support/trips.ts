import {readFileSync} from 'node:fs';
import Papa from 'papaparse';
import type {Point} from '@domain/places/geo';

interface RecordedTrip {
  /** Its line in the file. */
  line: number;
  pickup: Point;
  dropoff: Point;
}

const COLUMNS = [
  'pickup_lat',
  'pickup_lng',
  'dropoff_lat',
  'dropoff_lng',
] as const;
type Row = Partial<Record<(typeof COLUMNS)[number], string>>;

const degrees = (cell = ''): number =>
  cell.trim() === '' ? NaN : Number(cell);

/** Reads a `--trips` file as it is: whether a row makes a valid trip is for the server to say. */
export function readTrips(file: string): RecordedTrip[] {
  const {data, meta} = Papa.parse<Row>(readFileSync(file, 'utf8'), {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: header => header.trim().toLowerCase(),
  });
  const missing = COLUMNS.filter(column => !meta.fields?.includes(column));
  if (missing.length > 0) {
    throw new Error(
      `The first line of ${file} lacks the columns ${missing.join(', ')}.`,
    );
  }
  return data.map((row, index) => ({
    line: index + 2,
    pickup: {lat: degrees(row.pickup_lat), lng: degrees(row.pickup_lng)},
    dropoff: {lat: degrees(row.dropoff_lat), lng: degrees(row.dropoff_lng)},
  }));
}
