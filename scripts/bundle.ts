import {mkdirSync} from 'node:fs';
import {bundleApp, compileApp} from './bundleApp';
import {bundleFunctions} from './bundleFunctions';
import {checkNative} from './checkNative';

const metroArgs = process.argv.slice(2);

mkdirSync('build', {recursive: true});

// One Metro at a time: as it starts, NativeWind blanks every platform's styles.
const android = bundleApp('android', metroArgs);
const ios = android.then(() => bundleApp('ios', metroArgs));

void Promise.allSettled([
  android.then(compileApp),
  ios.then(compileApp),
  bundleFunctions(),
  checkNative(),
]).then(results => {
  const failures = results.filter(result => result.status === 'rejected');
  for (const message of new Set(failures.map(({reason}) => reason.message))) {
    console.error(message);
    process.exitCode = 1;
  }
});
