// Starts all that Chowk needs on one machine.
//   --bare   no seed data and no simulated providers, as the tests want it
//   --built  builds the page once, so that it loads quickly but shows no edits
import {parseArgs} from 'node:util';
import {once} from 'es-toolkit';
import {TRIGGERS} from '../functions/src/triggers';
import {buildPage, serveBuiltPage, serveLivePage} from './browser/serve';
import {simulate} from './city/fleet';
import {seed} from './city/seed';
import {deskRoutes} from './desk/routes';
import {PORTS, urlOf, type PortName} from './emulators/addresses';
import {listen} from './emulators/listen';
import {
  exitWith,
  requireFreePorts,
  requirePrograms,
} from './emulators/prerequisites';
import {showServerLog} from './emulators/serverLog';
import {startEmulators, type Stop} from './emulators/startEmulators';
import {
  bundleFunctions,
  FUNCTIONS_DIR,
  keepDeadlines,
} from './functions/bundle';
import {frontDoor, warmUp} from './functions/frontDoor';
import {localServer} from './functions/localServer';

const stops: Stop[] = [];

const stopAll = once(async () => {
  for (const stop of stops.reverse()) {
    await stop();
  }
});

async function startBackend(bare: boolean): Promise<void> {
  await listen('desk', deskRoutes);
  await listen('functions', frontDoor);
  stops.push(await bundleFunctions());
  stops.push(await startEmulators(FUNCTIONS_DIR));
  stops.push(showServerLog());
  await TRIGGERS.config(localServer, 'rates');
  // The seed plays out past days, whose deadlines the loop would find overdue.
  await Promise.all([warmUp(), bare || seed()]);
  stops.push(keepDeadlines());
  await simulate(!bare);
}

async function main(): Promise<void> {
  const flag = {type: 'boolean', default: false} as const;
  const {bare, built} = parseArgs({options: {bare: flag, built: flag}}).values;
  requirePrograms();
  await requireFreePorts(Object.keys(PORTS) as PortName[]);
  console.log('Starting the emulators. This takes about half a minute.');
  await Promise.all([startBackend(bare), built && buildPage()]);
  await (built ? serveBuiltPage() : serveLivePage());
  console.log(`Chowk is running at ${urlOf('page')} (Ctrl-C stops it)`);
}

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => stopAll().then(() => process.exit()));
}
main().catch(error => stopAll().then(() => exitWith(error)));
