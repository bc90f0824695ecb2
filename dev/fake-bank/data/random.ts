export interface Random {
  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** FNV-1a. */
export function hashText(text: string): number {
  return [...text].reduce(
    (hash, character) => Math.imul(hash ^ character.charCodeAt(0), 0x01000193) >>> 0,
    0x811c9dc5,
  );
}

/** Returns ten digits that depend on `text` only. */
export function deriveDigits(text: string): string {
  return String(hashText(text)).padStart(10, '0');
}

/** A linear congruential generator, so that equal keys give equal sequences. */
export function createRandom(key: string): Random {
  let state = hashText(key);
  const getInteger = (min: number, max: number): number => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + Math.floor((state / 2 ** 32) * (max - min + 1));
  };
  return { getInteger, pickItem: items => items[getInteger(0, items.length - 1)] };
}
