import { useEffect, useRef, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { AmountText } from '../../components/common/AmountText';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { QueryScreen } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { FormAmountField } from '../../components/forms/FormTextField';
import { PurposeField } from '../../components/payments/forms/TransferFields';
import { QrCode } from '../../components/payments/QrCode';
import { formatIban } from '../../domain/iban';
import { parsePurpose } from '../../domain/payments/fields';
import { writeGiroCode } from '../../formats/girocode/giroCode';
import { useAction } from '../../hooks/useAction';
import { useFieldSchemas } from '../../hooks/useFieldSchemas';
import { useAppContext, usePlatformComponents } from '../../hooks/usePlatform';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { getAccountOwner } from '../../services/payments/kinds/transferDocument';
import { useGetAccountQuery } from '../../store/api/accountsApi';
import type { Account } from '../../types/account';
import type { ScreenProps } from '../../types/navigation';

function GiroCodeEditor({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation(['payments', 'common']);
  const { session, sharing } = useAppContext();
  const { captureView } = usePlatformComponents();
  const schemas = useFieldSchemas();
  const cardRef = useRef<View>(null);
  const schema = z.object({
    transfer: z.object({
      amount: z
        .string()
        .transform(text => text.trim() || null)
        .pipe(schemas.buildPositiveAmount('EUR').nullable()),
      purpose: schemas.buildParsed(parsePurpose),
    }),
  });
  const form = useSchemaForm({ transfer: { amount: '', purpose: '' } }, () => schema);
  const values = form.watch();
  const { success: isValid, data } = schema.safeParse(values);
  const request = {
    counterparty: getAccountOwner(account),
    amountMinor: data?.transfer.amount ?? 0,
    currency: 'EUR',
    purpose: data?.transfer.purpose ?? '',
  };
  const share = useAction(async () => {
    const content = await captureView(cardRef);
    await session.suspendAutoLock(() =>
      sharing.shareFile({ name: 'GiroCode.png', mimeType: 'image/png', content }),
    );
  });

  // There is no submit button to start the validation.
  useEffect(() => {
    form.trigger();
  }, [form, values.transfer.amount, values.transfer.purpose]);

  return (
    <Screen
      title={t('receive.title')}
      footer={
        <Button
          icon="share"
          label={t('receive.share')}
          isDisabled={!isValid}
          isLoading={share.isRunning}
          onPress={share.run}
        />
      }
    >
      <View ref={cardRef} collapsable={false}>
        <Card style={styles.card}>
          <QrCode text={writeGiroCode(request)} label={t('receive.code')} />
          {request.amountMinor > 0 && (
            <AmountText variant="amountMedium" isHidden={false} money={request} />
          )}
          <AppText variant="heading" isCentred>
            {request.counterparty.name}
          </AppText>
          <AppText selectable variant="amountSmall" isCentred>
            {formatIban(account.iban ?? '')}
          </AppText>
          <AppText variant="caption" colour="textSecondary" isCentred>
            {request.purpose || t('receive.hint')}
          </AppText>
        </Card>
      </View>
      <FormProvider {...form}>
        <FormAmountField
          form={form}
          name="transfer.amount"
          currency="EUR"
          label={t('fields.amount')}
          labelDetail={t('common:optional')}
        />
        <PurposeField />
      </FormProvider>
    </Screen>
  );
}

export function ReceiveMoneyScreen({ route }: ScreenProps<'ReceiveMoney'>): ReactElement {
  const { t } = useTranslation('payments');
  return (
    <QueryScreen title={t('receive.title')} query={useGetAccountQuery(route.params.accountId)}>
      {account => <GiroCodeEditor account={account} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: 6 } });
