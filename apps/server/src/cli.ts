#!/usr/bin/env node
import { needsLeanStart, shrinkHeap, startLean } from './runtime/lean';

// Nothing more is loaded yet, so a process that only starts the server stays small.
if (needsLeanStart()) {
  startLean();
} else {
  shrinkHeap();
  await import('./commands/program');
}
