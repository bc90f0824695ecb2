import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { SwitchRow } from '../../components/common/SwitchRow';
import { BatchAmountFields } from '../../components/debits/BatchAmountFields';
import {
  CreditorAccountScope,
  type CreditorAccount,
} from '../../components/debits/CreditorAccountScope';
import { MemberSelection } from '../../components/debits/MemberSelection';
import { NoMandates } from '../../components/debits/NoMandates';
import { PayerFields } from '../../components/debits/PayerFields';
import { bindField } from '../../components/forms/bindField';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { isBankDay } from '../../domain/bankCalendar';
import { MAX_SEPA_PURPOSE_LENGTH, transliteratePurpose } from '../../domain/sepaText';
import { useDebitForm, type DebitFormOutput } from '../../hooks/debits/useDebitForm';
import { showSuccessToast } from '../../hooks/useAction';
import { useDraftCollectionMutation } from '../../store/api/debitsApi';
import type { DebitFormParameters } from '../../types/mandate';
import type { ScreenProps } from '../../types/navigation';

interface Props extends CreditorAccount {
  title: string;
  parameters: DebitFormParameters;
}

function CollectionForm({
  title,
  parameters,
  accountId,
  mandates,
  accountField,
}: Props): ReactElement {
  const { t } = useTranslation(['debits', 'payments']);
  const { navigate } = useNavigation();
  const { form, selectedMandates, dateRange } = useDebitForm(parameters, accountId, mandates);
  const [draftCollection] = useDraftCollectionMutation();
  const draftIdsRef = useRef<string[]>([]);
  const isBatch = parameters.kind === 'batchDebit';
  const isFinal = bindField(form, 'isFinal');
  const dateField = bindField(form, 'date');
  const date = dateField.value || (dateRange?.startDate ?? '');

  async function storeDrafts(output: DebitFormOutput): Promise<void> {
    draftIdsRef.current = await draftCollection({
      ...output,
      accountId,
      mandateIds: selectedMandates.map(({ id }) => id),
      date,
      replacedDraftIds: draftIdsRef.current,
    }).unwrap();
    form.reset(form.getValues());
  }

  function openReview(): void {
    const draftIds = draftIdsRef.current;
    if (draftIds.length > 1) {
      showSuccessToast(t('form.split', { orderCount: draftIds.length }));
    }
    navigate('PaymentReview', { orderId: draftIds[0], isAboveForm: true });
  }

  return (
    <FormScreen
      title={title}
      form={form}
      saveLabel={t('payments:form.reviewOrder')}
      disabledReason={selectedMandates.length === 0 ? t('form.noSelection') : undefined}
      onSave={storeDrafts}
      onSaved={openReview}
    >
      {accountField}
      {isBatch ? (
        <BatchAmountFields form={form} selectedMandates={selectedMandates} />
      ) : (
        <PayerFields
          form={form}
          selectedMandates={selectedMandates}
          mandates={mandates}
          onAddMandate={() => navigate('MandateEditor', { accountId })}
        />
      )}
      <FormTextField
        form={form}
        name="purpose"
        label={t('payments:fields.purpose')}
        labelDetail={`${form.watch('purpose').length} / ${MAX_SEPA_PURPOSE_LENGTH}`}
        formatText={transliteratePurpose}
        autoCorrect={false}
      />
      <DateField
        {...dateField}
        value={date}
        label={t('fields.date')}
        hint={t('form.dateHint')}
        minDate={dateRange?.startDate}
        maxDate={dateRange?.endDate}
        isDateAllowed={isBankDay}
      />
      {isBatch && <MemberSelection form={form} mandates={mandates} />}
      {!isBatch && !selectedMandates[0]?.isOneOff && (
        <ListCard>
          <SwitchRow
            title={t('form.final')}
            subtitle={t('form.finalHint')}
            isOn={isFinal.value}
            onChange={isFinal.onChange}
          />
        </ListCard>
      )}
    </FormScreen>
  );
}

export function DebitFormScreen({ route: { params } }: ScreenProps<'DebitForm'>): ReactElement {
  const { t } = useTranslation('payments');
  const title = t(`kinds.${params.kind}`);
  return (
    <CreditorAccountScope requiresCreditorId title={title} initialAccountId={params.accountId}>
      {account => {
        const mandates = account.mandates.filter(({ status }) => status === 'active');
        return mandates.length > 0 ? (
          <CollectionForm {...account} title={title} parameters={params} mandates={mandates} />
        ) : (
          <Screen kind="form" title={title}>
            {account.accountField}
            <NoMandates accountId={account.accountId} />
          </Screen>
        );
      }}
    </CreditorAccountScope>
  );
}
