import {
  ACCEPTED,
  buildBankParameters,
  createScriptedSession,
  formatBinary,
  TEST_ACCOUNT,
} from '../../../test/helpers/scriptedBank';
import { logIn } from '../dialog/logIn';
import { fetchTransactions } from './fetchTransactions';

const ANNOUNCEMENTS =
  "HIKAZS:8:5+1+1+90:J:N'HICAZS:9:1+1+1+0+90:N:N:camt.052.001.02:camt.052.001.08'DIKKUS:10:2+1+1+0+90'";
const STATEMENT_START =
  ':20:A\r\n:25:99999999/1\r\n:60F:C270101EUR9,\r\n:61:270102D1,NTRFNONREF\r\n';
const STATEMENT_END = ':61:270103D2,NTRFNONREF\r\n:62F:C270103EUR6,\r\n-';
const INTERIM_REPORT = ':20:A\r\n:25:99999999/1\r\n:34F:EUR0,\r\n:61:270109D3,NTRFNONREF\r\n-';

const buildCamt = (amount, purpose = 'Test') =>
  formatBinary(
    '<?xml version="1.0" encoding="UTF-8"?><Document><BkToCstmrAcctRpt><Rpt><Ntry>' +
      `<Amt Ccy="EUR">${amount}</Amt><CdtDbtInd>DBIT</CdtDbtInd><Sts>BOOK</Sts>` +
      '<BookgDt><Dt>2027-01-02</Dt></BookgDt>' +
      `<NtryDtls><TxDtls><RmtInf><Ustrd>${purpose}</Ustrd></RmtInf></TxDtls></NtryDtls>` +
      '</Ntry></Rpt></BkToCstmrAcctRpt></Document>',
  );

async function fetchScripted(jobCode, responses, startDate = null) {
  const account = `HIUPD:11:6+1::280:99999999+DE01+user+1+EUR+Muster++++${jobCode}:1'`;
  const parameters = buildBankParameters({ announcements: ANNOUNCEMENTS + account });
  const { session, requests } = createScriptedSession([ACCEPTED, ...responses], { parameters });
  const result = await fetchTransactions(await logIn(session), TEST_ACCOUNT, startDate);
  return { ...result, requests };
}

const listAmounts = entries => entries.map(entry => entry.amountMinor);

describe('fetchTransactions', () => {
  it('reads all pages if the response after the TAN has 3040', async () => {
    const { entries, requests } = await fetchScripted('HKKAZ', [
      "HIRMS:2:2+0030::TAN'HITAN:3:7+4++REF+TAN eingeben'",
      `HIRMS:2:2+3040::Mehr:PAGE?:2'HIKAZ:3:5+${formatBinary(STATEMENT_START)}'`,
      `${ACCEPTED}HIKAZ:3:5+${formatBinary(STATEMENT_END)}'`,
    ]);

    expect(listAmounts(entries)).toEqual([-100, -200]);
    expect(requests[3]).toContain("++PAGE?:2'HKTAN:4:7+4+HKKAZ'");
  });

  it('marks the entries of the pending block', async () => {
    const booked = formatBinary(STATEMENT_START + STATEMENT_END);

    const { entries } = await fetchScripted('HKKAZ', [
      `${ACCEPTED}HIKAZ:3:5+${booked}+${formatBinary(INTERIM_REPORT)}'`,
    ]);

    expect(entries.map(entry => entry.status)).toEqual(['booked', 'booked', 'pending']);
  });

  it('counts a pending block once if every page repeats it', async () => {
    const page = `HIKAZ:3:5+@0@+${formatBinary(INTERIM_REPORT)}'`;

    const { entries } = await fetchScripted('HKKAZ', [
      `HIRMS:2:2+3040::Mehr:2'${page}`,
      ACCEPTED + page,
    ]);

    expect(listAmounts(entries)).toEqual([-300]);
  });

  it('reads every document of a HICAZ', async () => {
    const { entries } = await fetchScripted('HKCAZ', [
      `${ACCEPTED}HICAZ:3:1+DE01+camt+${buildCamt('1.00')}:${buildCamt('2.00')}'`,
    ]);

    expect(listAmounts(entries)).toEqual([-100, -200]);
  });

  it('keeps the umlauts of a UTF-8 document', async () => {
    const { entries } = await fetchScripted('HKCAZ', [
      `${ACCEPTED}HICAZ:3:1+DE01+camt+${buildCamt('1.00', 'Käse für Jörg')}'`,
    ]);

    expect(entries[0].purpose).toBe('Käse für Jörg');
  });

  it('requests one camt version and no more than the retention period', async () => {
    const { requests } = await fetchScripted('HKCAZ', ["HIRMS:2:2+3010::Leer'"], '2020-01-01');

    expect(requests[1]).toContain("+camt.052.001.08+N+20261012+20270109'");
  });

  it('rejects a truncated statement', async () => {
    const result = fetchScripted('HKKAZ', [
      `${ACCEPTED}HIKAZ:3:5+${formatBinary(STATEMENT_START)}'`,
    ]);

    await expect(result).rejects.toMatchObject({ code: expect.stringMatching(/^formats\./) });
  });

  it('reads a card entry with its original amount', async () => {
    const entry = '1:20270102:20270104::50,:USD:D:0,9:45,:EUR:D:SHOP:NEW YORK::::::::J:REF1';

    const { entries } = await fetchScripted('DKKKU', [`${ACCEPTED}DIKKU:3:2+1+++++${entry}'`]);

    expect(entries).toMatchObject([
      {
        amountMinor: -4500,
        counterpartyName: 'SHOP',
        bankReference: 'REF1',
        originalAmount: { amountMinor: -5000, currency: 'USD' },
      },
    ]);
  });
});
