import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PALETTE } from '../../constants/colours';
import type { Bank } from '../../types/bank';
import { Badge } from '../common/Badge';
import { ListRow, type ListRowProps } from '../common/ListRow';

type Props = { bank: Bank } & Pick<ListRowProps, 'onPress' | 'trailing'>;

export function BankRow({ bank, ...rowProps }: Props): ReactElement {
  const { t } = useTranslation('logins');
  const hasFints = bank.fintsUrl !== null;
  return (
    <ListRow
      icon="landmark"
      tint={hasFints ? PALETTE.teal : PALETTE.grey}
      title={bank.name}
      subtitle={[bank.code, bank.bic].filter(Boolean).join(' · ')}
      trailing={hasFints ? undefined : <Badge label={t('search.noFints')} />}
      {...rowProps}
    />
  );
}
