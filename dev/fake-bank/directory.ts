import type { Bank } from '../../src/types/bank';
import { BANK_PROFILES } from './bankProfiles';

/** The in-process transport ignores the origin. The reserved domain never resolves. */
export const IN_PROCESS_ORIGIN = 'https://fake-bank.invalid';

/** Returns the directory entries of the fake banks, which listen at `<origin>/<bank code>`. */
export function listFakeBanks(origin: string = IN_PROCESS_ORIGIN): Bank[] {
  return Object.values(BANK_PROFILES).map(({ code, bic, name }) => ({
    code,
    bic,
    name,
    fintsUrl: `${origin}/${code}`,
    keyAddress: `${origin}/${code}`,
    hbciVersion: '300',
    viaOnlineService: false,
  }));
}
