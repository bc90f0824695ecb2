export const MAX_SEPA_NAME_LENGTH = 70;
export const MAX_SEPA_PURPOSE_LENGTH = 140;
export const MAX_SEPA_REFERENCE_LENGTH = 35;

const UMLAUT_SPELLINGS: Record<string, string> = {
  Ä: 'Ae',
  Ö: 'Oe',
  Ü: 'Ue',
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ß: 'ss',
};

/** Latin letters that Unicode does not split into a base letter and an accent. */
const LETTER_SPELLINGS: Partial<Record<string, string>> = {
  Æ: 'Ae',
  æ: 'ae',
  Đ: 'D',
  đ: 'd',
  ı: 'i',
  Ł: 'L',
  ł: 'l',
  Ø: 'O',
  ø: 'o',
};

const NON_SEPA_PATTERN = /[^A-Za-z0-9/?:().,'+ -]/gu;
/** German banks also accept these characters in names. */
const GERMAN_NAME_CHARACTERS = 'ÄÖÜäöüß&*$%';

/** Phone keyboards replace `'` and `-` with these look-alikes as one types. */
function replaceTypographicCharacters(text: string): string {
  return text.normalize('NFC').replace(/[‘’‚]/g, "'").replace(/[–—]/g, '-').replace(/\s/g, ' ');
}

/** Spells out umlauts and `ß`. Other characters stay, for `findNonSepaCharacters` to report. */
export function transliteratePurpose(text: string): string {
  return replaceTypographicCharacters(text).replace(
    /[ÄÖÜäöüß]/g,
    letter => UMLAUT_SPELLINGS[letter],
  );
}

/** Removes accents but keeps umlauts, which the payee check compares. */
export function transliterateName(text: string): string {
  return replaceTypographicCharacters(text).replace(
    /[^ -~ÄÖÜäöü]/g,
    letter => LETTER_SPELLINGS[letter] ?? letter.normalize('NFD').replace(/[\u0300-\u036f]/g, ''),
  );
}

/** Returns each character of `text` that is outside the SEPA character set, once. */
export function findNonSepaCharacters(text: string): string[] {
  return [...new Set(text.match(NON_SEPA_PATTERN))];
}

export function findInvalidNameCharacters(name: string): string[] {
  return findNonSepaCharacters(name).filter(letter => !GERMAN_NAME_CHARACTERS.includes(letter));
}
