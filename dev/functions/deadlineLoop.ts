// The emulator fires no schedules, so this thread does the scheduled function's work.
import {runDeadlineLoop} from '../../functions/src/deadlines';
import {localServer} from './localServer';

runDeadlineLoop(localServer, new AbortController().signal);
