import type { PaymentDocument } from '../types/paymentDocument';
import type { AccountStatement } from './accountStatement';
import { readCamt } from './camt/readCamt';
import type { MappingRequest } from './csv/csvMapping';
import { readBankCsv, type CsvOptions } from './csv/readBankCsv';
import { decodeText, type TextSource } from './decodeText';
import { detectFormat } from './detectFormat';
import { readMt940 } from './mt940/readMt940';
import { readPain } from './pain/readPain';

export type BankFile =
  | { kind: 'statements'; format: 'mt940' | 'camt' | 'csv'; statements: AccountStatement[] }
  | { kind: 'payments'; format: 'pain'; payments: PaymentDocument }
  | { kind: 'needsMapping'; format: 'csv'; request: MappingRequest };

/** Reads any file that Kontor can import, whatever its name. */
export async function readBankFile(
  source: TextSource,
  options: CsvOptions = {},
): Promise<BankFile> {
  const text = await decodeText(source);
  const format = detectFormat(text);
  switch (format) {
    case 'mt940':
      return { kind: 'statements', format, statements: await readMt940(text, options) };
    case 'camt':
      return { kind: 'statements', format, statements: await readCamt(text, options) };
    case 'pain':
      return { kind: 'payments', format, payments: await readPain(text, options) };
    case 'csv':
      return { format, ...(await readBankCsv(text, options)) };
  }
}
