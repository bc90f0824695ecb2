import { KontorError } from '../../domain/errors';
import { findHeader, type TableHeader } from '../csv/findHeader';
import type { TableRow } from '../csv/readTable';

const HEADINGS = {
  reference: [
    'Mandatsreferenz',
    'Mandatsreferenznummer',
    'Mandatsnummer',
    'Mandatsnr',
    'Mandats-ID',
    'Mandat-ID',
    'SEPA-Mandatsreferenz',
    'Mandate reference',
    'Mandate ID',
    'Mandat',
    'Mandate',
    'Referenz',
    'Reference',
  ],
  signedOn: [
    'Mandatsdatum',
    'Datum des Mandats',
    'Mandat vom',
    'Mandat erteilt am',
    'Unterschriftsdatum',
    'Datum der Unterschrift',
    'Unterschrieben am',
    'Mandate date',
    'Signature date',
    'Date of signature',
    'Signed on',
  ],
  iban: ['IBAN', 'IBAN-Nummer', 'IBAN Zahlungspflichtiger', 'Debtor IBAN'],
  bic: ['BIC', 'SWIFT', 'BIC/SWIFT', 'SWIFT-Code'],
  firstName: ['Vorname', 'First name', 'Given name'],
  holderName: [
    'Kontoinhaber',
    'Kontoinhaber/in',
    'Abweichender Kontoinhaber',
    'Zahlungspflichtiger',
    'Zahler',
    'Account holder',
    'Debtor',
    'Payer',
  ],
  name: [
    'Nachname',
    'Familienname',
    'Last name',
    'Surname',
    'Name',
    'Full name',
    'Mitglied',
    'Member',
    'Kunde',
    'Customer',
    'Firma',
    'Company',
  ],
  fee: [
    'Betrag',
    'Amount',
    'Beitrag',
    'Mitgliedsbeitrag',
    'Jahresbeitrag',
    'Quartalsbeitrag',
    'Monatsbeitrag',
    'Fee',
    'Membership fee',
  ],
  scheme: ['Lastschriftart', 'Mandatsart', 'Scheme'],
  lastCollectedOn: [
    'Letzter Einzug',
    'Letzte Lastschrift',
    'Zuletzt eingezogen',
    'Last collection',
    'Last collected',
  ],
};

export type MemberColumn = keyof typeof HEADINGS;

const REQUIRED_COLUMNS = ['iban', 'name', 'reference', 'signedOn'] as const;

/** Throws an error that names a required column that is missing, or one that is repeated. */
export function findMemberHeader(rows: TableRow[]): TableHeader<MemberColumn> {
  const header = findHeader(rows, HEADINGS) ?? { rowIndex: 0, columns: {}, repeatedFields: [] };
  const columns: TableHeader<MemberColumn>['columns'] = { ...header.columns };
  if (columns.firstName === undefined) {
    columns.name ??= columns.holderName;
  }
  const missingColumn = REQUIRED_COLUMNS.find(column => columns[column] === undefined);
  if (missingColumn) {
    throw new KontorError('debits.columnMissing', `column ${missingColumn} is missing`, {
      column: missingColumn,
    });
  }
  const [repeatedColumn] = header.repeatedFields;
  if (repeatedColumn) {
    throw new KontorError('debits.columnRepeated', `column ${repeatedColumn} is repeated`, {
      column: repeatedColumn,
    });
  }
  return { ...header, columns };
}
