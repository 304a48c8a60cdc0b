import assert from 'node:assert/strict';
import { killGroup, run, start, type Started, until } from './processes';

export type Environment = Record<string, string>;

export interface Options {
  /** The built cli.js. */
  cli: string;
  short: boolean;
  seaweedfs: boolean;
}

export const SETUP_TOKEN = 'drill-setup-token';

/** The built server as a real process. Of the caller's environment it gets only PATH. */
export class Server {
  /** Null while it is down. */
  url: string | null = null;
  private process?: Started;
  private readonly env: NodeJS.ProcessEnv;

  constructor(
    private readonly cli: string,
    settings: Environment,
    /** A program and its arguments to start the server under. */
    private readonly launcher: string[] = [],
  ) {
    const sandbox = { PORT: '0', PORTAL_MODE: 'sandbox', WORKERS: '2', SETUP_TOKEN };
    this.env = { PATH: process.env.PATH, ...sandbox, ...settings };
  }

  get current(): Started {
    assert(this.process, 'The server has not been started');
    return this.process;
  }

  async start(): Promise<string> {
    const command = [...this.launcher, process.execPath, this.cli, 'serve'];
    const { child, output } = (this.process = start(command, { env: this.env }));
    this.url = await until('the server to start', () => {
      assert.equal(child.exitCode, null, `The server did not start:\n${output()}`);
      return /is at (http:\S+)\n/.exec(output())?.[1];
    });
    return this.url;
  }

  /** kill -9, of the workers too. */
  async kill(): Promise<void> {
    this.url = null;
    killGroup(this.current.pid);
    await this.current.ended;
  }

  async stop(): Promise<void> {
    this.url = null;
    const { child, ended, output } = this.current;
    child.kill('SIGTERM');
    assert.equal(await ended, 0, `The server did not stop cleanly:\n${output()}`);
  }

  command(...args: string[]): Promise<string> {
    return run([process.execPath, this.cli, ...args], { env: this.env });
  }
}
