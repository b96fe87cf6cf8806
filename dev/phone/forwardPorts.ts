import {execFileSync} from 'node:child_process';
import {PORTS} from '../emulators/addresses';

// The emulators listen on this computer alone; adb carries the phone's calls here.
for (const port of [PORTS.auth, PORTS.firestore, PORTS.functions]) {
  execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
}
