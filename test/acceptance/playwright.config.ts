import {availableParallelism} from 'node:os';
import path from 'node:path';
import {defineConfig} from '@playwright/test';
import {clamp} from 'es-toolkit';
import {MINUTE, SECOND} from '../../domain/time';
import {urlOf} from '../../dev/emulators/addresses';
import {ROOT} from '../../dev/emulators/paths';
import {launchOptions} from './support/chromium';

export default defineConfig({
  tsconfig: path.join(ROOT, 'tsconfig.json'),
  outputDir: path.join(ROOT, 'build/acceptance'),
  fullyParallel: true,
  workers: clamp(availableParallelism(), 3, 4),
  // A busy machine can outlast an offer's real 30 s. A test that needs its retry is reported.
  retries: 1,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  reportSlowTests: null,
  timeout: 5 * MINUTE,
  expect: {timeout: MINUTE},
  projects: [
    // Tests that wait out a real deadline start first, and the rest run meanwhile.
    {name: 'waits', grep: /@waits/},
    {name: 'flows', grepInvert: /@waits|@drops/},
    // Each dropped connection slows the emulator for good, so those come last.
    {name: 'drops', grep: /@drops/, grepInvert: /@waits/},
  ],
  use: {
    baseURL: urlOf('page'),
    launchOptions,
    actionTimeout: MINUTE,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npm run --silent dev -- --bare --built',
    cwd: ROOT,
    url: `${urlOf('page')}/phone.html`,
    reuseExistingServer: !process.env.CI,
    timeout: 5 * MINUTE,
    gracefulShutdown: {signal: 'SIGINT', timeout: 30 * SECOND},
  },
});
