import { createContext, useContext } from 'react';
import { useAction, type Action } from './useAction';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Shows a sheet and resolves with whether the user confirmed. */
export type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmationContext = createContext<RequestConfirmation>(() =>
  Promise.reject(new Error('ConfirmationContext has no provider')),
);

export function useConfirmation(): RequestConfirmation {
  return useContext(ConfirmationContext);
}

/** An action that runs `work` only after the user has confirmed. */
export function useConfirmedAction(
  confirmation: Confirmation,
  work: () => Promise<unknown>,
): Action {
  const requestConfirmation = useConfirmation();
  return useAction(async () => {
    if (await requestConfirmation(confirmation)) {
      await work();
    }
  });
}
