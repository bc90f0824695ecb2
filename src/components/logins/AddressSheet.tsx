import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetState } from '../common/Sheet';
import { TextPromptSheet } from '../forms/TextPromptSheet';

interface Props extends SheetState {
  address: string | null;
  isForKeys?: boolean;
  /** Rejects if no PIN may be sent to the address. */
  onSave: (address: string) => Promise<unknown>;
}

export function AddressSheet({ address, isForKeys, ...sheetProps }: Props): ReactElement {
  const { t } = useTranslation(['logins', 'keys']);
  return (
    <TextPromptSheet
      {...sheetProps}
      title={t(address === null ? 'form.enterAddress' : 'form.changeAddress')}
      isRequired
      initialText={address ?? ''}
      field={{
        label: t('form.address'),
        hint: t(isForKeys ? 'keys:form.addressHint' : 'form.addressHint'),
        keyboardType: 'url',
        autoCapitalize: 'none',
        autoCorrect: false,
      }}
    />
  );
}
