import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { parseIban } from '../domain/iban';
import { parseAmountInput, parsePositiveAmountInput } from '../domain/money';
import type { CurrencyCode } from '../types/primitives';
import { useErrorMessage } from './useErrorMessage';
import { useLanguage } from './useFormatters';

type FieldSchema<Value> = z.ZodType<Value, string>;

/** Schemas for the text of a form field, with translated messages. */
export interface FieldSchemas {
  /** Trimmed and not empty. */
  requiredText: FieldSchema<string>;
  /** Compact and checked. */
  iban: FieldSchema<string>;
  /** Minor units, of any sign. */
  buildAmount(currency: CurrencyCode): FieldSchema<number>;
  buildPositiveAmount(currency: CurrencyCode): FieldSchema<number>;
  /** Shows the `KontorError` that the domain function `parse` throws beside the field. */
  buildParsed<Value>(parse: (text: string) => Value): FieldSchema<Value>;
  /** Like `buildParsed`, but an empty field gives `null`. */
  buildOptional<Value>(parse: (text: string) => Value): FieldSchema<Value | null>;
}

export function useFieldSchemas(): FieldSchemas {
  const { t } = useTranslation();
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();

  function buildParsed<Value>(parse: (text: string) => Value): FieldSchema<Value> {
    return z.string().transform((text, context) => {
      try {
        return parse(text);
      } catch (error) {
        context.addIssue(getErrorMessage(error));
        return z.NEVER;
      }
    });
  }

  return {
    requiredText: z.string().trim().min(1, t('errors.required')),
    iban: buildParsed(parseIban),
    buildAmount: currency => buildParsed(text => parseAmountInput(text, currency, language)),
    buildPositiveAmount: currency =>
      buildParsed(text => parsePositiveAmountInput(text, currency, language)),
    buildParsed,
    buildOptional: parse => buildParsed(text => (text.trim() === '' ? null : parse(text))),
  };
}
