import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { DocumentRows } from '../../components/files/DocumentRows';
import { ORDER_TILES } from '../../components/payments/orderAppearance';
import { PALETTE } from '../../constants/colours';
import { useAppDispatch } from '../../hooks/useStore';
import { lockApp } from '../../store/thunks/vaultThunks';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation([
    'common',
    'accounts',
    'logins',
    'payments',
    'rules',
    'settings',
    'files',
    'debits',
    'advisor',
    'store',
  ]);
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  return (
    <Screen
      kind="tab"
      title={t('tabs.More')}
      actions={
        <IconButton
          icon="lock"
          label={t('more.lock')}
          onPress={() => dispatch(lockApp('lockedByUser'))}
        />
      }
    >
      <Section title={t('payments:title')}>
        <ListCard>
          <ListRow
            icon="send"
            title={t('payments:orders.title')}
            onPress={() => navigate('Orders')}
          />
          <ListRow
            {...ORDER_TILES.standing}
            title={t('payments:planned.standing.title')}
            onPress={() => navigate('PlannedPayments', { kind: 'standing' })}
          />
          <ListRow
            {...ORDER_TILES.scheduled}
            title={t('payments:planned.scheduled.title')}
            onPress={() => navigate('PlannedPayments', { kind: 'scheduled' })}
          />
          <ListRow
            {...ORDER_TILES.advisorApproval}
            title={t('advisor:title')}
            onPress={() => navigate('AdvisorOrders')}
          />
          <ListRow
            icon="file-up"
            tint={PALETTE.plum}
            title={t('files:sepa.title')}
            onPress={() => navigate('ImportSepa')}
          />
          <ListRow
            icon="users"
            tint={PALETTE.green}
            title={t('debits:register.title')}
            onPress={() => navigate('Mandates')}
          />
        </ListCard>
      </Section>
      <Section title={t('files:documents')}>
        <DocumentRows />
      </Section>
      <Section title={t('more.organise')}>
        <ListCard>
          <ListRow
            icon="wand-sparkles"
            tint={PALETTE.plum}
            title={t('rules:title')}
            onPress={() => navigate('Rules')}
          />
          <ListRow
            icon="landmark"
            title={t('logins:list.title')}
            onPress={() => navigate('Logins')}
          />
          <ListRow
            icon="layers"
            tint={PALETTE.violet}
            title={t('accounts:arrange.title')}
            onPress={() => navigate('ArrangeAccounts')}
          />
        </ListCard>
      </Section>
      <Section title="Kontor">
        <ListCard>
          <ListRow
            icon="store"
            tint={PALETTE.amber}
            title={t('store:title')}
            onPress={() => navigate('Store')}
          />
          <ListRow
            icon="settings"
            tint={PALETTE.grey}
            title={t('settings:title')}
            onPress={() => navigate('Settings')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
