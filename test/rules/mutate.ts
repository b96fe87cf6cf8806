// Breaks each rule on purpose, and fails unless the rule tests notice every break.
import {spawnSync} from 'node:child_process';
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';

const RULES_FILE = '.cache/broken.rules';
const rules = readFileSync('firestore.rules', 'utf8');

const breaks = (pattern: RegExp, replacement: string) =>
  [...rules.matchAll(pattern)].map(({0: text, index}) => {
    const before = rules.slice(0, index);
    return {
      title: `line ${before.split('\n').length}: ${text.split('\n')[0]} → ${replacement}`,
      collection: [...before.matchAll(/match \/(\w+)/g)].at(-1)![1],
      broken: before + replacement + rules.slice(index + text.length),
    };
  });

const CONDITION = /(?<=: if )[^;]+/g;
const mutants = [
  ...breaks(CONDITION, 'true'),
  ...breaks(CONDITION, 'false'),
  ...breaks(/(?<=return )[^;]+/g, 'true'),
  ...breaks(/(?<=^ +&& )[^;\n]+(?=;|\n +[&/])/gm, 'true'),
];

const fails = (...args: string[]) =>
  spawnSync('npx', ['jest', '--selectProjects=rules', '--runInBand', ...args], {
    env: {...process.env, RULES_FILE},
  }).status !== 0;

mkdirSync('.cache', {recursive: true});
writeFileSync(RULES_FILE, rules);
if (fails()) {
  throw new Error('The rule tests fail before anything is broken.');
}

const missed = mutants.filter(({title, collection, broken}) => {
  writeFileSync(RULES_FILE, broken);
  const caught =
    fails('access.table', '-t', `^${collection}:`) ||
    fails('writes.fields') ||
    fails('access.table');
  console.log(caught ? 'caught' : 'MISSED', title);
  return !caught;
});
console.log(
  `${mutants.length - missed.length} of ${mutants.length} breaks were caught.`,
);
process.exitCode = missed.length > 0 ? 1 : 0;
