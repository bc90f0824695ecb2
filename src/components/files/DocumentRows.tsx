import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PALETTE } from '../../constants/colours';
import { hasHoldings } from '../../domain/accounts';
import type { Account } from '../../types/account';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';

/** Statements, export and import: of `account`, or of an account yet to be chosen. */
export function DocumentRows({ account }: { account?: Account }): ReactElement {
  const { t } = useTranslation('files');
  const { navigate } = useNavigation();
  const parameters = account && { accountId: account.id };
  const hasTransactions = !account || !hasHoldings(account);
  return (
    <ListCard>
      {!account?.isManual && (
        <ListRow
          icon="file-text"
          tint={PALETTE.blue}
          title={t('statements.title')}
          onPress={() =>
            parameters ? navigate('AccountStatements', parameters) : navigate('Statements')
          }
        />
      )}
      {hasTransactions && (
        <ListRow
          icon="share"
          tint={PALETTE.amber}
          title={t('export.title')}
          onPress={() => navigate('Export', parameters)}
        />
      )}
      {hasTransactions && (
        <ListRow
          icon="download"
          tint={PALETTE.green}
          title={t('history.title')}
          onPress={() => navigate('ImportHistory', parameters)}
        />
      )}
    </ListCard>
  );
}
