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

/** Starts `tanker serve` or `tanker demo` on a free port, and waits until it says where. */
export async function startTanker(name: string, options: Options) {
  const child = spawn(...invocation([name], { ...options, env: { PORT: '0', ...options.env } }));
  const exited = once(child, 'close');
  let output = '';
  const url = await new Promise<string>((found, failed) => {
    const read = (chunk: Buffer): void => {
      output += chunk;
      const address = output.length < 100_000 && /http:\/\/127\.0\.0\.1:\d+(?=\/app\/)/.exec(output);
      if (address) found(address[0]);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    void exited.then(() => failed(new Error(`tanker ${name} ended: ${output}`)));
  });
  return {
    url,
    pid: child.pid,
    output: (): string => output,
    exitCode: async (): Promise<unknown> => (await exited)[0],
    /** Answers with the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<unknown> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
