import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

const BUILT = resolve('dist/tanker.js');

interface Options {
  cwd: string;
  env?: Record<string, string>;
  /** The command and its first arguments, where it is not the checkout's build. */
  command?: string[];
}

const invocation = (args: string[], { cwd, env, command = [process.execPath, BUILT] }: Options) =>
  [command[0] as string, [...command.slice(1), ...args], { cwd, env: { PATH: process.env.PATH, ...env } }] as const;

export function tanker(args: string[], options: Options): Promise<{ status: unknown; stdout: string; stderr: string }> {
  return new Promise((done) =>
    execFile(...invocation(args, options), (error, stdout, stderr) =>
      done({ status: error?.code ?? 0, stdout, stderr }),
    ),
  );
}

/** Starts `tanker serve` or `tanker demo` on a free port. */
export function spawnTanker(name: string, options: Options) {
  const child = spawn(...invocation([name], { ...options, env: { PORT: '0', ...options.env } }));
  const exited = once(child, 'close');
  const streams = [child.stdout, child.stderr];
  let output = '';
  for (const stream of streams) stream.on('data', (chunk: Buffer) => (output += chunk));
  return {
    pid: child.pid,
    output: (): string => output,
    /** Waits until it has printed a match, and answers with that. */
    says: (pattern: RegExp): Promise<string> =>
      new Promise((found, failed) => {
        function look(): void {
          const match = pattern.exec(output);
          if (!match) return;
          for (const stream of streams) stream.off('data', look);
          found(match[0]);
        }
        for (const stream of streams) stream.on('data', look);
        void exited.then(() => failed(new Error(`tanker ${name} ended: ${output}`)));
        look();
      }),
    exitCode: async (): Promise<unknown> => (await exited)[0],
    /** Answers with the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<unknown> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

export const ADDRESS = /http:\/\/127\.0\.0\.1:\d+(?=\/app\/)/;

/** As `spawnTanker`, and waits until it says where it listens. */
export async function startTanker(name: string, options: Options) {
  const started = spawnTanker(name, options);
  return { ...started, url: await started.says(ADDRESS) };
}
