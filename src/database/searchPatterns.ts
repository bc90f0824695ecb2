import { FIELD_TERMINATORS, type SearchField } from '../domain/transactions/searchText';
import type { RuleOperator } from '../types/rule';

/** GLOB patterns for everything in the search text before each field. */
const FIELD_PREFIXES: Record<SearchField, string> = {
  counterparty: '',
  purpose: `*${FIELD_TERMINATORS.counterparty}`,
  iban: `*${FIELD_TERMINATORS.purpose}`,
};

function escapeGlob(text: string): string {
  return text.replace(/[*?[]/g, '[$&]');
}

/** Returns the GLOB pattern for a search text that has `normalisedText` in any field. */
export function buildWordPattern(normalisedText: string): string {
  return `*${escapeGlob(normalisedText)}*`;
}

/** Returns the GLOB pattern for a search text whose `field` matches `normalisedText`. */
export function buildFieldPattern(
  field: SearchField,
  operator: RuleOperator,
  normalisedText: string,
): string {
  const before = operator === 'contains' ? '*' : '';
  const after = operator === 'equals' ? '' : '*';
  return `${FIELD_PREFIXES[field]}${before}${escapeGlob(normalisedText)}${after}${FIELD_TERMINATORS[field]}*`;
}
