import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConvertedAmount } from '../../components/accounts/ConvertedAmount';
import { AmountText } from '../../components/common/AmountText';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { ListCard } from '../../components/common/Card';
import { Headline } from '../../components/common/Headline';
import { IconButton } from '../../components/common/IconButton';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { QueryScreen } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { RepaymentButton } from '../../components/payments/RepaymentButton';
import { AnnotationCard, ReviewBanner } from '../../components/transactions/AnnotationCard';
import { CategoryCard } from '../../components/transactions/CategoryCard';
import { TransactionFacts } from '../../components/transactions/TransactionFacts';
import { TransactionRow } from '../../components/transactions/TransactionRow';
import { useTransactionTile } from '../../components/transactions/useTransactionTile';
import { getBookingTitle } from '../../domain/transactions/booking';
import { useFormatters } from '../../hooks/useFormatters';
import { useGetTransactionDetailQuery } from '../../store/api/transactionsApi';
import type { ScreenProps } from '../../types/navigation';
import type { Transaction } from '../../types/transaction';

function TransactionHeadline({ transaction }: { transaction: Transaction }): ReactElement {
  const { t } = useTranslation('transactions');
  const { formatDay } = useFormatters();
  return (
    <Headline>
      <IconTile {...useTransactionTile(transaction)} size={56} />
      <AmountText isSigned variant="amountLarge" money={transaction} />
      <ConvertedAmount money={transaction} />
      <AppText selectable variant="heading" isCentred>
        {getBookingTitle(transaction) || t('untitled')}
      </AppText>
      <AppText variant="caption" colour="textSecondary">
        {formatDay(transaction.bookingDate)}
      </AppText>
      {transaction.status === 'pending' && (
        <Badge tone="warning" icon="clock" label={t('pending')} />
      )}
    </Headline>
  );
}

export function TransactionDetailScreen({
  route,
  navigation,
}: ScreenProps<'TransactionDetail'>): ReactElement {
  const { transactionId } = route.params;
  const { t } = useTranslation('transactions');
  const { formatDate } = useFormatters();
  return (
    <QueryScreen title={t('detail.title')} query={useGetTransactionDetailQuery(transactionId)}>
      {detail => {
        const { transaction, account, earlierItems } = detail;
        const counterpartyName = getBookingTitle(transaction);
        return (
          <Screen
            title={t('detail.title')}
            actions={
              account.isManual && (
                <IconButton
                  icon="pencil"
                  label={t('manual.edit')}
                  onPress={() => navigation.navigate('EditTransaction', { transactionId })}
                />
              )
            }
          >
            <TransactionHeadline transaction={transaction} />
            {transaction.needsReview && <ReviewBanner transactionId={transactionId} />}
            <CategoryCard {...detail} />
            <AnnotationCard transaction={transaction} />
            <RepaymentButton transaction={transaction} />
            <TransactionFacts {...detail} />
            {earlierItems.length > 0 && (
              <Section title={t('detail.earlier')}>
                <ListCard>
                  {earlierItems.map(item => (
                    <TransactionRow
                      key={item.id}
                      item={item}
                      title={formatDate(item.bookingDate)}
                      onPress={() =>
                        navigation.push('TransactionDetail', { transactionId: item.id })
                      }
                    />
                  ))}
                  <ListRow
                    title={t('detail.showAll')}
                    titleColour="primary"
                    onPress={() =>
                      navigation.push('Transactions', {
                        title: counterpartyName,
                        filter: { counterpartyName },
                      })
                    }
                  />
                </ListCard>
              </Section>
            )}
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
