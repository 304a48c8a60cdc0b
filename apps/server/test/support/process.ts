import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { onTestFinished } from 'vitest';

const BUILT = resolve('dist/server/cli.js');

/** Runs the built command with only these settings, and collects what it prints. */
export function runProcess(
  settings: Record<string, string>,
  { command = BUILT, cwd = '.', args = [] as string[] } = {},
) {
  const child = spawn(process.execPath, [command, ...args], {
    cwd,
    env: { PATH: process.env.PATH, ...settings },
  });
  const printed = { stdout: '', stderr: '' };
  child.stdout.on('data', chunk => (printed.stdout += chunk));
  child.stderr.on('data', chunk => (printed.stderr += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code, ...printed }));
  const stop = () => (child.kill('SIGTERM'), ended);
  onTestFinished(async () => void (await stop()));
  return { child, printed, ended, stop };
}

/** Starts the built server, and waits until it says where it is. */
export async function startProcess(...options: Parameters<typeof runProcess>) {
  const running = runProcess(...options);
  const url = await new Promise<string>((ready, failed) => {
    running.child.stdout.on('data', () => {
      const address = / is at (\S+)\n/.exec(running.printed.stdout)?.[1];
      if (address) ready(address);
    });
    void running.ended.then(({ stderr }) => failed(new Error(`The server stopped: ${stderr}`)));
  });
  return { ...running, url };
}
