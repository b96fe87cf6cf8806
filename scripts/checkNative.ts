import {existsSync, readdirSync} from 'node:fs';
import {dependencies} from '../package.json';
import {run} from './run';
import {inTempFolder} from './tempFolder';

interface Autolinking {
  dependencies: Record<string, {platforms: {android: unknown; ios: unknown}}>;
}

const isNative = (name: string) =>
  existsSync(`node_modules/${name}/android`) &&
  readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec'));

/** The steps of a phone build that need no SDK. */
export async function checkNative(): Promise<void> {
  const config = await run('react-native', ['config']);
  const linked = (JSON.parse(config) as Autolinking).dependencies;
  const libraries = Object.keys(dependencies).filter(isNative);
  const unlinked = libraries.filter(
    name => !(linked[name]?.platforms.android && linked[name].platforms.ios),
  );
  if (unlinked.length > 0) {
    throw new Error(`Autolinking misses ${unlinked.join(', ')}.`);
  }

  // Codegen leaves a temporary folder behind for each library and platform.
  await inTempFolder(temp =>
    run(
      'react-native',
      ['codegen', '--platform=all', '--outputPath=build/codegen'],
      {env: {...process.env, TMPDIR: temp, TEMP: temp}},
    ),
  );
  console.log(
    `${libraries.length} native libraries autolink and pass codegen.`,
  );
}
