import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  useLazyGetAddOnQuery,
  useLazyGetDebitAccessQuery,
  useRenewEntitlementsMutation,
} from '../store/api/purchasesApi';
import type { DebitFormParameters } from '../types/mandate';
import { useAction, type Action } from './useAction';
import { useIsOnline } from './useStore';

/** Renews after unlocking and when the connection returns. A failure is logged and changes nothing. */
export function useEntitlementRenewal(): void {
  const isOnline = useIsOnline();
  const [renewEntitlements] = useRenewEntitlementsMutation({ selectFromResult: () => ({}) });
  useEffect(() => {
    if (isOnline) {
      renewEntitlements();
    }
  }, [isOnline, renewEntitlements]);
}

/**
 * Returns a function that tells whether the account `accountId`, or any account, can collect
 * direct debits, and that opens the Store if not.
 */
export function useDebitGate(): (
  accountId?: string,
  debitForm?: DebitFormParameters,
) => Promise<boolean> {
  const { navigate } = useNavigation();
  const [loadDebitAccess] = useLazyGetDebitAccessQuery();
  return async (accountId, debitForm) => {
    const { hasAddOn, accounts } = await loadDebitAccess().unwrap();
    const candidates = accounts.filter(({ id }) => accountId === undefined || id === accountId);
    const isAllowed = hasAddOn && candidates.some(account => account.creditorId !== null);
    if (!isAllowed) {
      navigate('Store', { productId: 'directDebit', accountId, debitForm });
    }
    return isAllowed;
  };
}

export function useOpenDebitForm(): Action<[DebitFormParameters]> {
  const { navigate } = useNavigation();
  const checkDebitAccess = useDebitGate();
  return useAction(async parameters => {
    if (await checkDebitAccess(parameters.accountId, parameters)) {
      navigate('DebitForm', parameters);
    }
  });
}

/** Like `useDebitGate`, for the online service. */
export function useOnlineServiceGate(): () => Promise<boolean> {
  const { navigate } = useNavigation();
  const [loadAddOn] = useLazyGetAddOnQuery();
  return async () => {
    const { isUnlocked } = await loadAddOn('onlineService').unwrap();
    if (!isUnlocked) {
      navigate('Store', { productId: 'onlineService' }, { pop: true });
    }
    return isUnlocked;
  };
}
