import { readBankCsv } from './readBankCsv';

const HEADER = 'Buchungstag;Name;Betrag';

async function readEntries(lines, options) {
  const { statements } = await readBankCsv(`${lines.join('\n')}\n`, options);
  return statements.flatMap(statement => statement.entries);
}

const readRequest = async lines => (await readBankCsv(lines.join('\n'))).request;

describe('readBankCsv', () => {
  it.each([';', ',', '\t', '|'])(
    'finds the table with the delimiter %j among titles and footers',
    async delimiter => {
      const lines = [
        'Umsätze, Januar',
        '',
        HEADER,
        '05.01.2027;Lidl;"-8,40"',
        '',
        'Summe;;"-8,40"',
        'Erstellt am 09.01.2027',
      ];

      const entries = await readEntries(lines.map(line => line.replaceAll(';', delimiter)));

      expect(entries).toMatchObject([
        { bookingDate: '2027-01-05', counterpartyName: 'Lidl', amountMinor: -840 },
      ]);
    },
  );

  it.each([
    '-1.234,50',
    '-1,234.5',
    '-1234,5 €',
    '−1 234,50',
    "EUR -1'234.50",
    '1.234,50-',
    '(1,234.50)',
    '1234,50 S',
  ])('reads the amount %s', async cell => {
    expect(await readEntries([HEADER, `05.01.2027;A;${cell}`])).toMatchObject([
      { amountMinor: -123_450 },
    ]);
  });

  it.each([
    '15.3.27',
    '2027-03-15 23:59',
    '20270315',
    '15/03/2027',
    '3/15/2027',
    '15. März 2027',
    'Mar 15, 2027',
    '15-Mar-27',
    '46461',
  ])('reads the date %s', async cell => {
    expect(await readEntries([HEADER, `${cell};A;1`])).toMatchObject([
      { bookingDate: '2027-03-15' },
    ]);
  });

  it.each([
    ['debit and credit columns', ['Datum;Soll;Haben', '05.01.2027;3,50;', '06.01.2027;;9']],
    ['an unnamed mark column', ['Datum;Umsatz;', '05.01.2027;3,50;S', '06.01.2027;9;H']],
  ])('takes the sign from %s', async (_description, lines) => {
    expect(await readEntries(lines)).toMatchObject([{ amountMinor: -350 }, { amountMinor: 900 }]);
  });

  it('takes the payee of a debit and the payer of a credit', async () => {
    const entries = await readEntries([
      'Datum;Zahlungspflichtige*r;Zahlungsempfänger*in;Betrag (€)',
      '05.01.27;Erika;Lidl;-1',
      '05.01.27;Firma;Erika;1',
    ]);

    expect(entries.map(entry => entry.counterpartyName)).toEqual(['Lidl', 'Firma']);
  });

  it('takes the currency from the amount heading', async () => {
    expect(await readEntries(['Date,Amount (JPY)', '2027-01-05,500'])).toMatchObject([
      { amountMinor: 500, currency: 'JPY' },
    ]);
  });

  it('rejects a currency cell that is no currency code', async () => {
    await expect(
      readEntries(['Datum;Betrag;Währung', '05.01.2027;1;Dollar']),
    ).rejects.toMatchObject({ parameters: { field: 'currency', position: 2 } });
  });

  it('marks an undated open row as pending', async () => {
    expect(await readEntries([HEADER, 'offen;A;1'])).toMatchObject([
      { status: 'pending', bookingDate: null },
    ]);
  });

  it('reads only the net amounts that change a PayPal balance', async () => {
    const entries = await readEntries([
      'Datum;Brutto;Netto;Auswirkung auf Guthaben',
      '05.01.2027;10,00;9,40;Haben',
      '05.01.2027;-7,00;-7,00;Memo',
    ]);

    expect(entries).toMatchObject([{ amountMinor: 940 }]);
  });

  it('reads multi-line cells across the parser’s chunks', async () => {
    const rows = Array(6000).fill(`05.01.2027;"${'x""\n'.repeat(30)}";"1"`);

    expect(await readEntries([HEADER, ...rows])).toHaveLength(6000);
  });

  it.each([
    ['an invalid amount', '06.01.2027;B;1,2,3', { field: 'amount', position: 4 }],
    ['an invalid date', 'gestern;B;1', { field: 'date', position: 4 }],
    ['a missing date', ';B;1', { field: 'date', position: 4 }],
    ['an unquoted delimiter', '06.01.2027;B;2;1', { lineNumber: 4 }],
    ['an unclosed quote', '06.01.2027;"B;1', { lineNumber: 4 }],
  ])('names the line with %s', async (_description, line, parameters) => {
    await expect(readEntries([HEADER, '05.01.2027;"A\nA";1', line])).rejects.toMatchObject({
      parameters,
    });
  });

  it('rejects a file that ends inside a row', async () => {
    await expect(readBankCsv('Datum;Betrag;Name\n05.01.2027;-9')).rejects.toMatchObject({
      code: 'formats.truncated',
    });
  });
});

describe('readBankCsv with an ambiguous file', () => {
  it.each([
    ['dateOrder', '01/02/2027;A;1', '01/02/2027'],
    ['decimalSeparator', '01.02.2027;A;1.250', '1.250'],
  ])('asks for the %s', async (question, line, value) => {
    expect(await readRequest([HEADER, line])).toMatchObject({
      question,
      example: { lineNumber: 2, value },
    });
  });

  it.each([
    ['1.000', '12.5'],
    ['1,000', '12,5'],
  ])('asks what %s means beside %s', async (value, otherValue) => {
    const lines = [HEADER, `01.02.2027;A;${value}`, `02.02.2027;B;${otherValue}`];

    expect(await readRequest(lines)).toMatchObject({
      question: 'decimalSeparator',
      example: { lineNumber: 2, value },
    });
  });

  it('reads 1.000 as a thousand beside an amount with a decimal comma', async () => {
    const entries = await readEntries([HEADER, '01.02.2027;A;1.000', '02.02.2027;B;12,5']);

    expect(entries).toMatchObject([{ amountMinor: 100_000 }, { amountMinor: 1250 }]);
  });

  it('asks which of two amount columns to use', async () => {
    expect(await readRequest(['Datum;Betrag;Betrag', '01.02.2027;1;2'])).toMatchObject({
      question: 'columns',
    });
  });

  it('offers unknown headings for mapping', async () => {
    expect(await readRequest(['Relevé', 'Jour;Montant', '01.02.2027;1'])).toMatchObject({
      question: 'columns',
      headings: ['Jour', 'Montant'],
    });
  });

  it('applies the user’s mapping to a file without a header', async () => {
    const lines = ['01/02/2027;1.250'];
    const { proposal } = await readRequest(lines);
    const answers = {
      columns: { bookingDate: 0, amount: 1 },
      dateOrder: 'monthFirst',
      decimalSeparator: ',',
    };

    const entries = await readEntries(lines, { mapping: { ...proposal, ...answers } });

    expect(entries).toMatchObject([{ bookingDate: '2027-01-02', amountMinor: 125_000 }]);
  });
});
