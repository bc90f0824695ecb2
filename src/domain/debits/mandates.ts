import type {
  Collection,
  DebitReturn,
  Mandate,
  MandateRecord,
  MandateStatus,
} from '../../types/mandate';
import type { DebitDocumentOrder, DebitTerms } from '../../types/paymentDocument';
import type { IsoDate, Money } from '../../types/primitives';
import { addMonths } from '../dates';
import { KontorError } from '../errors';
import { requireText } from '../payments/fields';
import { findNonSepaCharacters, MAX_SEPA_REFERENCE_LENGTH } from '../sepaText';
import { normaliseText } from '../text';

const MAX_UNUSED_MONTH_COUNT = 36;

/** The reference is printed on the signed mandate, so it is never transliterated. */
export function parseMandateReference(text: string): string {
  const reference = requireText(text).trim();
  const hasMisplacedSlash = /^\/|\/\/|\/$/.test(reference);
  if (
    reference.length > MAX_SEPA_REFERENCE_LENGTH ||
    findNonSepaCharacters(reference).length > 0 ||
    hasMisplacedSlash
  ) {
    throw new KontorError('debits.referenceInvalid', 'text is not a SEPA mandate reference');
  }
  return reference;
}

/** Banks compare mandate references without regard to case. */
export function getReferenceKey(reference: string): string {
  return reference.toUpperCase();
}

function endsMandate({ sequenceType, debitReturn }: Collection): boolean {
  return (sequenceType === 'OOFF' || sequenceType === 'FNAL') && debitReturn === null;
}

function getStatus(mandate: Mandate, collections: Collection[], isExpired: boolean): MandateStatus {
  if (mandate.isRevoked) {
    return 'revoked';
  }
  if (collections.some(endsMandate)) {
    return 'completed';
  }
  return isExpired ? 'expired' : 'active';
}

/** Returns `mandate` with its status on `date`. A returned collection also counts as a use. */
export function buildMandateRecord(
  mandate: Mandate,
  collections: Collection[],
  date: IsoDate,
): MandateRecord {
  const [lastUsedOn] = [
    mandate.signedOn,
    mandate.lastCollectedOn ?? '',
    ...collections.map(collection => collection.date),
  ]
    .sort()
    .reverse();
  const expiresOn = addMonths(lastUsedOn, MAX_UNUSED_MONTH_COUNT);
  return {
    ...mandate,
    status: getStatus(mandate, collections, date > expiresOn),
    expiresOn,
    collections,
  };
}

export function requireActiveMandate({ id, name, status }: MandateRecord): void {
  if (status !== 'active') {
    throw new KontorError('debits.mandateUnusable', `mandate ${id} is ${status}`, { name, status });
  }
}

/** A return stays open until the mandate is collected again or revoked. */
export function findOpenReturn({ collections, isRevoked }: MandateRecord): DebitReturn | null {
  return isRevoked ? null : (collections[0]?.debitReturn ?? null);
}

/**
 * One order has one sequence type. SEPA allows RCUR for a first collection too, so new and
 * existing mandates share an order and its TAN.
 */
export function getSequenceType(
  mandates: readonly MandateRecord[],
  isFinal: boolean,
): DebitTerms['sequenceType'] {
  if (mandates.some(mandate => mandate.isOneOff)) {
    return 'OOFF';
  }
  if (isFinal) {
    return 'FNAL';
  }
  const isFirst = mandates.every(
    mandate => mandate.collections.length === 0 && mandate.lastCollectedOn === null,
  );
  return isFirst ? 'FRST' : 'RCUR';
}

export type MandateType = `${Mandate['scheme']}.${'recurring' | 'oneOff'}`;

/** Only mandates of one type can share an order. */
export function getMandateType({ scheme, isOneOff }: Mandate): MandateType {
  return `${scheme}.${isOneOff ? 'oneOff' : 'recurring'}`;
}

export function buildDebitItem(
  mandate: MandateRecord,
  amountMinor: number,
  purpose: string,
): DebitDocumentOrder {
  const { name, holderName, iban, bic, collections } = mandate;
  const previous =
    collections.find(collection => collection.debitReturn === null) ?? collections[0];
  const hasNewDebtorAccount = previous !== undefined && previous.iban !== iban;
  return {
    counterparty: { name: holderName ?? name, iban, bic: bic ?? undefined },
    ultimateDebtorName: holderName === null ? undefined : name,
    amountMinor,
    currency: 'EUR',
    purpose,
    mandate: {
      id: mandate.reference,
      signatureDate: mandate.signedOn,
      amendment: hasNewDebtorAccount ? { hasNewDebtorAccount } : undefined,
    },
  };
}

export function searchMandates(
  mandates: readonly MandateRecord[],
  searchText: string,
): MandateRecord[] {
  const words = normaliseText(searchText).split(' ');
  return mandates.filter(({ name, holderName, reference, iban }) => {
    const text = normaliseText([name, holderName, reference, iban].join(' '));
    return words.every(word => text.includes(word));
  });
}

export function sortReturnsFirst(mandates: readonly MandateRecord[]): MandateRecord[] {
  return [
    ...mandates.filter(findOpenReturn),
    ...mandates.filter(mandate => !findOpenReturn(mandate)),
  ];
}

export function sumFees(mandates: readonly Mandate[]): Money {
  return {
    amountMinor: mandates.reduce((total, { feeMinor }) => total + (feeMinor ?? 0), 0),
    currency: 'EUR',
  };
}
