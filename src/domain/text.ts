const GERMAN_LETTER_SPELLINGS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };

/**
 * Returns the form in which search and rules compare text: lower case, `ä` as `ae`, `ß` as `ss`,
 * no accents and single spaces.
 */
export function normaliseText(text: string): string {
  const compactText = text.toLowerCase().replace(/\s+/g, ' ').trim();
  // `normalize` crosses into native code on Hermes, so ASCII text skips it.
  if (!/[^ -~]/.test(compactText)) {
    return compactText;
  }
  return compactText
    .normalize('NFC')
    .replace(/[äöüß]/g, letter => GERMAN_LETTER_SPELLINGS[letter])
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}
