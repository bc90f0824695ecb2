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

export type BankQuestion =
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
