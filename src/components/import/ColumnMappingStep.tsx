import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { type CsvMapping, getCell, type MappingRequest } from '../../formats/csv/csvMapping';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { AppText } from '../common/AppText';
import { SegmentedControl } from '../common/SegmentedControl';
import { bindField } from '../forms/bindField';
import { FieldFrame } from '../forms/FieldFrame';
import { FormScreen } from '../forms/FormScreen';
import { SelectField } from '../forms/SelectField';

const AMOUNT_FIELDS = { signed: ['amount'], separate: ['debit', 'credit'] } as const;
const AMOUNT_LAYOUTS = ['signed', 'separate'] as const;
const OPTIONAL_FIELDS = ['counterpartyName', 'purpose', 'counterpartyIban', 'currency'] as const;
const FIELDS = ['bookingDate', 'amount', 'debit', 'credit', ...OPTIONAL_FIELDS] as const;

type Field = (typeof FIELDS)[number];
type Selection = Record<Field, number | null>;
type Values = Selection & { amountLayout: (typeof AMOUNT_LAYOUTS)[number] };

export interface MappingStepProps {
  request: MappingRequest;
  /** Rejects if the file cannot be read with `mapping`. */
  onAnswer: (mapping: Partial<CsvMapping>) => Promise<void>;
}

function listRequiredFields({ amountLayout }: Values): Field[] {
  return ['bookingDate', ...AMOUNT_FIELDS[amountLayout]];
}

/** Keeps the recognised columns that the form neither shows nor has given to another field. */
function buildColumns(proposed: CsvMapping['columns'], values: Values): CsvMapping['columns'] {
  const chosen = [...listRequiredFields(values), ...OPTIONAL_FIELDS].filter(
    field => values[field] !== null,
  );
  const kept = Object.entries(proposed).filter(
    ([name, index]) => !(name in values) && !chosen.some(field => values[field] === index),
  );
  return Object.fromEntries([...kept, ...chosen.map(field => [field, values[field]])]);
}

export function ColumnMappingStep({
  request: { headings, sampleRows, proposal },
  onAnswer,
}: MappingStepProps): ReactElement {
  const { t } = useTranslation(['files', 'common']);
  const selection = Object.fromEntries(
    FIELDS.map(field => [field, proposal.columns[field] ?? null]),
  ) as Selection;
  const defaultValues: Values = {
    ...selection,
    amountLayout: selection.amount === null && selection.debit !== null ? 'separate' : 'signed',
  };
  const form = useSchemaForm(defaultValues, () =>
    z.custom<Values>().superRefine((values, context) => {
      const requiredFields = listRequiredFields(values);
      const fields = [...requiredFields, ...OPTIONAL_FIELDS];
      for (const field of fields) {
        const isRepeated = fields.find(other => values[other] === values[field]) !== field;
        if (values[field] === null ? requiredFields.includes(field) : isRepeated) {
          const message = t(
            values[field] === null ? 'errors.columnMissing' : 'errors.columnRepeated',
          );
          context.addIssue({ code: 'custom', path: [field], message });
        }
      }
    }),
  );

  const columnCount = Math.max(headings.length, ...sampleRows.map(row => row.cells.length));
  const columns = Array.from({ length: columnCount }, (_, index) => ({
    value: index,
    title: headings[index] || t('mapping.column', { number: index + 1 }),
    subtitle: sampleRows
      .map(row => getCell(row, index))
      .filter(Boolean)
      .slice(0, 2)
      .join('  ·  '),
  }));

  function renderField(field: Field, isOptional = false): ReactElement {
    const control = bindField(form, field);
    return (
      <SelectField<number | null>
        key={field}
        {...control}
        label={t(`mapping.fields.${field}`)}
        labelDetail={isOptional ? t('common:optional') : undefined}
        hint={control.value === null ? undefined : columns[control.value].subtitle}
        options={isOptional ? [{ value: null, title: t('mapping.noColumn') }, ...columns] : columns}
      />
    );
  }

  return (
    <FormScreen
      title={t('mapping.title')}
      form={form}
      saveLabel={t('common:continue')}
      onSave={values => onAnswer({ ...proposal, columns: buildColumns(proposal.columns, values) })}
      onSaved={() => {}}
    >
      <AppText colour="textSecondary">{t('mapping.message')}</AppText>
      {renderField('bookingDate')}
      <FieldFrame label={t('mapping.amountLayout')}>
        <SegmentedControl
          {...bindField(form, 'amountLayout')}
          options={AMOUNT_LAYOUTS.map(value => ({ value, label: t(`mapping.${value}`) }))}
        />
      </FieldFrame>
      {AMOUNT_FIELDS[form.watch('amountLayout')].map(field => renderField(field))}
      {OPTIONAL_FIELDS.map(field => renderField(field, true))}
    </FormScreen>
  );
}
