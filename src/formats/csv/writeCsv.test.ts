import Papa from 'papaparse';
import { buildStatementEntry } from '../../../test/helpers/formatSamples';
import { readBankCsv } from './readBankCsv';
import { writeCsv } from './writeCsv';

const SPLIT_ENTRY = buildStatementEntry({
  amountMinor: -9000,
  splits: [
    { amountMinor: -6000, categoryName: 'Lebensmittel' },
    { amountMinor: -2000, categoryName: 'Drogerie' },
    { amountMinor: -1000 },
  ],
});

async function writeRows(entry) {
  const text = Buffer.from(await writeCsv([entry], 'de')).toString();
  return Papa.parse(text, { delimiter: ';', header: true, skipEmptyLines: true }).data;
}

async function writeAndRead(entry, language = 'de') {
  return (await readBankCsv(await writeCsv([entry], language))).statements[0].entries;
}

describe('writeCsv', () => {
  it('starts with a byte order mark', async () => {
    expect([...(await writeCsv([], 'de')).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it('writes the lines of a split in place of its entry', async () => {
    expect(await writeRows(SPLIT_ENTRY)).toMatchObject([
      { Betrag: '-60,00', Kategorie: 'Lebensmittel' },
      { Betrag: '-20,00', Kategorie: 'Drogerie' },
      { Betrag: '-10,00', Kategorie: '' },
    ]);
  });

  it.each(['de', 'en'])(
    'writes a split that reads as one entry, with headings in %s',
    async language => {
      expect(await writeAndRead(SPLIT_ENTRY, language)).toMatchObject([{ amountMinor: -9000 }]);
    },
  );

  it.each(['=1+1', '+1', '-1', '@SUM(A1)'])('keeps %s from running as a formula', async purpose => {
    expect(await writeRows(buildStatementEntry({ purpose }))).toMatchObject([
      { Verwendungszweck: `'${purpose}` },
    ]);
  });

  it.each(['=1+1', "'=1", 'a;"b"'])(
    'writes the purpose %s so that it reads unchanged',
    async purpose => {
      expect(await writeAndRead(buildStatementEntry({ purpose }))).toMatchObject([{ purpose }]);
    },
  );

  it('leaves out pending entries', async () => {
    expect(await writeRows(buildStatementEntry({ status: 'pending' }))).toEqual([]);
  });
});
