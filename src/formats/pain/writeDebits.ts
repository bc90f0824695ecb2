import { isValidIsoDate } from '../../domain/dates';
import type {
  DebitBlock,
  DebitDocument,
  DebitDocumentOrder,
  MandateAmendment,
} from '../../types/paymentDocument';
import { createFieldError, type SourceLocation } from '../formatErrors';
import { buildAmountElement, buildElement, buildTextElement } from '../xml/buildXml';
import {
  buildAgent,
  buildPartyAndAccount,
  buildPaymentId,
  buildPurpose,
  writePainDocument,
  type MessageBuilder,
  type PainWriteOptions,
} from './buildPainParts';
import { checkOrder, requireReference } from './checkOrder';
import type { DebitVersion } from './painVersions';
import { NEW_DEBTOR_ACCOUNT_CODE } from './readOrder';

function buildCreditorId(creditorId: string): string {
  return buildElement('Id/PrvtId/Othr', [
    buildTextElement('Id', creditorId),
    buildTextElement('SchmeNm/Prtry', 'SEPA'),
  ]);
}

function buildAmendment(amendment: MandateAmendment): string {
  return buildElement('AmdmntInfDtls', [
    buildTextElement('OrgnlMndtId', amendment.originalMandateId),
    buildElement('OrgnlCdtrSchmeId', [
      buildTextElement('Nm', amendment.originalCreditorName),
      amendment.originalCreditorId ? buildCreditorId(amendment.originalCreditorId) : '',
    ]),
    amendment.hasNewDebtorAccount
      ? buildTextElement('OrgnlDbtrAcct/Id/Othr/Id', NEW_DEBTOR_ACCOUNT_CODE)
      : buildTextElement('OrgnlDbtrAcct/Id/IBAN', amendment.originalDebtorIban),
  ]);
}

function buildMandate(mandate: DebitDocumentOrder['mandate'], location: SourceLocation): string {
  if (!isValidIsoDate(mandate.signatureDate)) {
    throw createFieldError('mandateDate', mandate.signatureDate, location);
  }
  const amendment = buildAmendment(mandate.amendment ?? {});
  return buildElement('DrctDbtTx/MndtRltdInf', [
    buildTextElement('MndtId', requireReference('mandateId', mandate.id, location)),
    buildTextElement('DtOfSgntr', mandate.signatureDate),
    buildTextElement('AmdmntInd', String(amendment !== '')),
    amendment,
  ]);
}

const DEBIT_BUILDER: MessageBuilder<DebitBlock> = {
  messageName: 'CstmrDrctDbtInitn',
  paymentMethod: 'DD',
  buildTerms: (block, version, location) => [
    buildElement('PmtTpInf', [
      buildTextElement('SvcLvl/Cd', 'SEPA'),
      buildTextElement('LclInstrm/Cd', block.scheme),
      buildTextElement('SeqTp', block.sequenceType),
      buildTextElement('CtgyPurp/Cd', block.categoryPurposeCode),
    ]),
    buildTextElement('ReqdColltnDt', block.requestedDate),
    buildPartyAndAccount('Cdtr', block.owner, version),
    buildAgent('Cdtr', block.owner, version),
    buildTextElement('ChrgBr', 'SLEV'),
    buildElement('CdtrSchmeId', [
      buildCreditorId(requireReference('creditorId', block.creditorId, location)),
    ]),
  ],
  buildOrder(order, _block, version, location) {
    checkOrder(order, true, location);
    return buildElement('DrctDbtTxInf', [
      buildPaymentId(order),
      buildAmountElement('InstdAmt', order),
      buildMandate(order.mandate, location),
      buildTextElement('UltmtCdtr/Nm', order.ultimateCreditorName),
      buildAgent('Dbtr', order.counterparty, version),
      buildPartyAndAccount('Dbtr', order.counterparty, version),
      buildTextElement('UltmtDbtr/Nm', order.ultimateDebtorName),
      buildPurpose(order),
    ]);
  },
};

/** Returns a pain.008 document as UTF-8. Texts are escaped, never shortened or transliterated. */
export function writeDebits(
  debits: Omit<DebitDocument, 'kind'>,
  options: PainWriteOptions<DebitVersion>,
): Promise<Uint8Array> {
  return writePainDocument(debits, DEBIT_BUILDER, options);
}
