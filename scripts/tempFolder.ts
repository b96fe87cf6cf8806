import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

/** Lends an empty folder outside the project, and removes it afterwards. */
export async function inTempFolder<Result>(
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), 'chowk-'));
  return work(folder).finally(() => rm(folder, {recursive: true}));
}
