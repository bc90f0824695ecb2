import { useEffect, useState } from 'react';
import type { AppThunk } from '../../store';
import type { QueryState } from '../../types/query';
import { useAppDispatch } from '../useStore';

/** A query for data too large or too private for Redux. `thunk` must be memoised. */
export function useThunkQuery<Data>(thunk: AppThunk<Data>): QueryState<Data> {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<{ thunk: AppThunk<Data>; data?: Data; error?: unknown }>();
  const isSettled = result?.thunk === thunk;

  useEffect(() => {
    let isCurrent = true;
    if (!isSettled) {
      dispatch(thunk).then(
        data => isCurrent && setResult({ thunk, data }),
        error => isCurrent && setResult({ thunk, error }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, isSettled, thunk]);

  return { ...(isSettled && result), refetch: () => setResult(undefined) };
}
