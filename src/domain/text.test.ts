import { normaliseText } from './text';

describe('normaliseText', () => {
  it.each([
    ['ÄRZTE', 'ärzte'],
    ['Straße', 'strasse'],
    ['Mu\u0308ller', 'MUELLER'],
    ['Café  Morgenrot ', 'cafe morgenrot'],
  ])('gives "%s" and "%s" the same form', (left, right) => {
    expect(normaliseText(left)).toBe(normaliseText(right));
  });
});
