import type { IsoDate, Money } from './primitives';

export type AdvisorFileKind = 'salaries' | 'transfers' | 'debits';

/** A payment file that a data centre has delivered to the bank, where it awaits approval. */
export interface AdvisorFile extends Money {
  /** The bank's ID. */
  fileId: string;
  submitterName: string;
  kind: AdvisorFileKind;
  itemCount: number;
  executeOn: IsoDate;
}
