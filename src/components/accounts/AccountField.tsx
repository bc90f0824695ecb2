import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountSubtitle } from '../../hooks/useAccountSubtitle';
import type { Account } from '../../types/account';
import type { ControlProps } from '../forms/bindField';
import { SelectField } from '../forms/SelectField';
import { ACCOUNT_TILES } from './accountAppearance';

interface Props extends ControlProps<string> {
  accounts: readonly Account[];
  label?: string;
}

export function AccountField({ accounts, label, ...control }: Props): ReactElement {
  const { t } = useTranslation('accounts');
  const getSubtitle = useAccountSubtitle();
  const options = accounts.map(account => ({
    ...ACCOUNT_TILES[account.type],
    value: account.id,
    title: account.name,
    subtitle: getSubtitle(account),
  }));
  return <SelectField {...control} label={label ?? t('account')} options={options} />;
}
