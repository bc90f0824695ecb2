import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '../../components/common/AmountText';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { DetailList } from '../../components/common/DetailRow';
import { EmptyState } from '../../components/common/EmptyState';
import { Headline } from '../../components/common/Headline';
import { IconButton } from '../../components/common/IconButton';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { QueryScreen } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { ContractBadge } from '../../components/insights/ContractRow';
import { useTransactionTile } from '../../components/transactions/useTransactionTile';
import { buildContractRecord, getAverageAmount } from '../../domain/insights/contracts';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useInsights } from '../../hooks/useInsights';
import { useGetAccountQuery } from '../../store/api/accountsApi';
import { useSaveContractMutation } from '../../store/api/insightsApi';
import type { Contract, ContractRecord } from '../../types/contract';
import type { ScreenProps } from '../../types/navigation';

function DecisionButtons({ contract }: { contract: Contract }): ReactElement {
  const { status } = contract;
  const { t } = useTranslation('insights');
  const { goBack } = useNavigation();
  const [saveContract] = useSaveContractMutation();
  const decide = useAction(async (newStatus: ContractRecord['status']) => {
    await saveContract(buildContractRecord(contract, newStatus)).unwrap();
    goBack();
  });
  return (
    <>
      {status !== 'confirmed' && (
        <Button
          label={t(status === 'detected' ? 'contracts.confirm' : 'contracts.restore')}
          onPress={() => decide.run('confirmed')}
        />
      )}
      {status !== 'dismissed' && (
        <Button
          variant="text"
          label={t(status === 'detected' ? 'contracts.dismiss' : 'contracts.end')}
          onPress={() => decide.run('dismissed')}
        />
      )}
    </>
  );
}

function ContractDetail({ contract }: { contract: Contract }): ReactElement {
  const { t } = useTranslation(['insights', 'accounts']);
  const { navigate } = useNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const { data: account } = useGetAccountQuery(contract.accountId);
  return (
    <Screen
      title={t('contracts.detailTitle')}
      actions={
        <IconButton
          icon="pencil"
          label={t('contracts.edit')}
          onPress={() => navigate('ContractEditor', { contractId: contract.id })}
        />
      }
      footer={<DecisionButtons contract={contract} />}
    >
      <Headline>
        <IconTile {...useTransactionTile(contract)} size={56} />
        <AmountText isSigned variant="amountLarge" money={contract} />
        <AppText variant="heading" isCentred>
          {contract.name}
        </AppText>
        <AppText variant="caption" colour="textSecondary">
          {t(`contracts.statuses.${contract.status}`, { count: contract.payments.length })}
        </AppText>
        <ContractBadge contract={contract} />
      </Headline>
      <DetailList
        details={[
          { label: t('contracts.nextDate'), value: formatDate(contract.nextDate) },
          { label: t('contracts.interval'), value: t(`intervals.${contract.intervalMonths}`) },
          {
            label: t('contracts.perMonth'),
            value: formatMoney(getAverageAmount(contract, 1)),
            isMonospaced: true,
          },
          {
            label: t('contracts.perYear'),
            value: formatMoney(getAverageAmount(contract, 12)),
            isMonospaced: true,
          },
          { label: t('accounts:account'), value: account?.name },
        ]}
      />
      {contract.payments.length > 0 && (
        <Section title={t('contracts.history')}>
          <ListCard>
            {contract.payments.map(payment => (
              <ListRow
                key={payment.id}
                title={formatDate(payment.bookingDate)}
                trailing={<AmountText isSigned money={payment} />}
                onPress={() => navigate('TransactionDetail', { transactionId: payment.id })}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}

export function ContractDetailScreen({ route }: ScreenProps<'ContractDetail'>): ReactElement {
  const { t } = useTranslation('insights');
  return (
    <QueryScreen title={t('contracts.detailTitle')} query={useInsights()}>
      {({ contracts }) => {
        const contract = contracts.find(({ id }) => id === route.params.contractId);
        return contract ? (
          <ContractDetail contract={contract} />
        ) : (
          <Screen title={t('contracts.detailTitle')}>
            <EmptyState
              picture="calendar-sync"
              title={t('contracts.changedTitle')}
              message={t('contracts.changedMessage')}
            />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
