import type { Rule, RuleCondition, RuleField, RuleOperator } from '../types/rule';
import { compactIban } from './iban';
import { normaliseText } from './text';
import { splitSearchText, type SearchField } from './transactions/searchText';

/** Returns the first enabled rule that matches a transaction. */
export type RuleMatcher = (searchText: string, amountMinor: number) => Rule | undefined;

type Predicate = (fields: Record<SearchField, string>, amountMinor: number) => boolean;

/** Both bounds are inclusive. */
type AmountRange = [minimum: number, maximum: number];

export const AMOUNT_DIRECTIONS = ['expense', 'income', 'any'] as const;

/** The value of an amount condition. `amountMinor` is a magnitude. */
export interface RuleAmount {
  direction: (typeof AMOUNT_DIRECTIONS)[number];
  amountMinor: number;
}

const DIRECTION_SIGNS = { expense: '-', income: '+', any: '' };

export function getRuleOperators(field: RuleField): RuleOperator[] {
  return field === 'amount' ? ['equals', 'greater', 'less'] : ['contains', 'startsWith', 'equals'];
}

/** Returns the value of a text condition in the form that the search text has. */
export function getComparedText({ field, value }: RuleCondition): string {
  return normaliseText(field === 'iban' ? compactIban(value) : value);
}

export function encodeAmountValue({ direction, amountMinor }: RuleAmount): string {
  return DIRECTION_SIGNS[direction] + amountMinor;
}

export function decodeAmountValue(value: string): RuleAmount {
  const direction = AMOUNT_DIRECTIONS.find(candidate => value[0] === DIRECTION_SIGNS[candidate]);
  return { direction: direction ?? 'any', amountMinor: Math.abs(Number(value)) };
}

function getMagnitudeRange(operator: RuleOperator, amountMinor: number): AmountRange {
  if (operator === 'greater') {
    return [amountMinor + 1, Number.MAX_SAFE_INTEGER];
  }
  return operator === 'less' ? [0, amountMinor - 1] : [amountMinor, amountMinor];
}

/** Returns the ranges of signed amounts that an amount condition accepts. */
export function getAmountRanges({ operator, value }: RuleCondition): AmountRange[] {
  const { direction, amountMinor } = decodeAmountValue(value);
  const [minimum, maximum] = getMagnitudeRange(operator, amountMinor);
  const income: AmountRange = [minimum, maximum];
  const expense: AmountRange = [-maximum, -minimum];
  return { expense: [expense], income: [income], any: [expense, income] }[direction];
}

function buildPredicate(condition: RuleCondition): Predicate {
  const { field, operator } = condition;
  if (field === 'amount') {
    const ranges = getAmountRanges(condition);
    return (_fields, amountMinor) =>
      ranges.some(([minimum, maximum]) => amountMinor >= minimum && amountMinor <= maximum);
  }
  const text = getComparedText(condition);
  switch (operator) {
    case 'equals':
      return fields => fields[field] === text;
    case 'startsWith':
      return fields => fields[field].startsWith(text);
    default:
      return fields => fields[field].includes(text);
  }
}

export function createRuleMatcher(rules: readonly Rule[]): RuleMatcher {
  const activeRules = rules
    .filter(rule => rule.isEnabled)
    .sort((left, right) => left.priority - right.priority)
    .map(rule => ({ rule, isMatch: buildPredicate(rule) }));
  return (searchText, amountMinor) => {
    const fields = splitSearchText(searchText);
    return activeRules.find(({ isMatch }) => isMatch(fields, amountMinor))?.rule;
  };
}
