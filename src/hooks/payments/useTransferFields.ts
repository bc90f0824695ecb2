import { z } from 'zod';
import { formatIban, getGermanBankCode } from '../../domain/iban';
import {
  buildRemittance,
  getRemittanceText,
  parseBic,
  parsePayeeName,
  parsePurpose,
  parseSepaIban,
} from '../../domain/payments/fields';
import { transliteratePurpose } from '../../domain/sepaText';
import type { DocumentOrder } from '../../types/paymentDocument';
import { useFieldSchemas } from '../useFieldSchemas';
import { useFormatters } from '../useFormatters';

export type TransferValues = Record<'amount' | 'name' | 'iban' | 'bic' | 'purpose', string>;

/** Every payment form keeps the fields of its transfer under this key. */
export interface TransferFormValues {
  transfer: TransferValues;
}

export interface TransferFields {
  getTransferValues(item: DocumentOrder | undefined): TransferValues;
  transferSchema: z.ZodType<DocumentOrder, TransferValues>;
}

/** Converts between one SEPA transfer and the texts of its fields. */
export function useTransferFields(): TransferFields {
  const schemas = useFieldSchemas();
  const { formatAmountInput } = useFormatters();
  return {
    getTransferValues(item) {
      const { name = '', iban = '', bic = '' } = item?.counterparty ?? {};
      return {
        amount: item?.amountMinor ? formatAmountInput(item) : '',
        name,
        iban: formatIban(iban),
        bic: getGermanBankCode(iban) ? '' : bic,
        purpose: item ? transliteratePurpose(getRemittanceText(item)) : '',
      };
    },
    transferSchema: z
      .object({
        amount: schemas.buildPositiveAmount('EUR'),
        name: schemas.buildParsed(parsePayeeName),
        iban: schemas.buildParsed(parseSepaIban),
        bic: schemas.buildOptional(parseBic),
        purpose: schemas.buildParsed(parsePurpose),
      })
      .transform(({ amount, name, iban, bic, purpose }) => ({
        counterparty: { name, iban, bic: bic ?? undefined },
        amountMinor: amount,
        currency: 'EUR',
        ...buildRemittance(purpose),
      })),
  };
}
