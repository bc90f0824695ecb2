import {
  findInvalidNameCharacters,
  findNonSepaCharacters,
  transliterateName,
  transliteratePurpose,
} from './sepaText';

describe('SEPA text', () => {
  it('spells out umlauts in a purpose, also decomposed ones', () => {
    expect(transliteratePurpose('Öl für Straße u\u0308')).toBe('Oel fuer Strasse ue');
  });

  it('replaces the look-alikes of phone keyboards', () => {
    expect(transliteratePurpose('Tim’s – Mai')).toBe("Tim's - Mai");
  });

  it('keeps umlauts and removes accents in a name', () => {
    expect(transliterateName('José Müller-Weiß')).toBe('Jose Müller-Weiß');
  });

  it('names each character outside the set once', () => {
    expect(findNonSepaCharacters('5 € + 3 € 🎁')).toEqual(['€', '🎁']);
  });

  it('accepts umlauts and ampersands in a name', () => {
    expect(findInvalidNameCharacters('Müller & Söhne @home')).toEqual(['@']);
  });
});
