import type { FastifyBaseLogger } from 'fastify';
import type { CardProcessor } from '../adapters/card-processor';
import type { Clock } from '../adapters/clock';
import type { FileStore } from '../adapters/file-store';
import type { Db } from '../db/types';
import type { Settings } from './settings';

/** Everything that an action needs from outside itself. */
export interface Context {
  db: Db;
  clock: Clock;
  files: FileStore;
  /** Null in a live installation with no adapter. */
  cards: CardProcessor | null;
  sandbox: boolean;
  log: FastifyBaseLogger;
  settings: Settings;
}
