import type { Rule, RuleCondition, RuleField, RuleOperator } from '../types/rule';
import { compactIban } from './iban';
import { normaliseText } from './text';
import { splitSearchText, type SearchField } from './transactions/searchText';

/** Returns the first enabled rule that matches a transaction. */
export type RuleMatcher = (searchText: string, amountMinor: number) => Rule | undefined;

type Predicate = (fields: Record<SearchField, string>, amountMinor: number) => boolean;

export function getRuleOperators(field: RuleField): RuleOperator[] {
  return field === 'amount' ? ['equals', 'greater', 'less'] : ['contains', 'startsWith', 'equals'];
}

/** Returns the value of a text condition in the form that the search text has. */
export function getComparedText({ field, value }: RuleCondition): string {
  return normaliseText(field === 'iban' ? compactIban(value) : value);
}

/** Returns the inclusive ranges of signed amounts that an amount condition accepts. */
export function getAmountRanges({ operator, value }: RuleCondition): [number, number][] {
  const magnitude = Math.abs(Number(value));
  let [minimum, maximum] = [magnitude, magnitude];
  if (operator === 'greater') {
    [minimum, maximum] = [magnitude + 1, Number.MAX_SAFE_INTEGER];
  } else if (operator === 'less') {
    [minimum, maximum] = [0, magnitude - 1];
  }
  const incomeRange: [number, number] = [minimum, maximum];
  const expenseRange: [number, number] = [-maximum, -minimum];
  if (value.startsWith('+')) {
    return [incomeRange];
  }
  return value.startsWith('-') ? [expenseRange] : [incomeRange, expenseRange];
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
