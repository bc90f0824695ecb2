import fc from 'fast-check';
import {
  AMENDED_DEBIT_DOCUMENT,
  buildStatementContent,
  CREATED_AT,
  DIRECT_DEBIT_ENTRY,
  SALARY_DOCUMENT,
} from '../../test/helpers/formatSamples';
import { MAX_FILE_BYTES } from '../constants/limits';
import { KontorError } from '../domain/errors';
import { readCamt } from './camt/readCamt';
import { writeCamt } from './camt/writeCamt';
import { readBankCsv } from './csv/readBankCsv';
import { writeCsv } from './csv/writeCsv';
import { readMt535 } from './mt535/readMt535';
import { readMt940 } from './mt940/readMt940';
import { writeMt940 } from './mt940/writeMt940';
import { readPain } from './pain/readPain';
import { readPayeeReport } from './pain/readPayeeReport';
import { writeDebits } from './pain/writeDebits';
import { writeTransfers } from './pain/writeTransfers';
import { readBankFile } from './readBankFile';

const PROPERTY_OPTIONS = { seed: 20022, numRuns: 200 };
const CONTENT = buildStatementContent([DIRECT_DEBIT_ENTRY, DIRECT_DEBIT_ENTRY]);
const HOLDINGS = `:16R:GENL\n:16S:GENL\n:16R:FIN\n:35B:ISIN DE000TEST001\nMuster AG
:90B::MRKT//ACTU/EUR20,5\n:93B::AGGR//UNIT/2,\n:16S:FIN`;
const PAYEE_REPORT = `<Document><CstmrPmtStsRpt><OrgnlPmtInfAndSts><TxInfAndSts>
<TxSts>RVNM</TxSts></TxInfAndSts></OrgnlPmtInfAndSts></CstmrPmtStsRpt></Document>`;

const READERS = [
  ['MT940', readMt940, () => writeMt940(CONTENT)],
  ['MT535', readMt535, () => HOLDINGS],
  ['CAMT', readCamt, () => writeCamt(CONTENT, 'camt.053.001.08')],
  ['CSV', readBankCsv, () => writeCsv(CONTENT.entries, 'de')],
  [
    'pain.001',
    readPain,
    () => writeTransfers(SALARY_DOCUMENT, { version: 'pain.001.001.09', createdAt: CREATED_AT }),
  ],
  [
    'pain.008',
    readPain,
    () =>
      writeDebits(AMENDED_DEBIT_DOCUMENT, { version: 'pain.008.001.08', createdAt: CREATED_AT }),
  ],
  ['pain.002', readPayeeReport, () => PAYEE_REPORT],
];

const arbitraryEdit = fc.record({
  offset: fc.nat(),
  deleteCount: fc.nat(12),
  insertion: fc.oneof(
    fc.string({ maxLength: 3 }),
    fc.constantFrom(
      '',
      '\n',
      '"',
      ';',
      '9'.repeat(20),
      '&#x110000;',
      '<__proto__/>',
      '<Ntry/>',
      '<!--',
    ),
  ),
});

function applyEdit(text, { offset, deleteCount, insertion }) {
  const index = offset % (text.length + 1);
  return text.slice(0, index) + insertion + text.slice(index + deleteCount);
}

async function expectValueOrKontorError(result) {
  const foreignError = await result.then(
    () => null,
    error => (error instanceof KontorError ? null : error),
  );
  expect(foreignError).toBeNull();
}

describe.each(READERS)('the %s reader', (_format, readSource, createSample) => {
  it('gives a value or a KontorError for arbitrary bytes', () =>
    fc.assert(
      fc.asyncProperty(fc.uint8Array({ size: 'medium' }), bytes =>
        expectValueOrKontorError(readSource(bytes)),
      ),
      PROPERTY_OPTIONS,
    ));

  it('gives a value or a KontorError for a mutated sample', async () => {
    const sample = Buffer.from(await createSample()).toString('latin1');

    await fc.assert(
      fc.asyncProperty(fc.array(arbitraryEdit, { minLength: 1, maxLength: 3 }), edits =>
        expectValueOrKontorError(readSource(edits.reduce(applyEdit, sample))),
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('readBankFile', () => {
  it.each([
    ['formats.emptyFile', ' \r\n'],
    ['formats.archive', 'PK\u0003\u0004 statements'],
    ['formats.unknownFormat', '%PDF-1.7'],
    ['formats.unknownFormat', '<!DOCTYPE html><html></html>'],
    ['formats.unknownFormat', 'Sehr geehrte Kundin'],
  ])('rejects with %s: %j', async (code, text) => {
    await expect(readBankFile(Buffer.from(text))).rejects.toMatchObject({ code });
  });

  it('refuses a file beyond the size limit', async () => {
    await expect(readBankFile(new Uint8Array(MAX_FILE_BYTES + 1))).rejects.toMatchObject({
      code: 'platform.fileTooLarge',
    });
  });
});
