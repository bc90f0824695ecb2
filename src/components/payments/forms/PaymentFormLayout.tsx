import { useNavigation } from '@react-navigation/native';
import { useRef, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/useStore';
import { useSaveDraftMutation } from '../../../store/api/paymentsApi';
import type { PaymentAccount } from '../../../types/paymentAccount';
import type { OrderContent } from '../../../types/paymentOrder';
import type { PaymentTemplate } from '../../../types/paymentTemplate';
import { Banner } from '../../common/Banner';
import { FormScreen } from '../../forms/FormScreen';

export interface PaymentFormProps {
  /** The accounts that can pay. The first is preselected. */
  accounts: readonly PaymentAccount[];
  template: PaymentTemplate;
  /** The draft that the form edits. */
  draftId?: string;
}

interface Props<Values extends FieldValues> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Values, unknown, OrderContent>;
  draftId: string | undefined;
  saveLabel: string;
  disabledReason?: string;
  actions?: ReactNode;
}

export function getSelectedAccount(
  accounts: readonly PaymentAccount[],
  accountId: string,
): PaymentAccount {
  return accounts.find(({ id }) => id === accountId) ?? accounts[0];
}

/** Stores the form's order as a draft and opens its review. Saving again replaces that draft. */
export function PaymentFormLayout<Values extends FieldValues>({
  form,
  draftId,
  actions,
  children,
  ...screenProps
}: Props<Values>): ReactElement {
  const { t } = useTranslation('payments');
  const { navigate } = useNavigation();
  const isOnline = useIsOnline();
  const [saveDraft] = useSaveDraftMutation();
  const draftIdRef = useRef(draftId);

  async function storeDraft(content: OrderContent): Promise<void> {
    draftIdRef.current = await saveDraft({ content, replacedDraftId: draftIdRef.current }).unwrap();
    form.reset(form.getValues());
  }

  function openReview(): void {
    if (draftIdRef.current) {
      navigate('PaymentReview', { orderId: draftIdRef.current, isAboveForm: true });
    }
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        {...screenProps}
        form={form}
        onSave={storeDraft}
        onSaved={openReview}
        renderActions={() => actions}
      >
        {!isOnline && <Banner tone="warning" icon="wifi-off" title={t('form.offline')} />}
        {children}
      </FormScreen>
    </FormProvider>
  );
}
