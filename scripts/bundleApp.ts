import {readFile, stat} from 'node:fs/promises';
import {groupBy, orderBy, zip} from 'es-toolkit';
import {transform} from 'esbuild';
import {run} from './run';
import {fromRoot, refuseTooling} from './shipped';

const MOST_BYTES = 8_000_000;

const HERMESC = `node_modules/hermes-compiler/hermesc/${
  {darwin: 'osx', win32: 'win64'}[process.platform as string] ?? 'linux64'
}-bin/hermesc`;

const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

/** A library, or a top folder of ours. */
const partOf = (file: string) =>
  /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(file)?.[1] ??
  file.replace(/\/.*/, '/');

/** Bundles as Gradle and Xcode do, which leave the shrinking to Hermes. */
export async function bundleApp(
  platform: 'android' | 'ios',
  metroArgs: string[],
): Promise<string> {
  const bundle = `build/index.${platform}.bundle`;
  await run('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    ...metroArgs,
  ]);
  return bundle;
}

/** Bytecode shares its strings, so a part is weighed as minified JavaScript. */
async function largestParts(bundle: string, sources: string[]) {
  // Metro writes its polyfills, then one `__d(` for each of the other sources.
  const modules = (await readFile(bundle, 'utf8'))
    .split(/^(?=__d\()/m)
    .slice(1);
  const parts = groupBy(
    zip(sources.slice(-modules.length), modules),
    ([file]) => partOf(fromRoot(file)),
  );
  const weighed = await Promise.all(
    Object.entries(parts).map(async ([name, members]) => {
      const source = members.map(([, code]) => code).join('');
      const {code} = await transform(source, {minify: true});
      return {name, bytes: code.length};
    }),
  );
  return orderBy(weighed, ['bytes'], ['desc']).slice(0, 5);
}

/** Compiles a bundle to Hermes bytecode, and prints and checks what it holds. */
export async function compileApp(bundle: string): Promise<void> {
  const {sources} = JSON.parse(await readFile(`${bundle}.map`, 'utf8')) as {
    sources: string[];
  };
  refuseTooling(bundle, sources);

  const bytecode = `${bundle}.hbc`;
  // With a source map, as in a release, the bytecode holds no debug information.
  const [parts] = await Promise.all([
    largestParts(bundle, sources),
    run(HERMESC, [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecode}`,
      bundle,
    ]),
  ]);
  const {size} = await stat(bytecode);
  console.log(
    `${bundle}: ${megabytes(size)} of bytecode. Largest, as minified source:`,
  );
  for (const {name, bytes} of parts) {
    console.log(`  ${megabytes(bytes)}  ${name}`);
  }
  if (size >= MOST_BYTES) {
    throw new Error(`${bytecode} must stay under ${megabytes(MOST_BYTES)}.`);
  }
}
