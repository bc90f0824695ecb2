import { useMemo, useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatIban } from '../../../domain/iban';
import { normaliseText } from '../../../domain/text';
import type { TransferFormValues } from '../../../hooks/payments/useTransferFields';
import type { Recipient } from '../../../services/payments/recipients';
import { useListRecipientsQuery } from '../../../store/api/paymentsApi';
import { AppText } from '../../common/AppText';
import { ListCard } from '../../common/Card';
import { IconButton } from '../../common/IconButton';
import { ListRow } from '../../common/ListRow';
import { Sheet } from '../../common/Sheet';
import { FormTextField } from '../../forms/FormTextField';
import { SearchField } from '../../forms/SearchField';
import { Monogram } from '../Monogram';

const MAX_SUGGESTION_COUNT = 3;
const MAX_LISTED_COUNT = 40;

function useRecipientSearch(): (searchText: string) => Recipient[] {
  const { data } = useListRecipientsQuery();
  return useMemo(() => {
    const entries = (data ?? []).map(recipient => ({
      ...recipient,
      key: normaliseText(recipient.name),
    }));
    return searchText => {
      const term = normaliseText(searchText);
      return entries.filter(({ key }) => key.includes(term));
    };
  }, [data]);
}

/** The payee's name, with suggestions from earlier payments that also fill in the IBAN. */
export function RecipientField(): ReactElement {
  const { t } = useTranslation(['payments', 'common']);
  const form = useFormContext<TransferFormValues>();
  const { name, iban } = useWatch({ control: form.control, name: 'transfer' });
  const searchRecipients = useRecipientSearch();
  const [isListOpen, setIsListOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const suggestions = name.trim() !== '' && iban === '' ? searchRecipients(name) : [];
  const listed = searchRecipients(searchText);

  function selectRecipient(recipient: Recipient): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('transfer.name', recipient.name, options);
    form.setValue('transfer.iban', formatIban(recipient.iban), options);
    form.setValue('transfer.bic', '', options);
    setIsListOpen(false);
  }

  function renderRecipient(recipient: Recipient): ReactElement {
    return (
      <ListRow
        key={recipient.iban}
        isSingleLine
        leading={<Monogram name={recipient.name} />}
        title={recipient.name}
        subtitle={formatIban(recipient.iban)}
        trailing={null}
        onPress={() => selectRecipient(recipient)}
      />
    );
  }

  return (
    <>
      <FormTextField
        form={form}
        name="transfer.name"
        nextName="transfer.iban"
        label={t('fields.recipient')}
        autoCapitalize="words"
        autoCorrect={false}
        trailing={
          <IconButton
            isPlain
            icon="book-user"
            colour="primary"
            label={t('form.recipients')}
            onPress={() => setIsListOpen(true)}
          />
        }
      />
      {suggestions.length > 0 && (
        <ListCard>{suggestions.slice(0, MAX_SUGGESTION_COUNT).map(renderRecipient)}</ListCard>
      )}
      <Sheet
        title={t('form.recipients')}
        isVisible={isListOpen}
        onClose={() => setIsListOpen(false)}
        header={
          <SearchField placeholder={t('common:name')} value={searchText} onChange={setSearchText} />
        }
      >
        <View>{listed.slice(0, MAX_LISTED_COUNT).map(renderRecipient)}</View>
        {listed.length === 0 && (
          <AppText colour="textSecondary" isCentred>
            {t(searchText ? 'common:noMatches' : 'form.noRecipients')}
          </AppText>
        )}
      </Sheet>
    </>
  );
}
