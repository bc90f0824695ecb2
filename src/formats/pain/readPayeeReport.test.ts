import { readPayeeReport } from './readPayeeReport';

const REPORT = `<Document><CstmrPmtStsRpt>
  <OrgnlGrpInfAndSts><GrpSts>RVCM</GrpSts>
    <StsRsnInf><AddtlInf>RVMC Der Name stimmt</AddtlInf><AddtlInf>RVMC fast.</AddtlInf></StsRsnInf>
    <NbOfTxsPerSts><DtldNbOfTxs>2</DtldNbOfTxs><DtldSts>RCVC</DtldSts></NbOfTxsPerSts>
  </OrgnlGrpInfAndSts>
  <OrgnlPmtInfAndSts><TxInfAndSts><OrgnlEndToEndId>E2E-3</OrgnlEndToEndId><TxSts>RVMC</TxSts>
    <StsRsnInf><AddtlInf>Jürgen Schäfer</AddtlInf></StsRsnInf>
  </TxInfAndSts></OrgnlPmtInfAndSts>
</CstmrPmtStsRpt></Document>`;

describe('readPayeeReport', () => {
  it('reads the registered name of a close match', async () => {
    expect((await readPayeeReport(REPORT)).items).toMatchObject([
      { resultCode: 'RVMC', endToEndId: 'E2E-3', registeredName: 'Jürgen Schäfer' },
    ]);
  });

  it('joins the explanation lines of a result', async () => {
    expect((await readPayeeReport(REPORT)).explanations).toEqual({ RVMC: 'Der Name stimmt fast.' });
  });

  it('counts the matches that the report omits', async () => {
    expect((await readPayeeReport(REPORT)).resultCounts).toEqual({ RCVC: 2 });
  });

  it('rejects an unknown result', async () => {
    const result = readPayeeReport(REPORT.replace('<TxSts>RVMC', '<TxSts>RVCM'));

    await expect(result).rejects.toMatchObject({ parameters: { field: 'status', position: 1 } });
  });
});
