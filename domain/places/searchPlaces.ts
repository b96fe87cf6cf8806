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
  nearby: 1.5,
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

/** "Aurangabad, Bihar" or "Powai Mumbai": the last words say where the first lie. */
function byNameAndRegion(words: string[], fit: Fit): Match[] {
  return words.slice(1, MOST_WORDS_IN_A_NAME + 1).flatMap((_, index) => {
    const region = words.slice(index + 1).join(' ');
    return byName(words.slice(0, index + 1).join(' '), fit)
      .filter(({place}) =>
        [place.state, `${place.town} ${place.state}`].some(name =>
          name.toLowerCase().startsWith(region),
        ),
      )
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
function insideAddress(words: string[]): Match[] {
  return words
    .flatMap((word, index) => [word, words.slice(index, index + 2).join(' ')])
    .filter(phrase => phrase.length > 3)
    .flatMap(phrase => byName(phrase, inFull));
}

/** Each looser reading is tried only when those before it find nothing. */
function matchesOf(typed: string): Match[] {
  const words = typed.split(' ');
  const by = (fit: Fit): Match[] => [
    ...byName(typed, fit),
    ...byNameAndRegion(words, fit),
  ];

  const spelt = [...by(asSpelt), ...byState(typed)];
  if (spelt.length > 0) return spelt;
  const misspelt = by(asMisspelt);
  return misspelt.length > 0 ? misspelt : insideAddress(words);
}

/** The bundled towns, localities and airports that the text may mean, best first. */
export function searchPlaces(text: string, near?: Point): ListedPlace[] {
  const typed = foldName(text.slice(0, TEXT_LIMITS.address)).replace(
    /( india| \d{6})+$/,
    '',
  );
  if (typed === '') return [];

  const matches = matchesOf(typed);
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

/** Towns alone, where a suburb stands for its city. With no text, the largest. */
export function searchTowns(text: string): Town[] {
  const places =
    text === '' ? ROWS.slice(0, MOST_RESULTS).map(readRow) : searchPlaces(text);
  return uniqBy(places.map(townOf), ({label}) => label);
}
