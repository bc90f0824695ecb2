import { readMemberList } from './readMemberList';

const HEADER = 'Name;IBAN;Mandatsreferenz;Mandatsdatum;Beitrag\n';
const IBAN = 'DE89370400440532013000';
const ROW = `Jörg Müller;${IBAN};007;15.01.2026;1.096,50\n`;
const MEMBER = {
  name: 'Jörg Müller',
  iban: IBAN,
  reference: '007',
  signedOn: '2026-01-15',
  feeMinor: 1096_50,
};

describe('readMemberList', () => {
  it.each([10_001, 60_000])('refuses %i members', async memberCount => {
    await expect(readMemberList(HEADER + ROW.repeat(memberCount))).rejects.toMatchObject({
      code: 'debits.tooManyMembers',
    });
  });

  it.each([
    ['German headings', HEADER + ROW],
    ['Windows-1252', Buffer.from(HEADER + ROW, 'latin1')],
    ['a title row', `Mitglieder 2027\n\n${HEADER}${ROW}`],
    [
      'English headings and notation',
      `Mandate ID,First name,Surname,IBAN,Signed on,Fee (EUR)\n007,Jörg,Müller,${IBAN},1/15/2026,"1,096.50"`,
    ],
    [
      'a grouped IBAN and a currency sign',
      `${HEADER}Jörg  Müller;de89 3704 0044 0532 0130 00;007;15.1.26;1096,5 €`,
    ],
  ])('reads a list with %s', async (_description, source) => {
    expect((await readMemberList(source)).members).toEqual([MEMBER]);
  });

  it('spells a name in the letters that banks accept', async () => {
    const { members } = await readMemberList(
      HEADER + ROW.replace('Jörg Müller', 'Łucja Çelik-Yılmaz'),
    );

    expect(members[0].name).toBe('Lucja Celik-Yilmaz');
  });

  it('keeps a differing account holder', async () => {
    const { members } = await readMemberList(`Kontoinhaber;${HEADER}Eva Müller;${ROW}`);

    expect(members).toMatchObject([{ name: 'Jörg Müller', holderName: 'Eva Müller' }]);
  });

  it('reports the rows without a mandate', async () => {
    const list = await readMemberList(`${HEADER}Ida Otto;;;;96,00\n${ROW}Summe;;;;1.192,50`);

    expect(list).toEqual({ members: [MEMBER], skippedLineNumbers: [2, 4] });
  });

  it.each([
    ['cellInvalid', 'iban', `Ida Otto;${IBAN.replace('89', '88')};8;15.01.2026;96`],
    ['cellInvalid', 'fee', `Ida Otto;${IBAN};8;15.01.2026;-96`],
    ['cellInvalid', 'fee', `Ida Otto;${IBAN};8;15.01.2026;96 CHF`],
    ['cellInvalid', 'reference', `Ida Otto;${IBAN};Nr_8;15.01.2026;96`],
    ['cellMissing', 'signedOn', `Ida Otto;${IBAN};8;;96`],
    ['cellMissing', 'reference', `Ida Otto;${IBAN};;15.01.2026;96`],
    ['cellAmbiguous', 'signedOn', `Ida Otto;${IBAN};8;01/02/2026;96`],
    ['cellRepeated', 'reference', `Ida Otto;${IBAN};007;15.01.2026;96`],
  ])('reports %s with the line and the column %s', async (code, column, row) => {
    await expect(readMemberList(HEADER + ROW + row)).rejects.toMatchObject({
      code: `debits.${code}`,
      parameters: { lineNumber: 3, column },
    });
  });

  it('names a missing column', async () => {
    await expect(
      readMemberList(`Name;IBAN;Mandatsdatum\nIda Otto;${IBAN};15.01.2026`),
    ).rejects.toMatchObject({ code: 'debits.columnMissing', parameters: { column: 'reference' } });
  });

  it('refuses a row that an unquoted decimal comma has split', async () => {
    const source = `${HEADER}Ida Otto;${IBAN};8;15.01.2026;96,50`.replace(/;/g, ',');

    await expect(readMemberList(source)).rejects.toMatchObject({ code: 'formats.csvColumnCount' });
  });
});
