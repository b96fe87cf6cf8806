import path from 'node:path';
import {PORT_BASE} from './addresses';

export const ROOT = path.resolve(__dirname, '../..');

/** The generated config, bundles and logs of the stack on these ports. */
export const STACK_DIR = path.join(ROOT, '.cache', `stack-${PORT_BASE}`);

export const EMULATOR_LOG = path.join(STACK_DIR, 'emulators.log');
