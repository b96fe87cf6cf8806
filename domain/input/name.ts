import {TEXT_LIMITS} from '../limits';
import {accepted, refused, type Parsed} from './parsed';
import {tidyText} from './text';

/** A name in any script, kept as its owner writes it. */
export function parseName(text: string): Parsed<string> {
  const name = tidyText(text);
  if (name === '') return refused('Enter a name.');
  return name.length > TEXT_LIMITS.name
    ? refused(`Keep the name to ${TEXT_LIMITS.name} characters.`)
    : accepted(name);
}
