/** The versions that Kontor writes, the preferred one first. */
export const TRANSFER_VERSIONS = ['pain.001.001.09', 'pain.001.001.03', 'pain.001.003.03'] as const;
export const DEBIT_VERSIONS = ['pain.008.001.08', 'pain.008.001.02'] as const;

export type TransferVersion = (typeof TRANSFER_VERSIONS)[number];
export type DebitVersion = (typeof DEBIT_VERSIONS)[number];
export type PainVersion = TransferVersion | DebitVersion;

/** The `requestedDate` of orders that are due at once, and of standing orders. */
export const IMMEDIATE_EXECUTION_DATE = '1999-01-01';

/** The ISO 20022 release of 2019 renamed `BIC`, nested dates and structured addresses. */
export function isRelease2019(version: PainVersion): boolean {
  return version === 'pain.001.001.09' || version === 'pain.008.001.08';
}
