import type { Database } from "./database";

/** Builds a frequent query once per database. For a few rows, building its SQL costs more than running it. */
export function prepareQuery<Query>(
  buildQuery: (database: Database) => { prepare(): Query },
): (database: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (database) => {
    const query = queries.get(database) ?? buildQuery(database).prepare();
    queries.set(database, query);
    return query;
  };
}
