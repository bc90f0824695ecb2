import { getGermanBankCode } from '../../domain/iban';
import type { Bank } from '../../types/bank';
import { useAppContext } from '../usePlatform';

/** Returns the bank of a complete or partly typed German IBAN. */
export function usePayeeBank(iban: string | undefined): Bank | null {
  const { bankDirectory } = useAppContext();
  const bankCode = getGermanBankCode(iban ?? '');
  return bankCode ? bankDirectory.findBank(bankCode) : null;
}
