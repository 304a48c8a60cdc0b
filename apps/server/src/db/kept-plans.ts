import type { ClientBase } from 'pg';

const names = new Map<string, string>();

/** Has PostgreSQL plan this statement once for each connection. Planning is most of what Home costs. */
export function keepPlanOf(text: string): void {
  if (!names.has(text)) names.set(text, `kept_${names.size}`);
}

/**
 * Makes a new connection send those statements by name. A pooler such as PgBouncer may run each one
 * on another backend, where the name is unknown. It shows itself by greeting with a made-up process
 * id, and its connections are left to plan each time.
 */
export async function keepPlansOn(client: ClientBase): Promise<void> {
  const { rows } = await client.query<{ pid: number }>('select pg_backend_pid() as pid');
  if (!('processID' in client) || client.processID !== rows[0]?.pid) return;
  const query = client.query.bind(client);
  Object.assign(client, {
    query: (text: string, values: unknown[]) => query({ name: names.get(text), text, values }),
  });
}
