import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { Segment } from '../../../src/fints/syntax/segment';
import {
  buildElement,
  buildIsoDocument,
  buildTextElement,
  getIsoNamespace,
} from '../../../src/formats/xml/buildXml';
import type { DocumentOrder } from '../../../src/types/paymentDocument';
import { verifyPayee } from '../data/payees';
import type { JobContext } from '../jobs/job';
import {
  buildReturnCodes,
  buildSegment,
  OrderRejection,
  type Reply,
  type ReturnCode,
} from './reply';
import type { Dialog, Verification } from './state';
import { getBinary, getText } from './values';

const REPORT_VERSION = 'pain.002.001.10';
const TOUCHDOWN = 'vop:1';
const EXPLANATION =
  'Wenn Sie den Auftrag trotzdem freigeben, kann das Geld auf ein Konto gelangen, dessen Inhaber ' +
  'nicht der angegebene Empfänger ist.<br>Ein Anspruch auf Erstattung besteht dann nicht.';

export const REPORT_DESCRIPTOR = getIsoNamespace(REPORT_VERSION);

function isMatch(transfers: DocumentOrder[]): boolean {
  return transfers.every(({ counterparty }) => verifyPayee(counterparty).resultCode === 'RCVC');
}

/** Omits the transfers whose payee matches, as a bank may. */
function buildReport(transfers: DocumentOrder[]): Uint8Array {
  const items = transfers
    .filter(transfer => !isMatch([transfer]))
    .map(({ counterparty, endToEndId }) => {
      const { resultCode, registeredName, reason } = verifyPayee(counterparty);
      return buildElement('TxInfAndSts', [
        buildTextElement('OrgnlEndToEndId', endToEndId ?? 'NOTPROVIDED'),
        buildTextElement('TxSts', resultCode),
        buildTextElement('StsRsnInf/AddtlInf', registeredName ?? reason),
        buildTextElement('OrgnlTxRef/CdtrAcct/Id/IBAN', counterparty.iban),
      ]);
    });
  const report = buildElement('CstmrPmtStsRpt', [
    buildTextElement('OrgnlGrpInfAndSts/GrpSts', items.length === 0 ? 'RCVC' : 'RVCM'),
    buildElement('OrgnlPmtInfAndSts', items),
  ]);
  return utf8fromString(buildIsoDocument(REPORT_VERSION, report));
}

function buildResult({ id, transfers }: Verification, hasReport: boolean): Reply {
  const [{ counterparty }] = transfers;
  const { resultCode, registeredName = '', reason = '' } = verifyPayee(counterparty);
  const result = hasReport
    ? [REPORT_DESCRIPTOR, buildReport(transfers), '']
    : ['', '', [counterparty.iban ?? '', '', registeredName, '', resultCode, reason]];
  const returnCode: ReturnCode = isMatch(transfers)
    ? ['0025', 'Keine Namensabweichung.']
    : ['3090', 'Ergebnis des Namensabgleichs prüfen.'];
  return [
    buildReturnCodes(['0020', 'Namensabgleich ausgeführt.'], returnCode),
    buildSegment('HIVPP', 1, [
      latin1fromString(id),
      '',
      '',
      ...result,
      isMatch(transfers) ? '' : EXPLANATION,
    ]),
  ];
}

/** Answers the HKVPP beside an order. Unless `isConfirmationWaived`, the order is discarded. */
export function startVerification(
  { state, dialog, order }: JobContext,
  transfers: DocumentOrder[],
): { reply: Reply; isConfirmationWaived: boolean } {
  const verification = {
    id: state.createId('VOP'),
    orderContent: JSON.stringify(order.elements),
    transfers,
  };
  const style = dialog.bank.payeeVerification;
  dialog.verification = verification;
  if (style === 'polled') {
    const reply = [
      buildReturnCodes(['3040', 'Es liegen weitere Informationen vor.', TOUCHDOWN]),
      buildSegment('HIVPP', 1, ['', '', latin1fromString(verification.id), '', '', '', '', '1']),
    ];
    return { reply, isConfirmationWaived: false };
  }
  const reply = buildResult(verification, transfers.length > 1);
  if (style === 'waivedOnMatch' && isMatch(transfers)) {
    dialog.verification = null;
    return {
      reply: [buildReturnCodes(['3091', 'VOP-Ausführungsauftrag nicht benötigt.']), ...reply],
      isConfirmationWaived: true,
    };
  }
  return { reply, isConfirmationWaived: false };
}

/** Answers an HKVPP that stands alone. */
export function pollVerification({ verification }: Dialog, poll: Segment): Reply {
  if (verification?.id !== latin1toString(getBinary(poll, 2)) || getText(poll, 4) !== TOUCHDOWN) {
    throw new OrderRejection('9210', 'Polling-ID oder Aufsetzpunkt ungültig.');
  }
  return buildResult(verification, true);
}

/** Answers HKVPA, which must accompany the verified order, byte for byte. */
export function confirmVerification({ dialog, order }: JobContext, confirmation: Segment): Reply {
  const { verification } = dialog;
  if (
    verification?.id !== latin1toString(getBinary(confirmation, 1)) ||
    verification.orderContent !== JSON.stringify(order.elements)
  ) {
    throw new OrderRejection('9210', 'Die VOP-ID passt nicht zum Auftrag.');
  }
  dialog.verification = null;
  return [buildReturnCodes(['0020', 'Ausführungsbestätigung nach Namensabgleich erhalten.'])];
}
