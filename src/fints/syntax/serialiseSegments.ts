import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { KontorError } from '../../domain/errors';
import { concatenateBytes } from '../../utils/concatenateBytes';
import type { Element, Member, Segment, SegmentContent } from './segment';

function removeTrailing<Item>(items: Item[], isEmpty: (item: Item) => boolean): Item[] {
  let length = items.length;
  while (length > 0 && isEmpty(items[length - 1])) {
    length--;
  }
  return items.slice(0, length);
}

/** Throws unless `text` consists of ISO-8859-1 characters, the character set of FinTS. */
export function assertFintsText(text: string): void {
  if (/[\u0100-\uffff]/.test(text)) {
    throw new KontorError('fints.characterUnsupported', 'text is not ISO-8859-1');
  }
}

function serialiseMember(member: Member): Uint8Array[] {
  if (typeof member !== 'string') {
    return [latin1fromString(`@${member.length}@`), member];
  }
  assertFintsText(member);
  return [latin1fromString(member.replace(/[?'+:@]/g, '?$&'))];
}

function serialiseElement(element: Element): Uint8Array[] {
  const [firstMember = '', ...otherMembers] = removeTrailing(element, member => member === '');
  return [
    latin1fromString('+'),
    ...serialiseMember(firstMember),
    ...otherMembers.flatMap(member => [latin1fromString(':'), ...serialiseMember(member)]),
  ];
}

function serialiseSegment(segment: Segment): Uint8Array[] {
  const { code, number, version, referenceNumber } = segment;
  const header = [code, number, version, referenceNumber].filter(value => value !== undefined);
  const elements = removeTrailing(segment.elements, element =>
    element.every(member => member === ''),
  );
  return [
    latin1fromString(header.join(':')),
    ...elements.flatMap(serialiseElement),
    latin1fromString("'"),
  ];
}

/** Escapes text and omits trailing empty members and elements. */
export function serialiseSegments(segments: readonly Segment[]): Uint8Array {
  return concatenateBytes(segments.flatMap(serialiseSegment));
}

export function numberSegments(
  contents: readonly SegmentContent[],
  firstNumber: number,
): Segment[] {
  return contents.map((content, index) => ({ ...content, number: firstNumber + index }));
}
