import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseCreditorId } from '../../domain/debits/creditorId';
import { useEditAccountMutation } from '../../store/api/accountsApi';
import type { Account } from '../../types/account';
import { ACCOUNT_TILES } from '../accounts/accountAppearance';
import { ListRow } from '../common/ListRow';
import { TextPromptSheet } from '../forms/TextPromptSheet';

/** Shows and edits the creditor ID of `account`. An empty input removes it. */
export function CreditorIdRow({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation('store');
  const [isEditing, setIsEditing] = useState(false);
  const [editAccount] = useEditAccountMutation();

  async function saveCreditorId(text: string): Promise<void> {
    const creditorId = text === '' ? null : parseCreditorId(text);
    await editAccount({ accountId: account.id, changes: { creditorId } }).unwrap();
  }

  return (
    <>
      <ListRow
        {...ACCOUNT_TILES[account.type]}
        isSingleLine
        title={account.name}
        subtitle={account.creditorId ?? t('creditorId.add')}
        onPress={() => setIsEditing(true)}
      />
      <TextPromptSheet
        title={account.name}
        field={{
          label: t('creditorId.label'),
          hint: t('creditorId.hint'),
          placeholder: 'DE00ZZZ00000000000',
          isMonospaced: true,
          autoCapitalize: 'characters',
          autoCorrect: false,
        }}
        initialText={account.creditorId ?? ''}
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
        onSave={saveCreditorId}
      />
    </>
  );
}
