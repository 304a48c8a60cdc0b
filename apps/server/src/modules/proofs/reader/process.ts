import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { getPriority, setPriority } from 'node:os';
import pLimit from 'p-limit';
import type { Waiter } from '../../../adapters/secrets';
import { besideCode } from '../../../paths';
import { Refusal } from '../../../refusal';
import type { Word } from './page';

export interface ReaderLimits {
  /** Pictures that may wait behind the one being read. */
  waiting: number;
  readingMs: number;
  idleMs: number;
}

const LIMITS: ReaderLimits = { waiting: 8, readingMs: 20_000, idleMs: 60_000 };
const NICENESS = 5;

const busy = (): Refusal =>
  new Refusal('unavailable', 'reader_busy', words => words.transfers.readerBusy, {
    retryAfterSeconds: 10,
  });

/** Reads one picture at a time in another process, which starts on demand and ends when idle. */
export class PictureReader {
  private child: ChildProcess | undefined;
  private idle: NodeJS.Timeout | undefined;
  private readonly inTurn = pLimit(1);
  private underWay = 0;

  constructor(private readonly limits: ReaderLimits = LIMITS) {}

  get pid(): number | undefined {
    return this.child?.pid;
  }

  /** A picture whose sender has left by its turn is not read. */
  async read(jpeg: Buffer, waiter?: Waiter): Promise<Word[][]> {
    if (this.underWay > this.limits.waiting) throw busy();
    this.underWay++;
    const turn = this.inTurn(() => (waiter?.hasLeft() ? Promise.reject(busy()) : this.ask(jpeg)));
    return turn.finally(() => this.underWay--);
  }

  /** Starts the process, which takes about half as long as a reading, for a picture on its way. */
  wake(): void {
    if (this.underWay > 0) return;
    this.child ??= this.start();
    this.stopWhenIdle();
  }

  stop(): void {
    this.child?.kill('SIGKILL');
    this.child = undefined;
  }

  private stopWhenIdle(): void {
    clearTimeout(this.idle);
    this.idle = setTimeout(() => this.stop(), this.limits.idleMs).unref();
  }

  private start(): ChildProcess {
    // It gets none of the server's settings or secrets.
    const child = fork(besideCode('assets/read-picture.mjs'), {
      env: {},
      execArgv: [],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
    if (child.pid) setPriority(child.pid, Math.min(19, getPriority() + NICENESS));
    const forget = (): void => void (this.child === child && this.stop());
    child.on('error', forget).on('exit', forget);
    // The reader does not keep the server from stopping, and ends with it.
    child.unref();
    child.channel?.unref();
    return child;
  }

  private async ask(jpeg: Buffer): Promise<Word[][]> {
    clearTimeout(this.idle);
    const child = (this.child ??= this.start());
    const ended = new AbortController();
    const giveUp = (): void => ended.abort();
    const timer = setTimeout(giveUp, this.limits.readingMs).unref();
    child.once('exit', giveUp).send(jpeg);
    try {
      const [lines] = await once(child, 'message', { signal: ended.signal });
      return lines as Word[][];
    } catch {
      this.stop();
      throw busy();
    } finally {
      clearTimeout(timer);
      child.off('exit', giveUp);
      this.stopWhenIdle();
    }
  }
}
