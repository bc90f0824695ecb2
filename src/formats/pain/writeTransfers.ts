import { KontorError } from '../../domain/errors';
import type { TransferBlock, TransferDocument } from '../../types/paymentDocument';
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
import { checkOrder, isSepaService } from './checkOrder';
import {
  isRelease2019,
  TRANSFER_VERSIONS,
  type PainVersion,
  type TransferVersion,
} from './painVersions';

interface ServiceDefinition {
  serviceLevel: string;
  localInstrument?: string;
  versions: readonly PainVersion[];
}

const SERVICES: Record<TransferBlock['service'], ServiceDefinition> = {
  sepa: { serviceLevel: 'SEPA', versions: TRANSFER_VERSIONS },
  instant: {
    serviceLevel: 'SEPA',
    localInstrument: 'INST',
    versions: ['pain.001.001.09', 'pain.001.001.03'],
  },
  foreign: { serviceLevel: 'NURG', versions: ['pain.001.001.09'] },
  urgent: { serviceLevel: 'URGP', versions: ['pain.001.001.09'] },
};

const TRANSFER_BUILDER: MessageBuilder<TransferBlock> = {
  messageName: 'CstmrCdtTrfInitn',
  paymentMethod: 'TRF',
  buildTerms(block, version) {
    const { serviceLevel, localInstrument, versions } = SERVICES[block.service];
    if (!versions.includes(version)) {
      const message = `${version} cannot express the service ${block.service}`;
      throw new KontorError('formats.versionUnsupported', message, { version });
    }
    return [
      buildElement('PmtTpInf', [
        buildTextElement('SvcLvl/Cd', serviceLevel),
        buildTextElement('LclInstrm/Cd', localInstrument),
        buildTextElement('CtgyPurp/Cd', block.categoryPurposeCode),
      ]),
      buildTextElement(
        isRelease2019(version) ? 'ReqdExctnDt/Dt' : 'ReqdExctnDt',
        block.requestedDate,
      ),
      buildPartyAndAccount('Dbtr', block.owner, version),
      buildAgent('Dbtr', block.owner, version),
      buildTextElement('ChrgBr', isSepaService(block) ? 'SLEV' : (block.chargeBearer ?? 'SHAR')),
    ];
  },
  buildOrder(order, block, version, location) {
    checkOrder(order, isSepaService(block), location);
    return buildElement('CdtTrfTxInf', [
      buildPaymentId(order),
      buildElement('Amt', [buildAmountElement('InstdAmt', order)]),
      buildTextElement('UltmtDbtr/Nm', order.ultimateDebtorName),
      order.counterparty.bic ? buildAgent('Cdtr', order.counterparty, version) : '',
      buildPartyAndAccount('Cdtr', order.counterparty, version),
      buildTextElement('UltmtCdtr/Nm', order.ultimateCreditorName),
      buildPurpose(order),
    ]);
  },
};

/** Returns a pain.001 document as UTF-8. Texts are escaped, never shortened or transliterated. */
export function writeTransfers(
  transfers: Omit<TransferDocument, 'kind'>,
  options: PainWriteOptions<TransferVersion>,
): Promise<Uint8Array> {
  return writePainDocument(transfers, TRANSFER_BUILDER, options);
}
