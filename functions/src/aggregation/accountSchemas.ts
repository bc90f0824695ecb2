import { z } from 'zod';

/** Banks omit an absent value, or send it as `null` or empty. */
const optionalText = z
  .string()
  .nullish()
  .transform(text => text?.trim() || undefined);
const optionalDate = z.iso.date().nullish();
const partyAccountSchema = z.object({ iban: optionalText }).nullish();

/** The amount stays a decimal string; the app converts it to minor units. */
const moneySchema = z.object({ amount: z.string(), currency: z.string().length(3) });

export const accountSchema = z.object({
  resourceId: z.string(),
  currency: z.string().length(3),
  iban: optionalText,
  bic: optionalText,
  name: optionalText,
  product: optionalText,
  ownerName: optionalText,
  cashAccountType: optionalText,
  status: optionalText,
});

export const balanceSchema = z.object({
  balanceType: z.string(),
  balanceAmount: moneySchema,
  creditLimitIncluded: z.boolean().nullish(),
});

export const transactionSchema = z
  .object({
    transactionAmount: moneySchema,
    bookingDate: optionalDate,
    valueDate: optionalDate,
    transactionId: optionalText,
    entryReference: optionalText,
    endToEndId: optionalText,
    mandateId: optionalText,
    creditorId: optionalText,
    creditorName: optionalText,
    creditorAccount: partyAccountSchema,
    debtorName: optionalText,
    debtorAccount: partyAccountSchema,
    remittanceInformationUnstructured: optionalText,
    remittanceInformationUnstructuredArray: z.array(z.string()).nullish(),
  })
  .transform(entry => {
    const isDebit = entry.transactionAmount.amount.startsWith('-');
    return {
      ...entry.transactionAmount,
      bookingDate: entry.bookingDate ?? entry.valueDate ?? null,
      valueDate: entry.valueDate ?? null,
      counterpartyName: (isDebit ? entry.creditorName : entry.debtorName) ?? '',
      counterpartyIban: (isDebit ? entry.creditorAccount : entry.debtorAccount)?.iban,
      purpose:
        entry.remittanceInformationUnstructured ??
        entry.remittanceInformationUnstructuredArray?.join(' ') ??
        '',
      bankReference: entry.entryReference ?? entry.transactionId,
      endToEndId: entry.endToEndId === 'NOTPROVIDED' ? undefined : entry.endToEndId,
      mandateId: entry.mandateId,
      creditorId: entry.creditorId,
    };
  });

export type Account = z.infer<typeof accountSchema>;
export type Money = z.infer<typeof moneySchema>;
export type Transaction = z.infer<typeof transactionSchema>;
