import { readPayeeReport } from '../formats/pain/readPayeeReport';
import type { StatementEntry } from '../types/statement';
import { readResponse } from './dialog/bankResponse';
import { readUserAccounts } from './dialog/userParameters';
import { readCardStatement } from './jobs/fetchCardTransactions';
import { readCamtPages, readMt940Pages } from './jobs/fetchTransactions';
import { HNVSD } from './security/envelope';
import { HISAL } from './segments/balance';
import { DIKKU, HIKKU } from './segments/creditCard';
import { HIVPP } from './segments/payeeVerification';
import { HICAZ, HIKAZ } from './segments/transactions';
import type { SegmentValues } from './syntax/defineSegment';
import { parseSegments } from './syntax/parseSegments';
import { readTanMethods } from './tan/tanMethods';

export interface TraceSummary {
  returnCodes: string[];
  tanMethodIds: string[];
  accountNumbers: string[];
  balancesMinor: number[];
  payeeResults: string[];
  entries: StatementEntry[];
}

async function readPayeeResults({
  singleResult,
  report,
}: SegmentValues<typeof HIVPP>): Promise<string[]> {
  if (singleResult) {
    return [singleResult.resultCode];
  }
  return report ? (await readPayeeReport(report)).items.map(item => item.resultCode) : [];
}

/** Reads a bank's concatenated PIN/TAN responses with the decoders that a dialog uses. */
export async function readTrace(bytes: Uint8Array): Promise<TraceSummary> {
  const segments = parseSegments(bytes).flatMap(segment =>
    segment.code === HNVSD.code ? parseSegments(HNVSD.decode(segment).data) : segment,
  );
  return {
    returnCodes: readResponse(segments).returnCodes.map(returnCode => returnCode.code),
    tanMethodIds: readTanMethods(segments).map(method => method.id),
    accountNumbers: readUserAccounts(segments).map(account => account.number),
    balancesMinor: HISAL.decodeAll(segments).map(balance => balance.booked.amountMinor),
    payeeResults: (await Promise.all(HIVPP.decodeAll(segments).map(readPayeeResults))).flat(),
    entries: [
      ...(await readMt940Pages(HIKAZ.decodeAll(segments))),
      ...(await readCamtPages(HICAZ.decodeAll(segments))),
      ...readCardStatement([...HIKKU.decodeAll(segments), ...DIKKU.decodeAll(segments)]).entries,
    ],
  };
}
