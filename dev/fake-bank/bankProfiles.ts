export type BankId = 'musterbank' | 'nordbank' | 'buergerbank';

export interface TanMethodProfile {
  securityFunction: string;
  kind: 'typed' | 'flicker' | 'photo' | 'qr' | 'decoupled';
  name: string;
}

export interface BankProfile {
  id: BankId;
  code: string;
  bic: string;
  name: string;
  tanVersion: 6 | 7;
  tanMethods: TanMethodProfile[];
  /** If there are any, HKTAN must name one of them. */
  tanMediumNames: string[];
  /** Whether the first login of each system ID needs a TAN. */
  requiresLoginTan: boolean;
  /** The method for key files (profile 10) and chip cards (profile 9), if the bank has one. */
  keyMethod?: 'RAH' | 'RDH';
  entriesPerPage: number;
  /** `immediate` and `polled` results always need HKVPA. */
  payeeVerification: 'immediate' | 'polled' | 'waivedOnMatch';
}

/** Which jobs a bank offers, and in which versions, stands with each job in `jobs/`. */
export const BANK_PROFILES: Record<BankId, BankProfile> = {
  musterbank: {
    id: 'musterbank',
    code: '99990001',
    bic: 'MUSTDEF0XXX',
    name: 'Musterbank',
    tanVersion: 7,
    tanMethods: [
      { securityFunction: '940', kind: 'decoupled', name: 'Musterbank App' },
      { securityFunction: '942', kind: 'typed', name: 'smsTAN' },
    ],
    tanMediumNames: [],
    requiresLoginTan: true,
    keyMethod: 'RAH',
    entriesPerPage: 250,
    payeeVerification: 'immediate',
  },
  nordbank: {
    id: 'nordbank',
    code: '99990002',
    bic: 'NORDDEH0XXX',
    name: 'Nordbank',
    tanVersion: 6,
    tanMethods: [{ securityFunction: '902', kind: 'photo', name: 'photoTAN' }],
    tanMediumNames: [],
    requiresLoginTan: false,
    entriesPerPage: 150,
    payeeVerification: 'waivedOnMatch',
  },
  buergerbank: {
    id: 'buergerbank',
    code: '99990003',
    bic: 'BUERDEL0XXX',
    name: 'Bürgerbank Lindental',
    tanVersion: 6,
    tanMethods: [
      { securityFunction: '911', kind: 'flicker', name: 'chipTAN optisch' },
      { securityFunction: '913', kind: 'qr', name: 'chipTAN QR' },
      { securityFunction: '910', kind: 'typed', name: 'chipTAN manuell' },
    ],
    tanMediumNames: ['Karte Kassenwart', 'Karte Vorsitz'],
    requiresLoginTan: true,
    keyMethod: 'RDH',
    entriesPerPage: 100,
    payeeVerification: 'polled',
  },
};
