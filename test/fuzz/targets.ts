import { parseAmountInput } from '../../src/domain/money';
import { readGiroCode } from '../../src/formats/girocode/giroCode';
import { OWNER_IBAN } from '../helpers/formatSamples';
import { FILE_TARGETS } from './fileTargets';
import { FINTS_TARGETS } from './fintsTargets';

/** `createSamples` gives valid inputs for `parse`. Binary inputs are strings of one byte per character. */
export const FUZZ_TARGETS = {
  ...FINTS_TARGETS,
  ...FILE_TARGETS,
  girocode: {
    createSamples: () => [
      `BCD\n002\n1\nSCT\n\nKrüger GmbH\n${OWNER_IBAN}\nEUR486.50\n\n\nRechnung`,
    ],
    parse: readGiroCode,
  },
  amount: {
    createSamples: () => ['-1.234,56', '1,234.56', '1 234', '12.34'],
    parse: text => parseAmountInput(text, 'EUR', 'de'),
  },
};
