import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { describeError, type ErrorDescriptor } from '../../domain/errors';
import { getUnlockedContext, type AppContext, type UnlockedContext } from '../../services/context';

type QueryResult<Data> = { data: Data } | { error: ErrorDescriptor };

/** The one API; each resource injects its endpoints from its own file. */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<ErrorDescriptor>(),
  tagTypes: ['Account', 'Category', 'Group', 'Login', 'Rate', 'Rule', 'Transaction'],
  endpoints: () => ({}),
});

/**
 * Turns a use case into an endpoint's `queryFn`. Arguments and results pass through Redux, so
 * anything with a password, PIN, TAN or key is a thunk instead.
 */
export function createQueryFn<Data, Argument>(
  runUseCase: (context: UnlockedContext, argument: Argument) => Promise<Data>,
): (argument: Argument, api: { endpoint: string; extra: unknown }) => Promise<QueryResult<Data>> {
  return async (argument, { endpoint, extra }) => {
    const context = extra as AppContext;
    try {
      const data = await runUseCase(getUnlockedContext(context), argument);
      // RTK Query does not accept `undefined` as the result of a mutation without one.
      return { data: (data ?? null) as Data };
    } catch (error) {
      context.log.recordError(endpoint, error);
      return { error: describeError(error) };
    }
  };
}
