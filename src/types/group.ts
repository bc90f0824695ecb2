export type GroupKind = 'account' | 'category';

/** A named section of accounts or of categories. */
export interface Group {
  id: string;
  name: string;
  sortIndex: number;
}
