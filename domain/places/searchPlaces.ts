import {memoize, uniqBy} from 'es-toolkit';
import {TEXT_LIMITS} from '../limits';
import {readRow, ROWS, STATES, type ListedPlace} from './gazetteer';
import {metresBetween, type Point} from './geo';
import {foldName, slipsBetween} from './spelling';
import {townOf, type Town} from './towns';

const MOST_RESULTS = 8;
const MOST_WORDS_IN_A_NAME = 6;
const NEARBY_METRES = 60_000;
const NO_MATCH = -Infinity;

/** Added to a place's size, where ten times the people is worth 1. */
const WORTH = {
  whole: 4,
  start: 1,
  laterWord: 0,
  eachSlip: -1.5,
  otherName: -1,
  state: 2,
  nearby: 2,
  endsAddress: 2,
  inNamedTown: 5,
};

interface Match {
  place: ListedPlace;
  score: number;
}

/** Rows are indexed one initial at a time, so no key press pays for the whole list. */
const withInitial = memoize((initial: string) => {
  const startsAWord = new RegExp(`^(?:[^|]*[ ;(-])?${initial}`, 'i');
  return ROWS.filter(row => startsAWord.test(row))
    .map(readRow)
    .map(place => ({place, name: foldName(place.name)}));
});

/** How well typed text fits one name. */
type Fit = (typed: string, name: string) => number;

const inFull: Fit = (typed, name) => (name === typed ? WORTH.whole : NO_MATCH);

const asSpelt: Fit = (typed, name) => {
  if (name.startsWith(typed)) return name === typed ? WORTH.whole : WORTH.start;
  return name.includes(` ${typed}`) ? WORTH.laterWord : NO_MATCH;
};

const asMisspelt: Fit = (typed, name) =>
  name[0] === typed[0] ? slipsBetween(typed, name) * WORTH.eachSlip : NO_MATCH;

function byName(typed: string, fit: Fit): Match[] {
  const matches: Match[] = [];
  for (const {place, name} of withInitial(typed.charAt(0))) {
    let best = fit(typed, name);
    for (const other of place.otherNames) {
      best = Math.max(best, fit(typed, other) + WORTH.otherName);
    }
    if (best > NO_MATCH) {
      matches.push({place, score: best + Math.log10(place.population)});
    }
  }
  return matches;
}

const hasTownOf = ({town, state}: ListedPlace, matches: Match[]): boolean =>
  matches.some(({place}) => place.label === `${town}, ${state}`);

/** "Aurangabad, Bihar" or "Powai Bombay": the last words say where the first lie. */
function byNameAndRegion(words: string[], fit: Fit): Match[] {
  return words.slice(1, MOST_WORDS_IN_A_NAME + 1).flatMap((_, index) => {
    const named = byName(words.slice(0, index + 1).join(' '), fit);
    if (named.length === 0) return [];
    const region = words.slice(index + 1).join(' ');
    const towns = byName(region, inFull);
    const isRegion = (name: string): boolean =>
      name.toLowerCase().startsWith(region);
    const isInTown = (place: ListedPlace): boolean =>
      place.kind !== 'town' &&
      (isRegion(`${place.town} ${place.state}`) || hasTownOf(place, towns));
    return named
      .filter(({place}) => isRegion(place.state) || isInTown(place))
      .map(({place, score}) => ({place, score: score + WORTH.state}));
  });
}

/** "Goa": the state's largest places. */
function byState(typed: string): Match[] {
  const index = STATES.findIndex(state => state.toLowerCase() === typed);
  if (index < 0) return [];
  const inState = new RegExp(`^[^|]*\\|${index}\\|`);
  return ROWS.filter(row => inState.test(row))
    .slice(0, MOST_RESULTS)
    .map(readRow)
    .map(place => ({place, score: WORTH.state + Math.log10(place.population)}));
}

/** "12 MG Road, Pune 411001": the places that an address names in full. */
function insideAddress(typed: string): Match[] {
  const words = typed.split(' ');
  const named = words
    .flatMap((_, at) => [1, 2, 3].map(size => words.slice(at, at + size)))
    .map(phrase => phrase.join(' '))
    .filter(phrase => phrase.length > 3)
    .flatMap(phrase =>
      byName(phrase, inFull).map(match => ({...match, phrase})),
    );
  return named.map(({place, score, phrase}) => {
    const bonus =
      place.kind === 'town'
        ? typed.endsWith(phrase) && WORTH.endsAddress
        : hasTownOf(place, named) && WORTH.inNamedTown;
    return {place, score: score + (bonus || 0)};
  });
}

/** Each looser reading is tried only when those before it find nothing. */
function namedBy(typed: string): Match[] {
  const words = typed.split(' ');
  const by = (fit: Fit): Match[] => [
    ...byName(typed, fit),
    ...byNameAndRegion(words, fit),
  ];

  const spelt = [...by(asSpelt), ...byState(typed)];
  return spelt.length > 0 ? spelt : by(asMisspelt);
}

const foldTyped = (text: string): string =>
  foldName(text.slice(0, TEXT_LIMITS.address)).replace(/( india| \d{6})+$/, '');

/** The bundled places that the text may mean, best first. */
export function searchPlaces(text: string, near?: Point): ListedPlace[] {
  const typed = foldTyped(text);
  if (typed === '') return [];

  const named = namedBy(typed);
  const matches = named.length > 0 ? named : insideAddress(typed);
  for (const match of matches) {
    if (near && metresBetween(near, match.place) < NEARBY_METRES) {
      match.score += WORTH.nearby;
    }
  }
  matches.sort((a, b) => b.score - a.score);
  return uniqBy(matches, ({place}) => place.label)
    .slice(0, MOST_RESULTS)
    .map(({place}) => place);
}

/** What the text says before it names the place: "12 MG Road" of "12 MG Road, Poona". */
export function wordsBefore({label}: ListedPlace, text: string): string {
  const words = [...text.slice(0, TEXT_LIMITS.address).matchAll(/[^\s,]+/g)];
  const name = words.find(({index}) => {
    const rest = foldTyped(text.slice(index));
    return (
      rest !== '' && namedBy(rest).some(({place}) => place.label === label)
    );
  });
  return text.slice(0, name?.index).replace(/[\s,]+$/, '');
}

/** Towns alone, where a suburb stands for its city. With no text, the largest. */
export function searchTowns(text: string): Town[] {
  const places =
    text === '' ? ROWS.slice(0, MOST_RESULTS).map(readRow) : searchPlaces(text);
  return uniqBy(places.map(townOf), ({label}) => label);
}
