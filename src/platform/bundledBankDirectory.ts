import { getGermanBankCode } from '../domain/iban';
import { normaliseText } from '../domain/text';
import type { Bank } from '../types/bank';
import type { BankDirectory } from './bankDirectory';

interface BankTable {
  urls: string[];
  banks: [code: string, name: string, bic: string, urlIndex: number][];
}

interface SearchEntry {
  bank: Bank;
  /** The normalised name and aliases, each word preceded by a space. */
  searchText: string;
}

interface SearchQuery {
  /** The query as a bank code or BIC. */
  identifier: string;
  words: string[];
}

/** Words that customers use for banks whose registered name is abbreviated or different. */
const NAME_ALIASES: [pattern: RegExp, alias: string][] = [
  [/spk\b|\bksk\b/, 'sparkasse'],
  [/\bvb\b|\bvolksbk\b/, 'volksbank'],
  [/\brb\b|\braiffbk\b/, 'raiffeisenbank'],
  [/^deutsche kreditbank/, 'dkb'],
  [/^hamburger sparkasse/, 'haspa'],
  [/hypovereinsbank/, 'hvb'],
];

/** The data centres that are known to accept keys, by the start of their PIN/TAN address. */
const KEY_ADDRESSES: [urlPrefix: string, keyAddress: string][] = [
  ['https://fints1.atruvia.de/', 'fints1.atruvia.de'],
  ['https://fints2.atruvia.de/', 'fints2.atruvia.de'],
  ['https://fints.commerzbank.de/', 'hbci.commerzbank.de'],
  ['https://hbci-01.hypovereinsbank.de/', 'hbci.hypovereinsbank.de'],
];

function splitWords(text: string): string[] {
  return normaliseText(text)
    .split(/[^a-z0-9]+/)
    .filter(Boolean);
}

function loadBundledBanks(): Bank[] {
  // Required on first use, so that the table is not evaluated at start-up.
  const { urls, banks }: BankTable = require('../data/banks.generated.json');
  const keyAddresses = urls.map(
    url => KEY_ADDRESSES.find(([urlPrefix]) => url.startsWith(urlPrefix))?.[1],
  );
  return banks.map(([code, name, bic, urlIndex]) => ({
    code,
    name,
    bic,
    fintsUrl: urls[urlIndex] ?? null,
    keyAddress: keyAddresses[urlIndex],
    hbciVersion: '300',
    viaOnlineService: false,
  }));
}

function createSearchEntry(bank: Bank): SearchEntry {
  const name = splitWords(bank.name).join(' ');
  const aliases = NAME_ALIASES.filter(([pattern]) => pattern.test(name)).map(([, alias]) => alias);
  return { bank, searchText: ` ${[name, ...aliases].join(' ')} ` };
}

/** Returns 0 if the entry does not match, and a higher score for a better match. */
function scoreEntry({ bank, searchText }: SearchEntry, { identifier, words }: SearchQuery): number {
  if (bank.code === identifier || bank.bic === identifier || bank.bic === `${identifier}XXX`) {
    return 6;
  }
  if (words.every(word => searchText.includes(` ${word}`))) {
    const isNamePrefix = searchText.startsWith(` ${words.join(' ')}`);
    const hasWholeWords = words.every(word => searchText.includes(` ${word} `));
    return 3 + Number(isNamePrefix) + Number(hasWholeWords);
  }
  if (bank.code.startsWith(identifier) || bank.bic.startsWith(identifier)) {
    return 2;
  }
  return words.every(word => searchText.includes(word)) ? 1 : 0;
}

/** Among equal matches, banks with a FinTS address come first, then head offices. */
function scoreBank(bank: Bank): number {
  return (bank.fintsUrl ? 2 : 0) + (bank.bic.endsWith('XXX') ? 1 : 0);
}

/** Returns the bundled directory. `additionalBanks` replace bundled banks with the same code. */
export function createBankDirectory(additionalBanks: readonly Bank[] = []): BankDirectory {
  let bankByCode: Map<string, Bank> | undefined;
  let searchEntries: SearchEntry[] | undefined;

  function getBankByCode(): Map<string, Bank> {
    bankByCode ??= new Map(
      [...loadBundledBanks(), ...additionalBanks].map(bank => [bank.code, bank]),
    );
    return bankByCode;
  }

  return {
    findBank: bankCode => getBankByCode().get(bankCode) ?? null,

    searchBanks(query, maxResultCount) {
      const words = splitWords(query);
      if (words.length === 0) {
        return [];
      }
      const identifier = getGermanBankCode(query) ?? words.join('').toUpperCase();
      searchEntries ??= Array.from(getBankByCode().values(), createSearchEntry);
      return searchEntries
        .map(entry => ({ bank: entry.bank, score: scoreEntry(entry, { identifier, words }) }))
        .filter(match => match.score > 0)
        .sort(
          (first, second) =>
            second.score - first.score || scoreBank(second.bank) - scoreBank(first.bank),
        )
        .slice(0, maxResultCount)
        .map(match => match.bank);
    },
  };
}
