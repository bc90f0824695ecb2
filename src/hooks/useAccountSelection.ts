import { useEffect, useRef, useState } from 'react';
import { KontorError } from '../domain/errors';
import type { ConnectOptions } from '../services/logins/connectLogin';
import type { DiscoveredAccount, SelectedAccount } from '../services/logins/discoverAccounts';

export interface AccountSelectionRequest {
  accounts: DiscoveredAccount[];
  submit(selection: SelectedAccount[]): void;
  cancel(): void;
}

interface AccountSelection {
  /** Set while a bank dialog waits for the user's choice. */
  request: AccountSelectionRequest | null;
  /** Runs `connect` with a callback that publishes its accounts as `request`. */
  runWithSelection<Result>(
    connect: (selectAccounts: ConnectOptions['selectAccounts']) => Promise<Result>,
  ): Promise<Result>;
}

/** Lets a screen answer a bank dialog's account selection. Leaving the screen cancels it. */
export function useAccountSelection(): AccountSelection {
  const [request, setRequest] = useState<AccountSelectionRequest | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      request?.cancel();
    };
  }, [request]);

  function selectAccounts(accounts: DiscoveredAccount[]): Promise<SelectedAccount[]> {
    return new Promise((submit, reject) => {
      const cancel = (): void =>
        reject(new KontorError('common.cancelled', 'account selection was cancelled'));
      if (isMountedRef.current) {
        setRequest({ accounts, submit, cancel });
      } else {
        cancel();
      }
    });
  }

  return {
    request,
    runWithSelection: connect => connect(selectAccounts).finally(() => setRequest(null)),
  };
}
