import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sumBudgets, type BudgetUse } from '../../domain/budgets';
import { countDaysBetween } from '../../domain/dates';
import { containsDate } from '../../domain/periods';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { AmountText } from '../common/AmountText';
import { AppText } from '../common/AppText';
import { HeroCard } from '../common/Card';

export function BudgetSummaryCard({ uses }: { uses: readonly BudgetUse[] }): ReactElement {
  const { t } = useTranslation('categories');
  const { formatMoney } = useFormatters();
  const today = useToday();
  if (uses.length === 0) {
    return (
      <HeroCard>
        <AppText variant="heading" colour="heroText">
          {t('summary.emptyTitle')}
        </AppText>
        <AppText colour="heroTextSecondary">{t('summary.emptyMessage')}</AppText>
      </HeroCard>
    );
  }

  const { period, currency, spentMinor, budgetMinor, isPartial } = sumBudgets(uses);
  const formatAmount = (amountMinor: number): string => formatMoney({ amountMinor, currency });
  const leftMinor = budgetMinor - spentMinor;
  const dayCount = countDaysBetween(today, period.endDate) + 1;
  const scope = isPartial ? period.unit : 'all';
  return (
    <HeroCard>
      <AppText variant="label" colour="heroTextSecondary">
        {t(leftMinor < 0 ? 'summary.over' : 'summary.left', {
          budgets: t(`summary.scopes.${scope}`),
        })}
      </AppText>
      <AmountText
        variant="amountLarge"
        colour="heroText"
        money={{ amountMinor: Math.abs(leftMinor), currency }}
      />
      <AppText variant="caption" colour="heroTextSecondary">
        {leftMinor > 0 && containsDate(period, today)
          ? t('summary.perDay', {
              amount: formatAmount(Math.floor(leftMinor / dayCount)),
              count: dayCount,
            })
          : t('budget.usage', {
              spent: formatAmount(spentMinor),
              budget: formatAmount(budgetMinor),
            })}
      </AppText>
    </HeroCard>
  );
}
