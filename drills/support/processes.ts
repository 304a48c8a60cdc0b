import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

export interface Started {
  child: ChildProcess;
  pid: number;
  /** Standard output and error so far. */
  output(): string;
  /** The exit code, once the process and all that it started have let go of their output. */
  ended: Promise<number | null>;
}

const running = new Set<number>();
const folders: string[] = [];
const outputs: (() => string)[] = [];

/** Starts a program as a process group of its own, so that it can be ended with its workers. */
export function start([program = '', ...args]: string[], options: SpawnOptions = {}): Started {
  const child = spawn(program, args, { ...options, detached: true });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream?.on('data', (chunk: Buffer) => (output += chunk.toString()));
  const { pid } = child;
  child.on('error', error => (output += error.message));
  if (pid === undefined) throw new Error(`Cannot run ${program}. Is it installed and on PATH?`);
  running.add(pid);
  outputs.push(() => output);
  const ended = once(child, 'close').then(() => {
    running.delete(pid);
    return child.exitCode;
  });
  return { child, pid, ended, output: () => output };
}

export function killGroup(pid: number): void {
  try {
    process.kill(-pid, 'SIGKILL');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
  }
}

/** Runs a program that must succeed, and gives its output. */
export async function run(command: string[], options?: SpawnOptions): Promise<string> {
  const { ended, output } = start(command, options);
  if ((await ended) !== 0) throw new Error(`${command.join(' ')} failed:\n${output()}`);
  return output();
}

export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'portal-drill-'));
  folders.push(folder);
  return folder;
}

/** The last errors that the drill's servers logged, which usually explain a failure. */
export function loggedErrors(): string {
  const lines = outputs.flatMap(output => output().match(/^\{"level":50.*/gm) ?? []);
  return lines.slice(-5).join('\n');
}

/** Ends and deletes whatever the drills have left. */
export function cleanUp(): void {
  outputs.length = 0;
  for (const pid of running) killGroup(pid);
  for (const folder of folders.splice(0))
    rmSync(folder, { recursive: true, force: true, maxRetries: 10 });
}

/** Asks until the answer is truthy, for at most a minute. */
export async function until<Value>(
  what: string,
  ask: () => Value | Promise<Value>,
): Promise<NonNullable<Value>> {
  for (const deadline = Date.now() + 60_000; Date.now() < deadline; await setTimeout(25)) {
    const answer = await ask();
    if (answer) return answer;
  }
  throw new Error(`Gave up waiting for ${what}`);
}

let lastPort = 4700;

/** Below the range that the system hands out, so a port stays free while its owner restarts. */
export async function freePort(): Promise<number> {
  const port = ++lastPort;
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
  } catch {
    return freePort();
  }
  await once(probe.close(), 'close');
  return port;
}
