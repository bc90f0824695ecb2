import {
  CHARGE_BEARERS,
  SEQUENCE_TYPES,
  type DebitTerms,
  type DocumentOrder,
  type TransferTerms,
} from '../../types/paymentDocument';
import { createFieldError } from '../formatErrors';
import { findCreditorId } from '../xml/isoValues';
import { findNode } from '../xml/xmlNode';
import { requireReference } from './checkOrder';
import { findInheritedText, type OrderSource } from './readOrder';

export function readTransferTerms(source: OrderSource, order: DocumentOrder): TransferTerms {
  if (findInheritedText(source, 'PmtTpInf', 'LclInstrm', 'Cd') === 'INST') {
    return { service: 'instant' };
  }
  const serviceLevel = findInheritedText(source, 'PmtTpInf', 'SvcLvl', 'Cd');
  const chargeBearer = CHARGE_BEARERS.find(code => code === findInheritedText(source, 'ChrgBr'));
  const fitsSepa = order.currency === 'EUR' && order.counterparty.iban && !chargeBearer;
  if (serviceLevel === 'SEPA' || (!serviceLevel && fitsSepa)) {
    return { service: 'sepa' };
  }
  return { service: serviceLevel === 'URGP' ? 'urgent' : 'foreign', chargeBearer };
}

export function readDebitTerms(source: OrderSource): DebitTerms {
  const { block, order, location } = source;
  // COR1, a CORE debit with a shorter lead time, was merged into CORE in 2016.
  const scheme = findInheritedText(source, 'PmtTpInf', 'LclInstrm', 'Cd')?.replace('COR1', 'CORE');
  if (scheme !== 'CORE' && scheme !== 'B2B') {
    throw createFieldError('scheme', scheme, location);
  }
  const sequenceCode = findInheritedText(source, 'PmtTpInf', 'SeqTp');
  const sequenceType = SEQUENCE_TYPES.find(code => code === sequenceCode);
  if (!sequenceType) {
    throw createFieldError('sequenceType', sequenceCode, location);
  }
  const creditor = findNode(order, 'DrctDbtTx', 'CdtrSchmeId') ?? findNode(block, 'CdtrSchmeId');
  return {
    scheme,
    sequenceType,
    creditorId: requireReference('creditorId', findCreditorId(creditor), location),
  };
}
