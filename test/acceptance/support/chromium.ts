import type {LaunchOptions} from '@playwright/test';
import which from 'which';
import {exitWith, SetupProblem} from '../../../dev/emulators/prerequisites';

/** The headless shell comes first, as it draws no browser around each page. */
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome',
];

function findChromium(): string {
  const chosen = process.env.CHOWK_CHROMIUM;
  return (
    (chosen ? [chosen] : NAMES)
      .map(name => which.sync(name, {nothrow: true}))
      .find(Boolean) ??
    exitWith(
      new SetupProblem(
        'Chromium is missing. Install it, or set CHOWK_CHROMIUM to the path of Chromium or Chrome.',
      ),
    )
  );
}

export const launchOptions: LaunchOptions = {
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};
