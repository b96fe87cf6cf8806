import {relative, sep} from 'node:path';

const TOOLING = /^(dev|test|bench|scripts|node_modules\/@notifee)\//;

export const fromRoot = (file: string): string =>
  relative('.', file).replaceAll(sep, '/');

/** Throws if a release bundle was made from any file that exists for development. */
export function refuseTooling(bundle: string, sources: string[]): void {
  const strays = sources.map(fromRoot).filter(file => TOOLING.test(file));
  if (strays.length > 0) {
    throw new Error(`${bundle} must not contain ${strays.join(', ')}.`);
  }
}
