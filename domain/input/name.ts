import {accepted, refused, type Parsed} from './parsed';
import {tidyText} from './text';

const LONGEST = 60;

/** A name in any script, kept as its owner writes it. */
export function parseName(text: string): Parsed<string> {
  const name = tidyText(text);
  if (name === '') return refused('Enter a name.');
  return name.length > LONGEST
    ? refused(`Keep the name to ${LONGEST} characters.`)
    : accepted(name);
}
