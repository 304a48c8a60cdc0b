import type { Step } from '../steps';

export const operations: Step[] = [
  `CREATE TABLE call_steps (
    callId TEXT NOT NULL,
    step INTEGER NOT NULL,
    requestHash TEXT NOT NULL,
    result TEXT,
    at TEXT NOT NULL,
    PRIMARY KEY (callId, step)
  )`,
  `CREATE INDEX call_steps_time ON call_steps (at)`,
  `ALTER TABLE sessions ADD COLUMN replacedHash TEXT`,
];
