import {createReadStream, unwatchFile, watchFile} from 'node:fs';
import {createInterface} from 'node:readline';
import {stripVTControlCharacters} from 'node:util';
import {EMULATOR_LOG} from './paths';
import type {Stop} from './startEmulators';

/** The CLI marks a function's own output with this, among much about itself. */
const FROM_A_FUNCTION = /^> {2}(?!.*"severity":"(DEBUG|INFO)")/;

/** Prints what the server's code logs from now on: each SMS, warning and error. */
export function showServerLog(): Stop {
  watchFile(EMULATOR_LOG, {interval: 500}, async ({size}, {size: start}) => {
    if (size <= start) {
      return;
    }
    const input = createReadStream(EMULATOR_LOG, {start, end: size - 1});
    for await (const coloured of createInterface({input})) {
      const line = stripVTControlCharacters(coloured);
      if (FROM_A_FUNCTION.test(line)) {
        console.log(line.replace(FROM_A_FUNCTION, ''));
      }
    }
  });
  return async () => unwatchFile(EMULATOR_LOG);
}
