import { useMemo } from 'react';
import { describeError, type ErrorDescriptor } from '../../domain/errors';
import { getSourcePrefix, type SepaFile } from '../../services/import/readSepaFile';
import { planSepaParts, type SepaPart } from '../../services/import/sepaParts';
import { useListDebitLimitsQuery } from '../../store/api/debitsApi';
import { useListOrdersQuery, useListPaymentAccountsQuery } from '../../store/api/paymentsApi';
import type { QueryState } from '../../types/query';
import { combineQueries } from '../../utils/combineQueries';
import { useToday } from '../useClock';

export interface SepaPlan {
  parts: SepaPart[];
  /** Why the file cannot be sent. There are no parts then. */
  refusal: ErrorDescriptor | null;
}

/** Returns the parts of `file`, whose statuses follow the stored orders. */
export function useSepaPlan(file: SepaFile): QueryState<SepaPlan> {
  const today = useToday();
  const query = combineQueries({
    accounts: useListPaymentAccountsQuery(),
    allOrders: useListOrdersQuery(),
    debitLimits: useListDebitLimitsQuery(),
  });
  const { accounts, allOrders, debitLimits } = query.data ?? {};
  const plan = useMemo(() => {
    if (!accounts || !allOrders || !debitLimits) {
      return undefined;
    }
    const orders = allOrders
      .filter(order => order.sourceKey?.startsWith(getSourcePrefix(file)))
      .reverse();
    try {
      return {
        parts: planSepaParts(file, { accounts, debitLimits, orders, today }),
        refusal: null,
      };
    } catch (error) {
      return { parts: [], refusal: describeError(error) };
    }
  }, [accounts, allOrders, debitLimits, file, today]);
  return { ...query, data: plan };
}
