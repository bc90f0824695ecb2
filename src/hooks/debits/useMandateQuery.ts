import { useListMandatesQuery } from '../../store/api/debitsApi';
import type { MandateRecord } from '../../types/mandate';
import type { QueryState } from '../../types/query';

export function useMandateQuery(accountId: string, mandateId?: string): QueryState<MandateRecord> {
  const query = useListMandatesQuery(accountId);
  return { ...query, data: query.data?.find(({ id }) => id === mandateId) };
}
