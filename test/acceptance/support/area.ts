import {nearestTown} from '@domain/places/nearestTown';
import type {AddressedPlace} from '@domain/places/place';
import {offset} from '../../../dev/city/driving';
import {askDesk} from '../../../dev/desk/client';

// Squares of about 43 km over India. Taking only towns near a square's middle
// keeps any two areas at least 15 km apart, and a search reaches 5.
const GRID = {south: 10, west: 73, degrees: 0.4, columns: 36, rows: 46};
const NEAR_MIDDLE_METRES = 12_000;
/** 5.0 km by road, at the starting rates. */
const DROPOFF_METRES = 3846;

async function unusedTown() {
  for (;;) {
    const square = await askDesk('serial', 'area');
    const town = nearestTown({
      lat:
        GRID.south +
        (Math.floor(square / GRID.columns) % GRID.rows) * GRID.degrees,
      lng: GRID.west + (square % GRID.columns) * GRID.degrees,
    });
    // The picker would label a drop-off that is nearer another town with that town's name.
    const other = nearestTown(offset(town, DROPOFF_METRES, 0));
    if (town.metres < NEAR_MIDDLE_METRES && other.label === town.label) {
      return town;
    }
  }
}

/** A town of one test's own, so that no other test's providers or cars turn up in it. */
export async function claimArea() {
  const town = await unusedTown();
  const place = (name: string, north = 0, east = 0): AddressedPlace => ({
    ...offset(town, north, east),
    label: `${name}, ${town.name}`,
    address: '',
    placeId: null,
  });
  return {
    town,
    /** So many metres north and east of the town's centre. */
    place,
    pickup: place('Clock Tower'),
    dropoff: place('Railway Station', DROPOFF_METRES),
  };
}

export type Area = Awaited<ReturnType<typeof claimArea>>;
