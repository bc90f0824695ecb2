import { getCountrySpecifications, isSEPACountry, isValidBIC } from 'ibantools';
import type { DocumentOrder, PaymentParty } from '../../types/paymentDocument';
import { KontorError } from '../errors';
import { compactIban, parseIban } from '../iban';
import {
  findInvalidNameCharacters,
  findNonSepaCharacters,
  MAX_SEPA_NAME_LENGTH,
  MAX_SEPA_PURPOSE_LENGTH,
  transliterateName,
  transliteratePurpose,
} from '../sepaText';

function checkText(text: string, invalidCharacters: string[], maxLength: number): string {
  if (invalidCharacters.length > 0) {
    throw new KontorError('payments.charactersInvalid', 'text is outside the SEPA character set', {
      characters: invalidCharacters.join(' '),
    });
  }
  if (text.length > maxLength) {
    throw new KontorError('payments.textTooLong', `text exceeds ${maxLength} characters`, {
      maxLength,
    });
  }
  return text;
}

export function requireText(text: string): string {
  if (text.trim() === '') {
    throw new KontorError('common.required', 'text is empty');
  }
  return text;
}

export function parsePayeeName(text: string): string {
  const name = transliterateName(requireText(text)).trim();
  return checkText(name, findInvalidNameCharacters(name), MAX_SEPA_NAME_LENGTH);
}

export function parsePurpose(text: string): string {
  const purpose = transliteratePurpose(text).trim();
  return checkText(purpose, findNonSepaCharacters(purpose), MAX_SEPA_PURPOSE_LENGTH);
}

export function parseAddressPart(text: string, maxLength: number): string {
  const part = transliteratePurpose(transliterateName(text)).trim();
  return checkText(part, findNonSepaCharacters(part), maxLength);
}

export function parseSepaIban(text: string): string {
  const iban = parseIban(requireText(text));
  if (!isSEPACountry(iban.slice(0, 2))) {
    throw new KontorError(
      'payments.ibanOutsideSepa',
      `country ${iban.slice(0, 2)} is outside SEPA`,
    );
  }
  return iban;
}

/** Text that begins like an IBAN must be one, so that a typing error is not sent as a number. */
export function parseForeignAccount(text: string): Pick<PaymentParty, 'iban' | 'accountNumber'> {
  const accountNumber = compactIban(requireText(text));
  if (getCountrySpecifications()[accountNumber.slice(0, 2)]?.chars) {
    return { iban: parseIban(text) };
  }
  if (!/^[A-Z0-9]{1,34}$/.test(accountNumber)) {
    throw new KontorError('payments.accountNumberInvalid', 'text is not an account number');
  }
  return { accountNumber };
}

export function parseBic(text: string): string {
  const bic = requireText(text).replace(/\s/g, '').toUpperCase();
  if (!isValidBIC(bic)) {
    throw new KontorError('payments.bicInvalid', 'text is not a BIC');
  }
  return bic;
}

export function parseCountryCode(text: string): string {
  const countryCode = text.trim().toUpperCase();
  if (!getCountrySpecifications()[countryCode]) {
    throw new KontorError('payments.countryInvalid', 'text is not an ISO 3166 code');
  }
  return countryCode;
}

/** ISO 11649: `RF`, two mod-97 check digits and up to 21 characters. */
function isCreditorReference(text: string): boolean {
  const digits = [...text.slice(4), ...text.slice(0, 4)]
    .map(letter => parseInt(letter, 36))
    .join('');
  return (
    /^RF\d\d[A-Z0-9]{1,21}$/.test(text) &&
    [...digits].reduce((remainder, digit) => (remainder * 10 + Number(digit)) % 97, 0) === 1
  );
}

/** A `purpose` that is a creditor reference is sent in the structured field. */
export function buildRemittance(
  purpose: string,
): Pick<DocumentOrder, 'purpose' | 'creditorReference'> {
  const creditorReference = purpose.replace(/ /g, '');
  return isCreditorReference(creditorReference) ? { purpose: '', creditorReference } : { purpose };
}

export function getRemittanceText({ purpose, creditorReference }: DocumentOrder): string {
  return creditorReference ?? purpose;
}
