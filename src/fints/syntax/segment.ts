/** Unescaped ISO-8859-1 text, or the content of a binary member. An absent member is `''`. */
export type Member = string | Uint8Array;

/** The `:`-separated members of one `+`-separated element. Nested groups are flattened. */
export type Element = Member[];

/** A segment before it is assigned its number in a message. */
export interface SegmentContent {
  code: string;
  version: number;
  /** In a response, the number of the request segment that it answers. */
  referenceNumber?: number;
  /** Excludes the segment header. */
  elements: Element[];
}

export interface Segment extends SegmentContent {
  number: number;
}
