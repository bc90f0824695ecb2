import type { KeyFingerprint } from './keys';
import type { ApprovalRequest, TanChallenge, TanMethodOption } from './tan';

/** A translated line that tells the user what a TAN authorises, such as a payment's amount. */
export interface SummaryRow {
  label: string;
  value: string;
  isMonospaced?: boolean;
}

export interface PinEntry {
  pin: string;
  shouldSavePin: boolean;
}

export type CardProblem = 'noReader' | 'noCard';

interface SecretRequest {
  /** Set after a wrong entry. */
  isRetry: boolean;
  summaryRows: SummaryRow[];
}

type KeyQuestion =
  | ({ kind: 'keyPassword'; isSavable: boolean; submit(entry: PinEntry): void } & SecretRequest)
  | ({ kind: 'cardPin'; remainingAttemptCount: number; submit(pin: string): void } & SecretRequest)
  /** `submit` looks for the card again. The prompt stays open while `problem` persists. */
  | { kind: 'card'; problem: CardProblem; submit(): void }
  | { kind: 'bankKey'; fingerprints: KeyFingerprint[]; hasChanged: boolean; submit(): void }
  | { kind: 'keyUser'; userIds: string[]; submit(index: number): void };

export type BankQuestion =
  | KeyQuestion
  | { kind: 'pin'; userId: string; submit(entry: PinEntry): void }
  | { kind: 'tanMethod'; methods: TanMethodOption[]; submit(methodId: string): void }
  | { kind: 'tanMedium'; mediumNames: string[]; submit(mediumName: string): void }
  | { kind: 'tan'; challenge: TanChallenge; summaryRows: SummaryRow[]; submit(tan: string): void }
  | { kind: 'approval'; request: ApprovalRequest; summaryRows: SummaryRow[]; submit(): void };

/** A question that a running bank dialog waits on. */
export type BankPrompt<Kind = BankQuestion['kind']> = Extract<BankQuestion, { kind: Kind }> & {
  id: number;
  bankName: string;
  cancel(): void;
};
