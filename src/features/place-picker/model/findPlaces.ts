import {
  looksLikeCoordinates,
  parseCoordinates,
} from '@domain/input/coordinates';
import type {Parsed} from '@domain/input/parsed';
import type {ListedPlace} from '@domain/places/gazetteer';
import type {Point} from '@domain/places/geo';
import type {AddressedPlace, SavedPlace} from '@domain/places/place';
import {foldName} from '@domain/places/spelling';
import type {PlaceList} from '@/entities/place/model/placeList';
import {isSamePlace} from '@/entities/place/model/recentPlaces';
import {fullAddress} from '@/entities/place/model/words';

interface OwnPlaces {
  saved: SavedPlace[];
  recent: AddressedPlace[];
}

export interface Found extends OwnPlaces {
  listed: ListedPlace[];
  /** Null unless the text is an attempt at coordinates or a map link. */
  pasted: Parsed<Point> | null;
}

export function findPlaces(
  text: string,
  {saved, recent}: OwnPlaces,
  list: PlaceList | null,
  near: Point | undefined,
): Found {
  if (looksLikeCoordinates(text)) {
    return {saved: [], recent: [], listed: [], pasted: parseCoordinates(text)};
  }
  const words = foldName(text).split(' ');
  function matches(name: string): boolean {
    const folded = ` ${foldName(name)}`;
    return words.every(word => folded.includes(` ${word}`));
  }
  return {
    saved: saved.filter(({name, place}) =>
      matches(`${name} ${fullAddress(place)}`),
    ),
    recent: recent
      .filter(place => matches(fullAddress(place)))
      .filter(place => !saved.some(each => isSamePlace(each.place, place))),
    listed: list?.searchPlaces(text, near) ?? [],
    pasted: null,
  };
}
