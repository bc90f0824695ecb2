import { getDecimalCount, roundAmount } from '../../domain/money';
import type { CurrencyCode, IsoDate, Money } from '../../types/primitives';
import type { Holding } from '../../types/statement';
import { decodeText, type TextSource } from '../decodeText';
import { buildClampedDate, collapseWhitespace } from '../fieldValues';
import {
  createFieldError,
  createTruncationError,
  createWrongFormatError,
  type SourceLocation,
} from '../formatErrors';
import { mapInSlices, type ProgressOptions } from '../progress';
import { splitSwiftLines } from '../swift/swiftLines';

export interface DepotStatement {
  bankCode: string | null;
  number: string | null;
  date: IsoDate | null;
  /** The depot's value as the bank states it. */
  total: Money | null;
  holdings: Holding[];
}

// SWIFT writes a decimal comma, and `N` for a minus sign.
const TOTAL_PATTERN = /^:19A::HOLP\/\/(N?)([A-Z]{3})(\d+,?\d*) *$/m;
const VALUE_PATTERN = /^:19A::HOLD\/\/(N?)([A-Z]{3})(\d+,?\d*) *$/m;
const QUANTITY_PATTERN = /^:93B::AGGR\/\/[A-Z]{4}\/(N?)(\d+,?\d*) *$/m;
const UNIT_PRICE_PATTERN = /^:90B::[A-Z]{4}\/\/[A-Z]{4}\/([A-Z]{3})(\d+,?\d*)/m;
const PERCENTAGE_PRICE_PATTERN = /^:90A::[A-Z]{4}\/\/PRCT\/(\d+,?\d*)/m;
const PURCHASE_PRICE_PATTERN = /^:70E::HOLD\/\/.*\n2(\d+,?\d*)/m;
const PRICE_DATE_PATTERN = /^:98[AC]::PRIC\/\/(\d{4})(\d\d)(\d\d)/m;
const STATEMENT_DATE_PATTERN = /^:98[AC]::STAT\/\/(\d{4})(\d\d)(\d\d)/m;
const SECURITY_PATTERN = /^:35B:(?:ISIN ?(\w{12}))?\s*(?:\/DE\/(\w{6}))?([^]*?)\n:\d\d[A-Z]:/m;

function parseNumber(digits: string, sign = ''): number {
  return Number((sign === 'N' ? '-' : '') + digits.replace(',', '.'));
}

function convertToMoney(value: number, currency: CurrencyCode): Money {
  return { amountMinor: roundAmount(value * 10 ** getDecimalCount(currency)), currency };
}

function findMoney(text: string, pattern: RegExp): Money | null {
  const match = pattern.exec(text);
  return match && convertToMoney(parseNumber(match[3], match[1]), match[2]);
}

function findDate(text: string, pattern: RegExp): IsoDate | null {
  const match = pattern.exec(text);
  return match && buildClampedDate(Number(match[1]), Number(match[2]), Number(match[3]));
}

function readPrice(block: string): Pick<Holding, 'price' | 'priceCurrency' | 'isPercentagePrice'> {
  const percentageMatch = PERCENTAGE_PRICE_PATTERN.exec(block);
  if (percentageMatch) {
    return { price: parseNumber(percentageMatch[1]), priceCurrency: null, isPercentagePrice: true };
  }
  const match = UNIT_PRICE_PATTERN.exec(block);
  return {
    price: match && parseNumber(match[2]),
    priceCurrency: match && match[1],
    isPercentagePrice: false,
  };
}

function readHolding(
  block: string,
  depotCurrency: CurrencyCode,
  location: SourceLocation,
): Holding {
  const securityMatch = SECURITY_PATTERN.exec(block);
  const quantityMatch = QUANTITY_PATTERN.exec(block);
  if (!securityMatch || !quantityMatch) {
    throw createFieldError(securityMatch ? 'quantity' : 'name', undefined, location);
  }
  const [, isin = null, wkn = null, name] = securityMatch;
  const quantity = parseNumber(quantityMatch[2], quantityMatch[1]);
  const quote = readPrice(block);
  let value = findMoney(block, VALUE_PATTERN);
  if (!value) {
    // Banks state neither a value nor a price for a security that is no longer traded.
    const unitValue = (quote.price ?? 0) / (quote.isPercentagePrice ? 100 : 1);
    value = convertToMoney(quantity * unitValue, quote.priceCurrency ?? depotCurrency);
  }
  const purchasePriceMatch = PURCHASE_PRICE_PATTERN.exec(block);
  return {
    name: collapseWhitespace(name) || (isin ?? wkn ?? ''),
    isin,
    wkn,
    quantity,
    ...quote,
    priceDate: findDate(block, PRICE_DATE_PATTERN),
    purchasePrice: purchasePriceMatch && parseNumber(purchasePriceMatch[1]),
    valueMinor: value.amountMinor,
    currency: value.currency,
  };
}

/** Reads the statement of holdings of one depot. Concatenate its pages first. */
export async function readMt535(
  source: TextSource,
  options: ProgressOptions = {},
): Promise<DepotStatement> {
  const text = splitSwiftLines(await decodeText(source)).join('\n');
  if (!text.includes(':16R:GENL')) {
    throw createWrongFormatError('MT535');
  }
  const blocks = text.split(/^:16R:FIN *$/m).slice(1);
  const lacksHoldings = blocks.length === 0 && !text.includes(':17B::ACTI//N');
  const total = findMoney(text, TOTAL_PATTERN);
  if (text.split(':16R:').length !== text.split(':16S:').length || (lacksHoldings && !total)) {
    throw createTruncationError('the end of the holdings');
  }
  const accountMatch = /^:97A::SAFE\/\/(.{8})\/(\S+)/m.exec(text);
  return {
    bankCode: accountMatch && accountMatch[1],
    number: accountMatch && accountMatch[2],
    date: findDate(text, STATEMENT_DATE_PATTERN),
    total,
    holdings: await mapInSlices(
      blocks,
      (block, position) =>
        readHolding(block, total?.currency ?? 'EUR', { unit: 'entry', position }),
      options,
    ),
  };
}
