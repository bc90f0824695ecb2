import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  AMOUNT_DIRECTIONS,
  decodeAmountValue,
  encodeAmountValue,
  getRuleOperators,
  type RuleAmount,
} from '../domain/rules';
import { RULE_FIELDS, type RuleCondition, type RuleField } from '../types/rule';
import { useDefaultCurrency } from './useDefaultCurrency';
import { useFieldSchemas } from './useFieldSchemas';
import { useFormatters } from './useFormatters';
import { useSchemaForm } from './useSchemaForm';

interface RuleFormValues extends RuleCondition {
  direction: RuleAmount['direction'];
  categoryId: string | null;
  appliesToExisting: boolean;
}

export type RuleFormOutput = RuleFormValues & { categoryId: string };

interface RuleForm {
  form: UseFormReturn<RuleFormValues, unknown, RuleFormOutput>;
  /** The typed condition, or `null` while its value is not valid. */
  condition: RuleCondition | null;
  changeField(field: RuleField): void;
}

const EMPTY_CONDITION: RuleCondition = { field: 'counterparty', operator: 'contains', value: '' };

export function useRuleForm(
  { field, operator, value } = EMPTY_CONDITION,
  categoryId: string | null = null,
): RuleForm {
  const { t } = useTranslation('rules');
  const schemas = useFieldSchemas();
  const currency = useDefaultCurrency();
  const { formatAmountInput } = useFormatters();
  const amount = field === 'amount' ? decodeAmountValue(value) : null;

  function buildValueSchema(values: RuleFormValues): z.ZodType<string, string> {
    return values.field === 'amount'
      ? schemas
          .buildPositiveAmount(currency)
          .transform(amountMinor => encodeAmountValue({ direction: values.direction, amountMinor }))
      : schemas.requiredText;
  }

  const form = useSchemaForm<RuleFormValues, RuleFormOutput>(
    {
      field,
      operator,
      value: amount ? formatAmountInput({ ...amount, currency }) : value,
      direction: amount?.direction ?? 'expense',
      categoryId,
      appliesToExisting: true,
    },
    values =>
      z.object({
        field: z.enum(RULE_FIELDS),
        operator: z.enum(getRuleOperators(values.field)),
        value: buildValueSchema(values),
        direction: z.enum(AMOUNT_DIRECTIONS),
        categoryId: z
          .string()
          .nullable()
          .pipe(z.string(t('errors.categoryMissing'))),
        appliesToExisting: z.boolean(),
      }),
  );
  const values = form.watch();
  const parsedValue = buildValueSchema(values).safeParse(values.value);

  return {
    form,
    condition: parsedValue.success
      ? { field: values.field, operator: values.operator, value: parsedValue.data }
      : null,
    changeField(newField) {
      const operators = getRuleOperators(newField);
      form.setValue('field', newField, { shouldDirty: true });
      form.setValue(
        'operator',
        operators.includes(values.operator) ? values.operator : operators[0],
      );
    },
  };
}
