import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export type Phone = 'android' | 'ios';

export const ROOT = path.resolve(__dirname, '../..');

export function read(file: string): string {
  return readFileSync(path.resolve(ROOT, file), 'utf8');
}

/** Runs the Expo command line that Gradle and Xcode run, and returns what it prints. */
export function runExpo(bin: 'cli' | 'autolinking', args: string[]): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${bin}`), ...args], {
    cwd: ROOT,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** The descriptions of the rules that don't hold. */
export function broken(rules: Record<string, unknown>): string[] {
  return Object.keys(rules).filter(rule => !rules[rule]);
}
