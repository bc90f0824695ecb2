import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getBudgetStatus,
  getUsedPercent,
  hasBudget,
  hasOnlyIncome,
  type BudgetUse,
  type CategorySpending,
} from '../../domain/budgets';
import { useFormatters } from '../../hooks/useFormatters';
import { usePeriodLabel } from '../../hooks/usePeriodLabel';
import { AmountText } from '../common/AmountText';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';
import { BudgetBar } from './BudgetBar';

function BudgetBadge({
  use: { spentMinor, budgetMinor, currency },
}: {
  use: BudgetUse;
}): ReactElement {
  const { t } = useTranslation('categories');
  const { formatMoney, formatPercent } = useFormatters();
  const status = getBudgetStatus(spentMinor, budgetMinor);
  if (status === 'exceeded') {
    return (
      <Badge
        tone="error"
        label={t('budget.over', {
          amount: formatMoney({ amountMinor: spentMinor - budgetMinor, currency }),
        })}
      />
    );
  }
  return (
    <Badge
      tone={status === 'ok' ? 'success' : 'warning'}
      label={formatPercent(getUsedPercent(spentMinor, budgetMinor) / 100)}
    />
  );
}

interface Props {
  spending: CategorySpending;
  onPress: () => void;
}

export function CategorySpendingRow({ spending, onPress }: Props): ReactElement {
  const { t } = useTranslation('categories');
  const { formatMoney } = useFormatters();
  const getPeriodLabel = usePeriodLabel();
  const { currency, period } = spending;
  const spent = { amountMinor: spending.spentMinor, currency };
  const rowProps = { icon: spending.icon, tint: spending.colour, title: spending.name };
  if (!hasBudget(spending)) {
    return (
      <ListRow
        {...rowProps}
        isSingleLine
        trailing={
          hasOnlyIncome(spending) ? (
            <AmountText isSigned money={{ amountMinor: spending.receivedMinor, currency }} />
          ) : (
            <AmountText money={spent} colour={spent.amountMinor === 0 ? 'textSecondary' : 'text'} />
          )
        }
        onPress={onPress}
      />
    );
  }
  const usage = t('budget.usage', {
    spent: formatMoney(spent),
    budget: formatMoney({ amountMinor: spending.budgetMinor, currency }),
  });
  return (
    <Touchable onPress={onPress}>
      <ListRow
        {...rowProps}
        subtitle={period.unit === 'month' ? usage : `${usage} · ${getPeriodLabel(period)}`}
        trailing={<BudgetBadge use={spending} />}
      />
      <BudgetBar use={spending} />
    </Touchable>
  );
}
