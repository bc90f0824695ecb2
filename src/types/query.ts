/** The part of an RTK Query result that screens need. */
export interface QueryState<Data> {
  data?: Data;
  error?: unknown;
  refetch: () => unknown;
}
