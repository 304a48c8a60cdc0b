import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { StartError } from '../runtime/start-error';

/** Runs one of PostgreSQL's own programs. The password stays out of its arguments, which `ps` shows. */
export async function runPostgresTool(
  tool: 'pg_dump' | 'pg_restore',
  databaseUrl: string,
  options: string[],
): Promise<void> {
  const url = new URL(databaseUrl);
  const password = url.searchParams.get('password') ?? decodeURIComponent(url.password);
  url.password = '';
  if (url.searchParams.has('password')) url.searchParams.delete('password');
  const env = { ...process.env, ...(password && { PGPASSWORD: password }) };
  try {
    await promisify(execFile)(tool, ['--no-password', `--dbname=${url.href}`, ...options], { env });
  } catch (error) {
    const { code, stderr = '' } = error as { code?: string; stderr?: string };
    throw new StartError(
      code === 'ENOENT'
        ? `${tool} is not on PATH. Install PostgreSQL's client programs.`
        : `${tool} failed: ${stderr.trim()}`,
    );
  }
}
