import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { StartError } from '../runtime/start-error';

/** The password stays out of the arguments, which `ps` shows. */
function connection(databaseUrl: string): { args: string[]; env: NodeJS.ProcessEnv } {
  const url = new URL(databaseUrl);
  const password = url.searchParams.get('password') ?? decodeURIComponent(url.password);
  url.password = '';
  if (url.searchParams.has('password')) url.searchParams.delete('password');
  const args = ['--no-password', `--dbname=${url.href}`];
  return { args, env: password ? { PGPASSWORD: password } : {} };
}

/** Runs one of PostgreSQL's own programs, on a database or on a file alone. */
export async function runPostgresTool(
  tool: 'pg_dump' | 'pg_restore',
  databaseUrl: string | null,
  options: string[],
): Promise<void> {
  const { args, env } = databaseUrl ? connection(databaseUrl) : { args: [], env: {} };
  try {
    await promisify(execFile)(tool, [...args, ...options], { env: { ...process.env, ...env } });
  } catch (error) {
    const { code, stderr = '' } = error as { code?: string; stderr?: string };
    throw new StartError(
      code === 'ENOENT'
        ? `${tool} is not on PATH. Install PostgreSQL's client programs.`
        : `${tool} failed: ${stderr.trim()}`,
    );
  }
}
