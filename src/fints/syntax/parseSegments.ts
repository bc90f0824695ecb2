import { latin1toString } from '@exodus/bytes/single-byte.js';
import type { Element, Member, Segment } from './segment';
import { createSyntaxError } from './syntaxError';

const SEGMENT_TERMINATOR = "'".charCodeAt(0);
const ELEMENT_SEPARATOR = '+'.charCodeAt(0);
const MEMBER_SEPARATOR = ':'.charCodeAt(0);
const ESCAPE_CHARACTER = '?'.charCodeAt(0);
const BINARY_MARKER = '@'.charCodeAt(0);

interface Token {
  member: Member;
  /** The offset of the delimiter that follows `member`. */
  endOffset: number;
}

export interface SegmentSpan {
  segment: Segment;
  startOffset: number;
}

function isDelimiter(byte: number): boolean {
  return byte === MEMBER_SEPARATOR || byte === ELEMENT_SEPARATOR || byte === SEGMENT_TERMINATOR;
}

function readText(bytes: Uint8Array, startOffset: number): Token {
  let endOffset = startOffset;
  while (endOffset < bytes.length && !isDelimiter(bytes[endOffset])) {
    endOffset += bytes[endOffset] === ESCAPE_CHARACTER ? 2 : 1;
  }
  const escapedText = latin1toString(bytes.subarray(startOffset, endOffset));
  return { member: escapedText.replace(/\?([^])/g, '$1'), endOffset };
}

function readBinary(bytes: Uint8Array, startOffset: number): Token {
  const markerOffset = bytes.indexOf(BINARY_MARKER, startOffset + 1);
  const lengthText =
    markerOffset < 0 ? '' : latin1toString(bytes.subarray(startOffset + 1, markerOffset));
  if (!/^\d+$/.test(lengthText)) {
    throw createSyntaxError(`binary member at offset ${startOffset} has no length`);
  }
  const endOffset = markerOffset + 1 + Number(lengthText);
  return { member: bytes.subarray(markerOffset + 1, endOffset), endOffset };
}

function buildSegment([header, ...elements]: Element[], endOffset: number): Segment {
  const [, code, number, version, reference] =
    /^\s*([A-Z][A-Z0-9]{2,5}):(\d+):(\d+)(?::(\d*))?$/.exec(header.join(':')) ?? [];
  if (!code) {
    throw createSyntaxError(`segment that ends at offset ${endOffset} has no valid header`);
  }
  return {
    code,
    number: Number(number),
    version: Number(version),
    referenceNumber: reference ? Number(reference) : undefined,
    elements,
  };
}

/** Parses consecutive segments in one pass. Binary members are views of `bytes`, not copies. */
export function parseSegmentSpans(bytes: Uint8Array): SegmentSpan[] {
  const spans: SegmentSpan[] = [];
  let elements: Element[] = [];
  let members: Member[] = [];
  let segmentOffset = 0;
  let offset = 0;

  while (offset < bytes.length) {
    const readMember = bytes[offset] === BINARY_MARKER ? readBinary : readText;
    const { member, endOffset } = readMember(bytes, offset);
    const delimiter = bytes[endOffset];
    if (!isDelimiter(delimiter)) {
      break;
    }
    offset = endOffset + 1;
    members.push(member);
    if (delimiter !== MEMBER_SEPARATOR) {
      elements.push(members);
      members = [];
    }
    if (delimiter === SEGMENT_TERMINATOR) {
      spans.push({ segment: buildSegment(elements, endOffset), startOffset: segmentOffset });
      elements = [];
      segmentOffset = offset;
    }
  }

  if (latin1toString(bytes.subarray(segmentOffset)).trim() !== '') {
    throw createSyntaxError(`segment at offset ${segmentOffset} is not terminated`);
  }
  return spans;
}

export function parseSegments(bytes: Uint8Array): Segment[] {
  return parseSegmentSpans(bytes).map(span => span.segment);
}
