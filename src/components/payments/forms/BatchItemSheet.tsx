import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useTransferFields } from '../../../hooks/payments/useTransferFields';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import type { DocumentOrder } from '../../../types/paymentDocument';
import { Button } from '../../common/Button';
import { Sheet, type SheetState } from '../../common/Sheet';
import { TransferFields } from './TransferFields';

interface Props extends SheetState {
  /** `undefined` for a new item. */
  item: DocumentOrder | undefined;
  /** Receives `null` if the user removes the item. */
  onChange: (item: DocumentOrder | null) => void;
  onHidden: () => void;
}

export function BatchItemSheet({ item, onChange, ...sheetProps }: Props): ReactElement {
  const { t } = useTranslation(['payments', 'common']);
  const { getTransferValues, transferSchema } = useTransferFields();
  const form = useSchemaForm({ transfer: getTransferValues(item) }, () =>
    z.object({ transfer: transferSchema }),
  );
  return (
    <Sheet
      {...sheetProps}
      title={t(item ? 'batch.editItem' : 'batch.addItem')}
      isDismissible={!form.formState.isDirty}
      footer={
        <View style={styles.buttons}>
          <View style={styles.button}>
            <Button variant="outline" label={t('common:cancel')} onPress={sheetProps.onClose} />
          </View>
          <View style={styles.button}>
            <Button
              label={t('common:save')}
              onPress={form.handleSubmit(({ transfer }) => onChange(transfer))}
            />
          </View>
        </View>
      }
    >
      <FormProvider {...form}>
        <TransferFields />
      </FormProvider>
      {item && (
        <Button
          variant="destructiveText"
          label={t('batch.removeItem')}
          onPress={() => onChange(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
});
