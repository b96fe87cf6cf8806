import type {Page} from '@playwright/test';

const NOT_OURS = [
  // Chromium reports each refusal by the server and each request that a cut stops.
  /^Failed to load resource/,
];

/** Collects the page's uncaught errors, and its console's errors and warnings. */
export function collectComplaints(page: Page, complaints: string[]) {
  page.on('pageerror', error => complaints.push(error.stack ?? error.message));
  page.on('console', message => {
    const grave = message.type() === 'error' || message.type() === 'warning';
    if (grave && !NOT_OURS.some(pattern => pattern.test(message.text()))) {
      complaints.push(message.text());
    }
  });
}
