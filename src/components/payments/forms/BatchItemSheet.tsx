import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useTransferFields } from '../../../hooks/payments/useTransferFields';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import type { DocumentOrder } from '../../../types/paymentDocument';
import { Button } from '../../common/Button';
import { Sheet, type SheetState } from '../../common/Sheet';
import { PromptActions } from '../../tan/PromptActions';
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
        <PromptActions
          submitLabel={t('common:save')}
          onSubmit={form.handleSubmit(({ transfer }) => onChange(transfer))}
          onCancel={sheetProps.onClose}
        />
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
