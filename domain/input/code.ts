import {uniq} from 'es-toolkit';
import {accepted, refused, type Parsed} from './parsed';
import {tidyFigures} from './text';

export const CODE_DIGITS = 6;

/** A code or PIN, typed with gaps or pasted with the message around it. */
export function parseCode(text: string, digits = CODE_DIGITS): Parsed<string> {
  const typed = tidyFigures(text);
  const runs = [/\d+/g, /\d(?:[ -]{0,3}\d)*/g]
    .flatMap(run => typed.match(run) ?? [])
    .map(run => run.replace(/\D/g, ''));
  const [code, another] = uniq(runs.filter(run => run.length === digits));

  if (code === undefined)
    return refused(`Enter all ${digits} digits, and no more.`);
  return another === undefined
    ? accepted(code)
    : refused('There are two codes here. Enter only the latest.');
}
