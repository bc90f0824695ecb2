import fc from 'fast-check';
import { KontorError } from '../../src/domain/errors';

export const FUZZ_SEED = 20022;

/** Delimiters and edge cases of the formats that Kontor reads. */
const TOKENS = [
  ...' \n\r\t"\';:+?@<>&,.-/09a\0\xff',
  ...['9'.repeat(20), '@0@', '@99@', '-1', '1e9', '&#x110000;', '<!--', '<![CDATA[', '<Ntry/>'],
  ...['__proto__', '<__proto__/>', 'constructor'],
];

const arbitraryEdit = fc.record({
  offset: fc.noBias(fc.nat()),
  deleteCount: fc.oneof(fc.nat(12), fc.constantFrom(0, 1, 1, 1, Infinity)),
  insertion: fc.oneof(
    fc.constantFrom(...TOKENS),
    fc.uint8Array({ maxLength: 3 }).map(bytes => String.fromCharCode(...bytes)),
  ),
});

function applyEdit(text, { offset, deleteCount, insertion }) {
  const index = offset % (text.length + 1);
  return text.slice(0, index) + insertion + text.slice(index + deleteCount);
}

/** Generates one of `samples` with up to three edits. */
export function buildArbitraryMutation(samples) {
  return fc
    .tuple(fc.constantFrom(...samples), fc.array(arbitraryEdit, { minLength: 1, maxLength: 3 }))
    .map(([sample, edits]) => edits.reduce(applyEdit, sample));
}

/**
 * Generates one of `samples` in which a token or a piece of the sample repeats for `length`
 * characters, which exposes backtracking and other quadratic work.
 */
export function buildArbitraryRepetition(samples, length) {
  return fc
    .tuple(fc.constantFrom(...samples), arbitraryEdit, fc.nat(12), fc.boolean())
    .map(([sample, edit, pieceLength, usesPiece]) => {
      const index = edit.offset % (sample.length + 1);
      const unit = (usesPiece ? sample.slice(index, index + pieceLength) : edit.insertion) || ' ';
      return applyEdit(sample, { ...edit, insertion: unit.repeat(length / unit.length) });
    });
}

/** Returns whether `parse` accepts `text`. Rejects on any error but a `KontorError`. */
export async function checkInput(parse, text) {
  try {
    await parse(text);
    return true;
  } catch (error) {
    if (error instanceof KontorError) {
      return false;
    }
    throw error;
  }
}
