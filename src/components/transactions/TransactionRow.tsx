import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getBookingTitle } from '../../domain/transactions/booking';
import { useFormatters } from '../../hooks/useFormatters';
import { useOwnAccountTitle } from '../../hooks/useOwnAccountTitle';
import type { TransactionListItem } from '../../types/transaction';
import { AmountText } from '../common/AmountText';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { useTransactionTile } from './useTransactionTile';

interface Props extends Partial<ListRowProps> {
  item: TransactionListItem;
}

export function TransactionRow({ item, ...rowProps }: Props): ReactElement {
  const { t } = useTranslation('transactions');
  const { formatMoney } = useFormatters();
  const tile = useTransactionTile(item);
  const title = useOwnAccountTitle(item, item.counterpartyIban) ?? getBookingTitle(item);
  const description = [item.purpose, item.bookingText].find(text => text && text !== title);
  return (
    <ListRow
      {...tile}
      isSingleLine
      title={title || t('untitled')}
      subtitle={item.isTransfer ? t('betweenAccounts') : (description ?? undefined)}
      trailing={
        <>
          <AmountText
            isSigned
            money={{ amountMinor: item.matchedMinor, currency: item.currency }}
          />
          {item.matchedMinor !== item.amountMinor && (
            <AppText variant="caption" colour="textSecondary">
              {t('partOf', { amount: formatMoney(item) })}
            </AppText>
          )}
          {item.status === 'pending' && <Badge tone="warning" label={t('pending')} />}
          {item.needsReview && <Badge tone="info" label={t('review.badge')} />}
        </>
      }
      {...rowProps}
    />
  );
}
