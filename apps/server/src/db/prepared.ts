import type { Compilable, CompiledQuery } from 'kysely';
import { keepPlanOf } from './kept-plans';
import type { Db } from './types';

/** Stands for a value while a query is compiled. */
class Slot {
  constructor(readonly name: string) {}
}

const SLOTS = new Proxy({}, { get: (_target, name) => new Slot(String(name)) });

/**
 * A query that is built and compiled once for each database, and then only given new values.
 * Building its queries anew doubles the cost of Home, so this is for the busiest reads only.
 * `build` must put each value into the query as it is: it sees placeholders, not the values.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  const compiled = new WeakMap<object, CompiledQuery<Row>>();
  return async (db, values) => {
    const executor = db.getExecutor();
    let query = compiled.get(executor.adapter);
    if (!query) {
      query = build(db, SLOTS as Values).compile();
      compiled.set(executor.adapter, query);
      keepPlanOf(query.sql);
    }
    const parameters = query.parameters.map(value =>
      value instanceof Slot ? values[value.name as keyof Values] : value,
    );
    const { rows } = await executor.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
