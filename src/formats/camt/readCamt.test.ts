import { readCamt } from './readCamt';

function buildEntry({ amount = '12.50', status = '<Cd>BOOK</Cd>', details = [] } = {}) {
  return `<Ntry><Amt Ccy="EUR">${amount}</Amt><CdtDbtInd>DBIT</CdtDbtInd><Sts>${status}</Sts>
    <BookgDt><DtTm>2027-01-04T23:30:00-05:00</DtTm></BookgDt>
    <NtryDtls>${details.map(detail => `<TxDtls>${detail}</TxDtls>`).join('')}</NtryDtls></Ntry>`;
}

function buildDocument(...entries) {
  return `<Document><BkToCstmrStmt><Stmt>${entries.join('')}</Stmt></BkToCstmrStmt></Document>`;
}

const buildPurpose = text => `<RmtInf><Ustrd>${text}</Ustrd></RmtInf>`;
const PARTIES =
  '<RltdPties><Dbtr><Nm>Debtor</Nm></Dbtr><Cdtr><Pty><Nm>Creditor</Nm></Pty></Cdtr></RltdPties>';

async function readEntries(values) {
  const [statement] = await readCamt(Buffer.from(buildDocument(buildEntry(values))));
  return statement.entries;
}

describe('readCamt', () => {
  it('reads a debit with its date as written and its creditor', async () => {
    expect(await readEntries({ details: [PARTIES] })).toMatchObject([
      { amountMinor: -1250, bookingDate: '2027-01-04', counterpartyName: 'Creditor' },
    ]);
  });

  it('takes the debtor as the counterparty of a returned direct debit', async () => {
    const details = [`${PARTIES}<RtrInf><Rsn><Cd>AM04</Cd></Rsn></RtrInf>`];

    expect(await readEntries({ details })).toMatchObject([
      { counterpartyName: 'Debtor', returnReason: 'AM04' },
    ]);
  });

  it('reads a batch as one entry without a counterparty', async () => {
    expect(await readEntries({ details: [PARTIES, PARTIES] })).toMatchObject([
      { amountMinor: -1250, counterpartyName: '' },
    ]);
  });

  it.each([
    ['Gebühr für März', 'Gebühr für März'],
    ['M&#228;rz &#x20AC; &amp;lt;', 'März € &lt;'],
    ['<![CDATA[</Ntry> &amp;]]>', '</Ntry> &amp;'],
    ['0042', '0042'],
  ])('reads the UTF-8 text %s', async (markup, purpose) => {
    expect(await readEntries({ details: [buildPurpose(markup)] })).toMatchObject([{ purpose }]);
  });

  it('marks a pending entry', async () => {
    expect(await readEntries({ status: 'PDNG' })).toMatchObject([{ status: 'pending' }]);
  });

  it('leaves out an information entry', async () => {
    expect(await readEntries({ status: 'INFO' })).toEqual([]);
  });

  it('ignores namespace prefixes', async () => {
    const text = buildDocument(buildEntry());

    expect(await readCamt(text.replace(/<(\/?)/g, '<$1ns2:'))).toEqual(await readCamt(text));
  });

  it('names the entry with an invalid amount', async () => {
    const text = buildDocument(buildEntry(), buildEntry({ amount: '1.005' }));

    await expect(readCamt(text)).rejects.toMatchObject({
      parameters: { field: 'amount', unit: 'entry', position: 2 },
    });
  });

  it.each([
    ['formats.truncated', buildDocument(buildEntry()).replace('</Document>', '')],
    ['formats.xmlMalformed', buildDocument(buildEntry()).replace('</Sts>', '</Status>')],
    ['formats.xmlDoctype', `<!DOCTYPE Document [<!ENTITY a "b">]>${buildDocument()}`],
    ['formats.xmlTooDeep', buildDocument('<a>'.repeat(62) + '</a>'.repeat(62))],
    ['formats.wrongFormat', '<Document><Other/></Document>'],
  ])('rejects with %s', async (code, text) => {
    await expect(readCamt(text)).rejects.toMatchObject({ code });
  });
});
