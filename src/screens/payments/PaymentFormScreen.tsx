import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryScreen } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { BatchForm } from '../../components/payments/forms/BatchForm';
import { ForeignTransferForm } from '../../components/payments/forms/ForeignTransferForm';
import { InternalTransferForm } from '../../components/payments/forms/InternalTransferForm';
import type { PaymentFormProps } from '../../components/payments/forms/PaymentFormLayout';
import { StandingOrderForm } from '../../components/payments/forms/StandingOrderForm';
import { TransferForm } from '../../components/payments/forms/TransferForm';
import { ORDER_TILES } from '../../components/payments/orderAppearance';
import { selectPayerAccounts } from '../../domain/payments/templates';
import { useListPaymentAccountsQuery } from '../../store/api/paymentsApi';
import type { ScreenProps } from '../../types/navigation';
import type { FormKind } from '../../types/paymentTemplate';

const FORMS: Record<FormKind, ComponentType<PaymentFormProps>> = {
  transfer: TransferForm,
  instant: TransferForm,
  scheduled: TransferForm,
  internal: InternalTransferForm,
  batch: BatchForm,
  foreign: ForeignTransferForm,
  standing: StandingOrderForm,
  standingChange: StandingOrderForm,
};

export function PaymentFormScreen({ route, navigation }: ScreenProps<'PaymentForm'>): ReactElement {
  const { template, draftId, scannedAt } = route.params;
  const { t } = useTranslation(['payments', 'logins']);
  const title = t(`kinds.${template.kind}`);
  const Form = FORMS[template.kind];
  return (
    <QueryScreen kind="form" title={title} query={useListPaymentAccountsQuery()}>
      {connectedAccounts => {
        const accounts = selectPayerAccounts(connectedAccounts, template);
        const cause = connectedAccounts.length === 0 ? 'noBank' : 'notOffered';
        return accounts.length > 0 ? (
          <Form key={scannedAt} accounts={accounts} template={template} draftId={draftId} />
        ) : (
          <Screen kind="form" title={title}>
            <EmptyState
              picture={ORDER_TILES[template.kind].icon}
              title={t(`form.${cause}.title`)}
              message={t(`form.${cause}.message`)}
            >
              <Button
                label={t('logins:list.add')}
                onPress={() => navigation.replace('BankSearch')}
              />
            </EmptyState>
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
