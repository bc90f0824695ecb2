import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { negateAmount, parseAmountInput, sumAmounts } from '../domain/money';
import type { TransactionDetail } from '../services/transactions/loadTransactionDetail';
import type { SplitLine } from '../types/transaction';
import { useFieldSchemas } from './useFieldSchemas';
import { useFormatters, useLanguage } from './useFormatters';
import { useSchemaForm } from './useSchemaForm';

interface SplitFormValues {
  lines: (Omit<SplitLine, 'amountMinor'> & { amountMinor: string })[];
}

export type SplitFormControl = UseFormReturn<SplitFormValues, unknown, SplitLine[]>;

interface SplitForm {
  form: SplitFormControl;
  lineKeys: string[];
  /** The lines as typed: positive in the direction of the transaction, and 0 if not valid. */
  typedLines: SplitLine[];
  /** The message for each line whose amount is not valid. */
  errorMessages: (string | undefined)[];
  remainderMinor: number;
  addLine(): void;
  removeLine(index: number): void;
}

export function useSplitForm({ transaction, splitLines }: TransactionDetail): SplitForm {
  const { currency } = transaction;
  const { buildParsed } = useFieldSchemas();
  const language = useLanguage();
  const { formatAmountInput } = useFormatters();
  // Users type the parts of an expense without a minus sign.
  const applyDirection = (amountMinor: number): number =>
    transaction.amountMinor < 0 ? negateAmount(amountMinor) : amountMinor;
  const amountSchema = buildParsed(text =>
    parseAmountInput(text.trim() || '0', currency, language),
  );
  const lineSchema = z.object({
    categoryId: z.string().nullable(),
    amountMinor: amountSchema.transform(applyDirection),
    note: z.string().trim(),
  });
  const emptyLine = { categoryId: null, amountMinor: '', note: '' };
  const storedLines = splitLines.map(({ categoryId, amountMinor, note }) => ({
    categoryId,
    amountMinor: formatAmountInput({ amountMinor: applyDirection(amountMinor), currency }),
    note,
  }));

  const form = useSchemaForm<SplitFormValues, SplitLine[]>(
    {
      lines: transaction.hasSplits
        ? storedLines
        : [{ ...emptyLine, categoryId: transaction.categoryId }, emptyLine],
    },
    () =>
      z
        .object({ lines: z.array(lineSchema) })
        .transform(({ lines }) => lines.filter(line => line.amountMinor !== 0)),
  );
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const lines = form.watch('lines');
  const results = lines.map(line => amountSchema.safeParse(line.amountMinor));
  const typedLines = lines.map((line, index) => ({
    ...line,
    amountMinor: results[index].data ?? 0,
  }));
  const remainderMinor = Math.abs(transaction.amountMinor) - sumAmounts(typedLines);

  return {
    form,
    lineKeys: fields.map(field => field.id),
    typedLines,
    errorMessages: results.map(result => result.error?.issues[0].message),
    remainderMinor,
    addLine() {
      const amountText =
        remainderMinor > 0 ? formatAmountInput({ amountMinor: remainderMinor, currency }) : '';
      const emptyIndex = lines.findIndex(line => line.amountMinor === '');
      if (amountText !== '' && emptyIndex >= 0) {
        form.setValue(`lines.${emptyIndex}.amountMinor`, amountText, { shouldDirty: true });
      } else {
        append({ ...emptyLine, amountMinor: amountText }, { shouldFocus: false });
      }
    },
    removeLine: remove,
  };
}
