export const RULE_FIELDS = ['counterparty', 'purpose', 'iban', 'amount'] as const;

export type RuleField = (typeof RULE_FIELDS)[number];
export type RuleOperator = 'contains' | 'equals' | 'startsWith' | 'greater' | 'less';

export interface RuleCondition {
  field: RuleField;
  operator: RuleOperator;
  /**
   * The text as the user typed it. For `amount`, minor units: with a sign (`-5000`, `+5000`) only
   * expenses or only income match, and in every case magnitudes are compared.
   */
  value: string;
}

export interface Rule extends RuleCondition {
  id: string;
  categoryId: string;
  /** The lowest value is tried first. */
  priority: number;
  isEnabled: boolean;
}
