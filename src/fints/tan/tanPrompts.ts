import type { ApprovalRequest, TanChallenge, TanMethodOption } from '../../types/tan';

export interface ApprovalPrompt {
  /** Resolves when the user next confirms the approval. Rejects once the user has cancelled. */
  waitForConfirmation(): Promise<void>;
  close(): void;
}

/** The questions that a dialog puts to the user. Cancelling rejects with `common.cancelled`. */
export interface TanPrompts {
  /** Resolves with the `id` of one of `methods`. */
  selectTanMethod(methods: TanMethodOption[]): Promise<string>;
  selectTanMedium(mediumNames: string[]): Promise<string>;
  requestTan(challenge: TanChallenge): Promise<string>;
  showApproval(request: ApprovalRequest): ApprovalPrompt;
}
