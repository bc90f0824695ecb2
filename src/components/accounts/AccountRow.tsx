import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getBalance, hasKnownBalance } from '../../domain/accounts';
import { useAccountSubtitle } from '../../hooks/useAccountSubtitle';
import type { Account } from '../../types/account';
import { AmountText } from '../common/AmountText';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { ServiceInactiveBadge } from '../onlineService/ServiceInactiveBadge';
import { ACCOUNT_TILES } from './accountAppearance';
import { ConvertedAmount } from './ConvertedAmount';

interface Props {
  account: Account;
  subtitle?: string;
  onPress?: () => void;
}

export function AccountRow({ account, subtitle, onPress }: Props): ReactElement {
  const { t } = useTranslation('accounts');
  const getSubtitle = useAccountSubtitle();
  const balance = getBalance(account);
  return (
    <ListRow
      {...ACCOUNT_TILES[account.type]}
      isSingleLine
      title={account.name}
      subtitle={subtitle ?? getSubtitle(account)}
      onPress={onPress}
      trailing={
        hasKnownBalance(account) ? (
          <>
            <AmountText money={balance} />
            <ConvertedAmount money={balance} />
            <ServiceInactiveBadge loginId={account.loginId} />
          </>
        ) : (
          <Badge label={t('notFetched')} />
        )
      }
    />
  );
}
