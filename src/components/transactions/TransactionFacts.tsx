import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatIban } from '../../domain/iban';
import { useReturnReason } from '../../hooks/debits/useReturnReason';
import { useFormatters } from '../../hooks/useFormatters';
import type { TransactionDetail } from '../../services/transactions/loadTransactionDetail';
import { DetailList } from '../common/DetailRow';
import { Section } from '../common/Section';

const REFERENCE_NAMES = [
  'endToEndId',
  'mandateId',
  'creditorId',
  'batchReference',
  'bankReference',
] as const;

export function TransactionFacts({ transaction, account }: TransactionDetail): ReactElement {
  const { t } = useTranslation(['transactions', 'accounts']);
  const { formatDate, formatMoney } = useFormatters();
  const describeReason = useReturnReason();
  const { counterpartyIban, originalAmount, returnReason } = transaction;
  return (
    <>
      <Section title={t('detail.facts')}>
        <DetailList
          details={[
            { label: t('fields.purpose'), value: transaction.purpose },
            {
              label: t('fields.returnReason'),
              value: returnReason && describeReason(returnReason),
            },
            { label: t('accounts:account'), value: account.name },
            { label: t('fields.bookingDate'), value: formatDate(transaction.bookingDate) },
            { label: t('fields.valueDate'), value: formatDate(transaction.valueDate) },
            { label: t('fields.bookingText'), value: transaction.bookingText },
            {
              label: t('fields.originalAmount'),
              value: originalAmount && formatMoney(originalAmount),
              isMonospaced: true,
            },
            {
              label: t('accounts:iban'),
              value: counterpartyIban && formatIban(counterpartyIban),
              isMonospaced: true,
            },
            {
              label: t('accounts:detail.bic'),
              value: transaction.counterpartyBic,
              isMonospaced: true,
            },
          ]}
        />
      </Section>
      {REFERENCE_NAMES.some(name => transaction[name]) && (
        <Section title={t('detail.references')}>
          <DetailList
            details={REFERENCE_NAMES.map(name => ({
              label: t(`fields.${name}`),
              value: transaction[name],
              isMonospaced: true,
            }))}
          />
        </Section>
      )}
    </>
  );
}
