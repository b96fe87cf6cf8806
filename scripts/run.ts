import {execFile, type ExecFileOptions} from 'node:child_process';

/** What the program printed. If it fails, the error holds all that it said. */
export function run(
  program: string,
  args: string[],
  options?: Pick<ExecFileOptions, 'cwd' | 'env'>,
): Promise<string> {
  return new Promise((resolve, reject) =>
    execFile(
      program,
      args,
      {...options, maxBuffer: Infinity},
      (error, stdout) =>
        error
          ? reject(new Error(`${error.message}\n${stdout}`.trim()))
          : resolve(stdout),
    ),
  );
}
