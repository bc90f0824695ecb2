import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { useListHoldingsQuery } from '../../store/api/accountsApi';
import type { Holding } from '../../types/statement';
import { AmountText } from '../common/AmountText';
import { Badge } from '../common/Badge';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { QueryView } from '../common/QueryView';
import { Section } from '../common/Section';
import { getCurrencySymbol } from '../../domain/formatting';

const MAX_DECIMAL_COUNT = 4;

function HoldingRow({ holding }: { holding: Holding }): ReactElement {
  const { t } = useTranslation('accounts');
  const { formatNumber, formatPercent } = useFormatters();
  const isPrivacyMode = useAppSelector(state => state.preferences.isPrivacyMode);
  const { quantity, price, purchasePrice, currency } = holding;
  const priceUnit = holding.isPercentagePrice
    ? '%'
    : getCurrencySymbol(holding.priceCurrency ?? currency);
  const position =
    price !== null &&
    !isPrivacyMode &&
    `${formatNumber(quantity, MAX_DECIMAL_COUNT)} × ${formatNumber(price, MAX_DECIMAL_COUNT)} ${priceUnit}`;
  const gain = price && purchasePrice ? price / purchasePrice - 1 : null;
  return (
    <ListRow
      title={holding.name}
      subtitle={[holding.isin ?? holding.wkn, position].filter(Boolean).join('\n')}
      trailing={
        <>
          <AmountText money={{ amountMinor: holding.valueMinor, currency }} />
          {gain !== null && (
            <Badge
              tone={gain >= 0 ? 'success' : 'neutral'}
              label={t(gain >= 0 ? 'detail.gain' : 'detail.loss', {
                percent: formatPercent(Math.abs(gain), 1),
              })}
            />
          )}
        </>
      }
    />
  );
}

export function HoldingsSection({ accountId }: { accountId: string }): ReactElement {
  const { t } = useTranslation('accounts');
  return (
    <Section title={t('detail.holdings')}>
      <QueryView query={useListHoldingsQuery(accountId)}>
        {holdings => (
          <ListCard>
            {holdings.length === 0 && <ListRow icon="chart-line" title={t('detail.noHoldings')} />}
            {holdings.map((holding, index) => (
              <HoldingRow key={index} holding={holding} />
            ))}
          </ListCard>
        )}
      </QueryView>
    </Section>
  );
}
