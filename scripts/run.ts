import {execFile} from 'node:child_process';

/** What the program printed. If it fails, the error holds all that it said. */
export function run(
  program: string,
  args: string[],
  cwd?: string,
): Promise<string> {
  return new Promise((resolve, reject) =>
    execFile(program, args, {cwd, maxBuffer: Infinity}, (error, stdout) =>
      error
        ? reject(new Error(`${error.message}\n${stdout}`.trim()))
        : resolve(stdout),
    ),
  );
}
