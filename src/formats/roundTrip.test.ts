import fc from 'fast-check';
import { Parser } from 'mt940js';
import {
  buildStatementContent,
  buildStatementEntry,
  DIRECT_DEBIT_ENTRY,
} from '../../test/helpers/formatSamples';
import { addDays } from '../domain/dates';
import { sumAmounts } from '../domain/money';
import { writeCamt } from './camt/writeCamt';
import { writeCsv } from './csv/writeCsv';
import { writeMt940 } from './mt940/writeMt940';
import { readBankFile } from './readBankFile';

const PROPERTY_OPTIONS = { seed: 940, numRuns: 60 };
const WRITERS = {
  mt940: entries => writeMt940(buildStatementContent(entries)),
  camt: entries => writeCamt(buildStatementContent(entries), 'camt.053.001.08'),
  csv: entries => writeCsv(entries, 'de'),
};
const FORMATS = Object.keys(WRITERS);

const syntaxToken = fc.constantFrom(
  '\r\n',
  '\n:20:',
  ':61:270101C1,NMSC',
  '-',
  '?32',
  '@@',
  '</Ntry>',
  '&',
  '"',
  ';',
  '=',
  'EREF+',
  ':'.repeat(70),
);
const arbitraryText = fc.string({ unit: fc.oneof(syntaxToken, fc.string({ unit: 'grapheme' })) });
const arbitraryDate = fc.nat(90).map(dayCount => addDays('2026-11-15', dayCount));
const arbitraryEntries = fc.array(
  fc
    .record({
      bookingDate: arbitraryDate,
      valueDate: arbitraryDate,
      amountMinor: fc.integer(),
      counterpartyName: arbitraryText,
      purpose: arbitraryText,
    })
    .map(buildStatementEntry),
);

async function writeAndRead(format, entries) {
  const { statements } = await readBankFile(await WRITERS[format](entries));
  return statements.flatMap(statement => statement.entries);
}

const getDatesAndAmount = entry => [entry.bookingDate, entry.valueDate, entry.amountMinor];

describe('writing and then reading a statement', () => {
  it.each(FORMATS)('keeps dates and amounts in %s, whatever the texts contain', format =>
    fc.assert(
      fc.asyncProperty(arbitraryEntries, async entries => {
        const readEntries = await writeAndRead(format, entries);

        expect(readEntries.map(getDatesAndAmount)).toEqual(entries.map(getDatesAndAmount));
      }),
      PROPERTY_OPTIONS,
    ),
  );

  it.each(['mt940', 'camt'])('keeps every field of a direct debit in %s', async format => {
    expect(await writeAndRead(format, [DIRECT_DEBIT_ENTRY])).toEqual([DIRECT_DEBIT_ENTRY]);
  });

  it.each(FORMATS)('keeps a long purpose in %s', async format => {
    const purpose = 'Rückzahlung für Getränke - Stand 12:20:37. '.repeat(6).trim();

    expect(await writeAndRead(format, [buildStatementEntry({ purpose })])).toMatchObject([
      { purpose },
    ]);
  });

  it('gives mt940js the same entry count and closing balance', () =>
    fc.assert(
      fc.asyncProperty(arbitraryEntries, async entries => {
        const [statement] = new Parser().parse(
          Buffer.from(await WRITERS.mt940(entries)).toString('latin1'),
        );

        expect(statement.transactions).toHaveLength(entries.length);
        expect(Math.round(statement.closingBalance * 100)).toBe(
          buildStatementContent([]).openingBalanceMinor + sumAmounts(entries),
        );
      }),
      PROPERTY_OPTIONS,
    ));
});
