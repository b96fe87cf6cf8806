// Runs every check and suite, and ends with one line of totals.
import {once} from 'node:events';
import {mkdir, open, readFile, rm} from 'node:fs/promises';
import path from 'node:path';
import type {JSONReport} from '@playwright/test/reporter';
import spawn from 'cross-spawn';
import {sumBy} from 'es-toolkit';
import {PORT_BASE, PORTS_PER_STACK} from '../dev/emulators/addresses';
import {ROOT} from '../dev/emulators/paths';
import {exitWith, requirePrograms} from '../dev/emulators/prerequisites';

interface Count {
  passed: number;
  failed: number;
}

interface Step {
  script: string;
  args?: string[];
  /** A step with no runner is a check, and counts as one test. */
  runner?: {args(report: string): string[]; count(report: string): Count};
  /** Which ports it takes. The first are left to a running `npm run dev`. */
  stack?: number;
}

const RESULTS = path.join(ROOT, 'build/test');

const JEST: Step['runner'] = {
  args: report => ['--maxWorkers=2', '--json', `--outputFile=${report}`],
  count(report) {
    const totals = JSON.parse(report);
    return {
      passed: totals.numPassedTests,
      failed: totals.numFailedTests + totals.numRuntimeErrorTestSuites,
    };
  },
};

const PLAYWRIGHT: Step['runner'] = {
  args: () => ['--forbid-only', '--reporter=list,json'],
  count(report) {
    const {stats}: JSONReport = JSON.parse(report);
    if (stats.flaky) {
      console.log(`Browser tests that needed their retry: ${stats.flaky}`);
    }
    return {passed: stats.expected + stats.flaky, failed: stats.unexpected};
  },
};

/** Lanes run side by side, and the steps of each in turn. */
const LANES: Step[][] = [
  [{script: 'test:acceptance', runner: PLAYWRIGHT, stack: 1}],
  [
    {script: 'test:unit', runner: JEST},
    {script: 'test:server', runner: JEST, stack: 2},
  ],
  [{script: 'bundle', args: ['--max-workers=2']}],
  [{script: 'typecheck'}, {script: 'lint'}],
];

const totals = ({passed, failed}: Count) =>
  `${passed} passed, ${failed} failed`;

async function run({script, args = [], runner, stack = 0}: Step) {
  const files = path.join(RESULTS, script.replace('test:', ''));
  const [logFile, report] = [`${files}.log`, `${files}.json`];
  const startedAt = Date.now();
  const log = await open(logFile, 'w');
  const child = spawn(
    'npm',
    ['run', script, '--', ...args, ...(runner?.args(report) ?? [])],
    {
      env: {
        ...process.env,
        CHOWK_PORT_BASE: String(PORT_BASE + stack * PORTS_PER_STACK),
        PLAYWRIGHT_JSON_OUTPUT_FILE: report,
        // A suite ends before Java's optimising compiler repays its work.
        JDK_JAVA_OPTIONS: '-XX:TieredStopAtLevel=1',
      },
      stdio: ['ignore', log.fd, log.fd],
    },
  );
  await once(child, 'exit');
  await log.close();

  const ok = child.exitCode === 0;
  const counted =
    runner && (await readFile(report, 'utf8').then(runner.count, () => null));
  const count = {
    passed: counted?.passed ?? Number(ok),
    failed: Math.max(counted?.failed ?? 0, Number(!ok)),
  };
  const seconds = `${Math.round((Date.now() - startedAt) / 1000)} s`;
  const line = `${count.failed ? 'FAIL' : 'ok  '} ${script.padEnd(18)} ${seconds.padStart(6)}  ${totals(count)}`;
  console.log(
    count.failed ? `${await readFile(logFile, 'utf8')}\n${line}` : line,
  );
  return {...count, line};
}

async function runInTurn(steps: Step[]) {
  const results = [];
  for (const step of steps) {
    results.push(await run(step));
  }
  return results;
}

async function main() {
  requirePrograms();
  await rm(RESULTS, {recursive: true, force: true});
  await mkdir(RESULTS, {recursive: true});
  console.log(`Running every check and suite. Their logs are in ${RESULTS}`);

  const results = (await Promise.all(LANES.map(runInTurn))).flat();
  const passed = sumBy(results, result => result.passed);
  const failed = sumBy(results, result => result.failed);
  if (failed) {
    console.log(['\nSummary', ...results.map(({line}) => line)].join('\n'));
    process.exitCode = 1;
  }
  console.log(`\n${totals({passed, failed})}`);
}

main().catch(exitWith);
