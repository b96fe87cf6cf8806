import {cp, mkdir, rm, symlink, writeFile} from 'node:fs/promises';
import {isBuiltin} from 'node:module';
import {dirname, join, resolve} from 'node:path';
import {uniq} from 'es-toolkit';
import {build} from 'esbuild';
import project from '../package.json';
import {run} from './run';
import {refuseTooling} from './shipped';
import {inTempFolder} from './tempFolder';

const FOLDER = 'build/functions';

const VERSIONS: Record<string, string> = project.dependencies;

const packageOf = (path: string) =>
  path.split('/', path.startsWith('@') ? 2 : 1).join('/');

function versionOf(name: string): string {
  const version = VERSIONS[name];
  if (!version) {
    throw new Error(
      `The functions use ${name}, which package.json’s dependencies lack.`,
    );
  }
  return version;
}

/** Loads a copy in an empty folder that holds only those packages. */
const countFunctionsAlone = (packages: string[]): Promise<number> =>
  inTempFolder(async cwd => {
    await cp(FOLDER, cwd, {recursive: true});
    for (const name of packages) {
      const link = join(cwd, 'node_modules', name);
      await mkdir(dirname(link), {recursive: true});
      await symlink(resolve('node_modules', name), link, 'junction');
    }
    const count = "String(Object.keys(require('./')).length)";
    return Number(await run(process.execPath, ['--print', count], {cwd}));
  });

/** Makes the folder that Firebase deploys. */
export async function bundleFunctions(): Promise<void> {
  await rm(FOLDER, {recursive: true, force: true});
  const {metafile} = await build({
    entryPoints: ['functions/src/index.ts'],
    outdir: FOLDER,
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node22',
    metafile: true,
  });
  refuseTooling(FOLDER, Object.keys(metafile.inputs));

  const packages = uniq(
    Object.values(metafile.outputs)
      .flatMap(output => output.imports)
      .filter(({path}) => !isBuiltin(path))
      .map(({path}) => packageOf(path)),
  ).sort();
  const manifest = {
    name: 'chowk-functions',
    version: project.version,
    private: true,
    main: 'index.js',
    engines: {node: '22'},
    dependencies: Object.fromEntries(
      packages.map(name => [name, versionOf(name)]),
    ),
  };
  await writeFile(`${FOLDER}/package.json`, JSON.stringify(manifest, null, 2));

  const count = await countFunctionsAlone(packages);
  console.log(
    `${FOLDER}: ${count} functions load with only ${packages.join(', ')}.`,
  );
}
