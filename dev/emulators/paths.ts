import path from 'node:path';
import {PORT_BASE} from './addresses';

export const ROOT = path.resolve(__dirname, '../..');

/** This stack's config, bundles and logs. The CLI would not watch them in a dot folder. */
export const STACK_DIR = path.join(ROOT, 'build', `stack-${PORT_BASE}`);

export const EMULATOR_LOG = path.join(STACK_DIR, 'emulators.log');
