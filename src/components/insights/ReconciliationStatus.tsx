import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useBankRefresh } from '../../hooks/useBankRefresh';
import { useFormatters } from '../../hooks/useFormatters';
import { useEditAccountMutation } from '../../store/api/accountsApi';
import { useAcceptGapMutation, useReconcileAccountQuery } from '../../store/api/insightsApi';
import type { Account } from '../../types/account';
import type { IsoDate } from '../../types/primitives';
import { Badge } from '../common/Badge';
import { MenuSheet } from '../common/MenuSheet';
import { Touchable } from '../common/Touchable';

/** Says whether the stored bookings add up to the bank's balance, and offers to close a gap. */
export function ReconciliationStatus({ account }: { account: Account }): ReactElement | null {
  const { id: accountId, loginId, currency } = account;
  const { t } = useTranslation('insights');
  const { navigate } = useNavigation();
  const { formatDateRange, formatMoney } = useFormatters();
  const { data: result } = useReconcileAccountQuery(accountId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [editAccount] = useEditAccountMutation();
  const [acceptGap] = useAcceptGapMutation();
  const refresh = useBankRefresh(loginId ?? undefined);
  const accept = useAction(() => acceptGap(accountId).unwrap());
  const fetchSince = useAction(async (fetchedThroughDate: IsoDate) => {
    await editAccount({ accountId, changes: { fetchedThroughDate } }).unwrap();
    await refresh.run();
  });

  if (result?.status === 'matched') {
    return <Badge tone="success" icon="circle-check" label={t('reconciliation.matched')} />;
  }
  if (result?.status !== 'gap') {
    return null;
  }
  const values = {
    amount: formatMoney({ amountMinor: result.missingMinor, currency }, { isSigned: true }),
    period: formatDateRange(result),
  };
  return (
    <>
      <Touchable hitSlop={12} onPress={() => setIsMenuOpen(true)}>
        <Badge tone="warning" icon="triangle-alert" label={t('reconciliation.gap', values)} />
      </Touchable>
      <MenuSheet
        title={t('reconciliation.gapTitle', values)}
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        items={[
          loginId !== null && {
            icon: 'refresh-cw',
            title: t('reconciliation.fetchAgain'),
            subtitle: t('reconciliation.fetchAgainHint'),
            onPress: () => fetchSince.run(result.startDate),
          },
          {
            icon: 'file-up',
            title: t('reconciliation.import'),
            subtitle: t('reconciliation.importHint'),
            onPress: () => navigate('ImportHistory', { accountId }),
          },
          {
            icon: 'check',
            title: t('reconciliation.accept'),
            subtitle: t('reconciliation.acceptHint'),
            onPress: accept.run,
          },
        ]}
      />
    </>
  );
}
