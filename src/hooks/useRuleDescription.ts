import { useTranslation } from 'react-i18next';
import { decodeAmountValue } from '../domain/rules';
import type { RuleCondition } from '../types/rule';
import { useDefaultCurrency } from './useDefaultCurrency';
import { useFormatters } from './useFormatters';

/** Returns a function that gives a condition in words, such as `Name contains “Rewe”`. */
export function useRuleDescription(): (condition: RuleCondition) => string {
  const { t } = useTranslation('rules');
  const { formatMoney } = useFormatters();
  const currency = useDefaultCurrency();
  return ({ field, operator, value }) => {
    if (field !== 'amount') {
      return `${t(`fields.${field}`)} ${t(`operators.${operator}`)} ${t('quoted', { value })}`;
    }
    const { direction, amountMinor } = decodeAmountValue(value);
    return `${t(`amountSubjects.${direction}`)} ${t(`operators.${operator}`)} ${formatMoney({ amountMinor, currency })}`;
  };
}
