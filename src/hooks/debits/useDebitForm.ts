import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { getMandateType, getSequenceType, type MandateType } from '../../domain/debits/mandates';
import { parsePurpose, requireText } from '../../domain/payments/fields';
import { findDebitLimits, getFileLimits } from '../../services/debits/debitLimits';
import type { CollectionRequest } from '../../services/debits/draftCollection';
import { useListDebitLimitsQuery } from '../../store/api/debitsApi';
import type { DebitFormParameters, MandateRecord } from '../../types/mandate';
import type { DateRange } from '../../types/primitives';
import { groupBy } from '../../utils/collections';
import { useFieldSchemas } from '../useFieldSchemas';
import { useFormatters } from '../useFormatters';
import { useAppContext } from '../usePlatform';
import { useSchemaForm } from '../useSchemaForm';

export interface DebitFormValues {
  mandateType: MandateType;
  mandateIds: string[];
  amountSource: 'fees' | 'fixed';
  amount: string;
  purpose: string;
  /** Empty for the earliest date. */
  date: string;
  isFinal: boolean;
}

export type DebitFormOutput = Omit<CollectionRequest, 'accountId'>;

export interface DebitForm {
  form: UseFormReturn<DebitFormValues, unknown, DebitFormOutput>;
  /** Leaves out the members without a fee while the fees are collected. */
  selectedMandates: MandateRecord[];
  /** `undefined` while the bank's lead time loads. */
  dateRange: DateRange | undefined;
}

export function listMandateIds(mandates: readonly MandateRecord[], type: MandateType): string[] {
  return mandates.filter(mandate => getMandateType(mandate) === type).map(({ id }) => id);
}

/** Returns the types among `mandates`, the most frequent first. */
export function listMandateTypes(mandates: readonly MandateRecord[]): MandateType[] {
  return [...groupBy(mandates, getMandateType)]
    .sort(([, left], [, right]) => right.length - left.length)
    .map(([type]) => type);
}

/** A batch starts with all members. A single debit repeats a returned one, or takes the fee. */
function useDefaultValues(
  { kind, mandateId }: DebitFormParameters,
  mandates: readonly MandateRecord[],
): DebitFormValues {
  const { formatAmountInput } = useFormatters();
  const [mandateType] = listMandateTypes(mandates);
  const values = { mandateType, amount: '', purpose: '', date: '', isFinal: false };
  if (kind === 'batchDebit') {
    const hasFees = mandates.some(mandate => mandate.feeMinor !== null);
    return {
      ...values,
      mandateIds: listMandateIds(mandates, mandateType),
      amountSource: hasFees ? 'fees' : 'fixed',
    };
  }
  const mandate = mandates.find(({ id }) => id === mandateId);
  const returned = mandate?.collections[0]?.debitReturn ? mandate.collections[0] : undefined;
  const amountMinor = returned?.amountMinor ?? mandate?.feeMinor;
  return {
    ...values,
    mandateIds: mandate ? [mandate.id] : [],
    amountSource: 'fixed',
    amount: amountMinor ? formatAmountInput({ amountMinor, currency: 'EUR' }) : '',
    purpose: returned?.purpose ?? '',
  };
}

/** `mandates` are the active ones of the account `accountId`, at least one. */
export function useDebitForm(
  parameters: DebitFormParameters,
  accountId: string,
  mandates: readonly MandateRecord[],
): DebitForm {
  const { clock } = useAppContext();
  const { buildParsed, buildPositiveAmount } = useFieldSchemas();
  const form = useSchemaForm(useDefaultValues(parameters, mandates), ({ amountSource }) =>
    z
      .object({
        mandateType: z.custom<MandateType>(),
        mandateIds: z.array(z.string()),
        amountSource: z.enum(['fees', 'fixed']),
        amount: amountSource === 'fixed' ? buildPositiveAmount('EUR') : buildParsed(() => null),
        purpose: buildParsed(text => parsePurpose(requireText(text))),
        date: z.string(),
        isFinal: z.boolean(),
      })
      .transform(({ amount, ...values }): DebitFormOutput => ({ ...values, amountMinor: amount })),
  );

  const hasFixedAmount = form.watch('amountSource') === 'fixed';
  const selectedIds = new Set(form.watch('mandateIds'));
  const selectedMandates = mandates.filter(
    ({ id, feeMinor }) => selectedIds.has(id) && (hasFixedAmount || feeMinor !== null),
  );
  const terms = {
    scheme: (selectedMandates[0] ?? mandates[0]).scheme,
    sequenceType: getSequenceType(selectedMandates, form.watch('isFinal')),
  };
  const { data: allLimits } = useListDebitLimitsQuery();
  const limits =
    allLimits &&
    (findDebitLimits(allLimits, accountId, terms) ?? getFileLimits(clock.getTimestamp()));
  return { form, selectedMandates, dateRange: limits?.dateRange };
}
