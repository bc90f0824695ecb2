import { readMt940 } from './readMt940';

const HEADER = [':20:STARTUMS', ':25:99990001/4711', ':28C:1'];
const ENTRY = ':61:2701040104D5,NMSCNONREF';

function buildStatement(entryLines, closingLine = ':62F:C270105EUR95,') {
  return [...HEADER, ':60F:C270101EUR100,', ...entryLines, closingLine, '-'].join('\r\n');
}

async function readEntry(...entryLines) {
  const [statement] = await readMt940(buildStatement(entryLines));
  return statement.entries[0];
}

describe('readMt940', () => {
  it('reads the account', async () => {
    const [{ account }] = await readMt940(buildStatement([]));

    expect(account).toEqual({ iban: null, bankCode: '99990001', number: '4711', currency: 'EUR' });
  });

  it.each([
    ['2701011230', '2026-12-30'],
    ['2612310104', '2027-01-04'],
    ['270230', '2027-02-28'],
  ])('books the dates %s on %s', async (dates, expectedDate) => {
    expect((await readEntry(`:61:${dates}D5,NMSC`)).bookingDate).toBe(expectedDate);
  });

  it.each([
    ['C', 550],
    ['D', -550],
    ['RC', -550],
    ['RD', 550],
    ['CR', 550],
    ['RCR', -550],
  ])('reads 5,5 with the mark %s as %i', async (mark, expectedMinor) => {
    expect((await readEntry(`:61:270104${mark}5,5NMSC`)).amountMinor).toBe(expectedMinor);
  });

  it('reads a debit closing balance as negative', async () => {
    const [statement] = await readMt940(buildStatement([], ':62F:D270105EUR7,10'));

    expect(statement.closingBalance).toEqual({
      amountMinor: -710,
      currency: 'EUR',
      date: '2027-01-05',
    });
  });

  it('separates SEPA references from a purpose that breaks inside a subfield marker', async () => {
    const entry = await readEntry(
      ENTRY,
      ':86:105?20EREF+NOTPROVIDED?21MREF+M-7?22SVWZ+Abschlag Strom und Was?2',
      '3ser?32Stadtwerke',
    );

    expect(entry).toMatchObject({
      purpose: 'Abschlag Strom und Wasser',
      mandateId: 'M-7',
      endToEndId: undefined,
      counterpartyName: 'Stadtwerke',
    });
  });

  it('keeps a continuation line that looks like the start of a statement', async () => {
    const entry = await readEntry(ENTRY, ':86:106?202027-01-04T16', ':20:37 Karte');

    expect(entry.purpose).toBe('2027-01-04T16:20:37 Karte');
  });

  it('ignores spaces after a full line', async () => {
    const fullLine = ':86:116?20'.padEnd(65, 'x');

    expect((await readEntry(ENTRY, `${fullLine}  `, 'y')).purpose).toMatch(/xy$/);
  });

  it('reads the reason of a returned direct debit', async () => {
    expect((await readEntry(ENTRY, ':86:109?00RUECKLASTSCHRIFT?34906')).returnReason).toBe('AM04');
  });

  it.each(['\n', '\r', '@@'])('accepts the line end %j', async lineEnd => {
    const text = buildStatement([ENTRY]);

    expect(await readMt940(text.replaceAll('\r\n', lineEnd))).toEqual(await readMt940(text));
  });

  it('separates statements that were joined without a line end', async () => {
    expect(await readMt940(buildStatement([ENTRY]).repeat(2))).toHaveLength(2);
  });

  it('marks the entries of an interim report as pending', async () => {
    const [{ entries }] = await readMt940([...HEADER, ':34F:USD0,', ENTRY].join('\n'));

    expect(entries).toMatchObject([{ status: 'pending', currency: 'USD' }]);
  });

  it('rejects a statement without its closing balance', async () => {
    await expect(readMt940(buildStatement([ENTRY], ''))).rejects.toMatchObject({
      code: 'formats.truncated',
    });
  });

  it('names the line of an unreadable entry', async () => {
    await expect(readEntry(ENTRY, ':61:270104D1.000,50NMSC')).rejects.toMatchObject({
      code: 'formats.fieldInvalid',
      parameters: { unit: 'line', position: 6 },
    });
  });

  it('rejects text without a statement', async () => {
    await expect(readMt940('<html></html>')).rejects.toMatchObject({ code: 'formats.wrongFormat' });
  });
});
