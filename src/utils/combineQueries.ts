import type { QueryState } from '../types/query';

/** Returns one query that has data once all `queries` have, under their names. */
export function combineQueries<Data>(queries: {
  [Name in keyof Data]: QueryState<Data[Name]>;
}): QueryState<Data> {
  const entries = Object.entries<QueryState<unknown>>(queries);
  const results = entries.map(([, query]) => query);
  const data = Object.fromEntries(entries.map(([name, query]) => [name, query.data]));
  return {
    data: results.every(query => query.data !== undefined) ? (data as Data) : undefined,
    error: results.find(query => query.error)?.error,
    refetch: () => results.forEach(query => query.refetch()),
  };
}
