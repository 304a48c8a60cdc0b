import { type RawBuilder, sql } from 'kysely';

/** Writes a constant into the SQL text. A planner uses a partial index only when it can see it. */
export function literal<const Value extends string | number>(value: Value): RawBuilder<Value> {
  return sql.lit(value);
}
