import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PALETTE } from '../../constants/colours';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { type HistoryForm, NEW_ACCOUNT, NO_ACCOUNT } from '../../hooks/files/useHistoryForm';
import { useThunkQuery } from '../../hooks/files/useThunkQuery';
import { useAccountSubtitle } from '../../hooks/useAccountSubtitle';
import { useFormatters } from '../../hooks/useFormatters';
import type { FileAccount } from '../../services/import/fileAccounts';
import { previewHistory, sumBookedEntries } from '../../services/import/previewHistory';
import { runFileTask } from '../../store/thunks/fileThunks';
import type { Account } from '../../types/account';
import type { Money } from '../../types/primitives';
import { ACCOUNT_TILES } from '../accounts/accountAppearance';
import { Banner } from '../common/Banner';
import { DetailList } from '../common/DetailRow';
import type { Option } from '../common/OptionSheet';
import { QueryView } from '../common/QueryView';
import { bindField } from '../forms/bindField';
import { FormAmountField, FormTextField } from '../forms/FormTextField';
import { SelectField } from '../forms/SelectField';
import { BalanceChoice } from './BalanceChoice';
import { BookingPreview } from './BookingPreview';
import { TargetWarning } from './TargetWarning';

interface SectionProps {
  form: HistoryForm;
  index: number;
  fileAccount: FileAccount;
}

function FileBalances({
  fileAccount,
  opening,
}: {
  fileAccount: FileAccount;
  opening: Money;
}): ReactElement {
  const { t } = useTranslation(['files', 'accounts']);
  const { formatMoney } = useFormatters();
  const { closingBalance } = fileAccount;
  const turnoverMinor = useMemo(() => sumBookedEntries(fileAccount), [fileAccount]);
  const balance = { ...opening, amountMinor: opening.amountMinor + turnoverMinor };
  return (
    <>
      <DetailList
        details={[
          { label: t('accounts:openingBalance'), value: formatMoney(opening), isMonospaced: true },
          { label: t('history.balanceAfter'), value: formatMoney(balance), isMonospaced: true },
        ]}
      />
      {closingBalance && closingBalance.amountMinor !== balance.amountMinor && (
        <Banner
          tone="warning"
          title={t('history.gapTitle')}
          message={t('history.gapMessage', { amount: formatMoney(closingBalance) })}
        />
      )}
    </>
  );
}

function NewAccountFields({ form, index, fileAccount }: SectionProps): ReactElement {
  const { t } = useTranslation(['files', 'common']);
  return (
    <>
      <FormTextField
        form={form}
        name={`sections.${index}.name`}
        label={t('common:name')}
        maxLength={MAX_NAME_LENGTH}
      />
      {fileAccount.openingBalance ? (
        <FileBalances fileAccount={fileAccount} opening={fileAccount.openingBalance} />
      ) : (
        <FormAmountField
          form={form}
          name={`sections.${index}.closingBalanceMinor`}
          allowsSign
          placeholder=""
          currency={fileAccount.currency}
          label={t('history.balanceAfter')}
          labelDetail={t('common:optional')}
          hint={t('history.noBalanceHint')}
        />
      )}
    </>
  );
}

interface Props extends SectionProps {
  accounts: Account[];
  isOptional: boolean;
  onAccountChosen: (account: Account) => void;
}

/** Where one account of a file goes, and what importing it there would do. */
export function FileAccountSection({
  accounts,
  isOptional,
  onAccountChosen,
  ...sectionProps
}: Props): ReactElement {
  const { form, index, fileAccount } = sectionProps;
  const { t } = useTranslation('files');
  const getSubtitle = useAccountSubtitle();
  const target = bindField(form, `sections.${index}.target`);
  const account = accounts.find(({ id }) => id === target.value);
  const accountId = account?.id ?? null;
  const query = useThunkQuery(
    useMemo(
      () => runFileTask(context => previewHistory(context, fileAccount, accountId)),
      [accountId, fileAccount],
    ),
  );

  const options: Option<string>[] = [
    {
      value: NEW_ACCOUNT,
      icon: 'plus',
      title: t('history.newAccount'),
      subtitle: t('history.newAccountHint'),
    },
    ...accounts.map(option => ({
      ...ACCOUNT_TILES[option.type],
      value: option.id,
      title: option.name,
      subtitle: getSubtitle(option),
    })),
  ];
  if (isOptional) {
    options.unshift({ value: NO_ACCOUNT, icon: 'x', tint: PALETTE.grey, title: t('history.skip') });
  }
  const hasOtherCurrency = account !== undefined && account.currency !== fileAccount.currency;

  function chooseTarget(value: string): void {
    target.onChange(value);
    const chosen = accounts.find(({ id }) => id === value);
    if (chosen) {
      onAccountChosen(chosen);
    }
  }

  return (
    <>
      <SelectField
        {...target}
        label={t('history.target')}
        options={options}
        onChange={chooseTarget}
        errorMessage={
          hasOtherCurrency
            ? t('errors.currencyMismatch', {
                fileCurrency: fileAccount.currency,
                accountCurrency: account.currency,
              })
            : target.errorMessage
        }
      />
      <TargetWarning fileAccount={fileAccount} accounts={accounts} target={target.value} />
      {target.value === NEW_ACCOUNT && <NewAccountFields {...sectionProps} />}
      {target.value !== NO_ACCOUNT && !hasOtherCurrency && (
        <QueryView query={query}>
          {preview => (
            <>
              {preview.balanceOptions.length > 0 && (
                <BalanceChoice
                  {...bindField(form, `sections.${index}.openingMode`)}
                  options={preview.balanceOptions}
                  currency={fileAccount.currency}
                />
              )}
              <BookingPreview plan={preview} />
            </>
          )}
        </QueryView>
      )}
    </>
  );
}
