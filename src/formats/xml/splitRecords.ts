import { MAX_XML_DEPTH } from '../../constants/limits';
import { KontorError } from '../../domain/errors';
import { createTimeSlicer } from '../../utils/scheduling';
import { createTruncationError } from '../formatErrors';

export interface SplitDocument {
  /** The document, with the content of each record replaced by its index in `records`. */
  outline: string;
  records: string[];
}

/** A comment, a CDATA section, a processing instruction, or a tag with its slash, name and rest. */
const MARKUP_PATTERN =
  /<(?:!--[^]*?(?:-->|$)|!\[CDATA\[[^]*?(?:\]\]>|$)|\?[^>]*|(\/?)([^\s<>/]*)([^<>]*>?))/;

function createMalformedError(text: string, offset: number): KontorError {
  const lineNumber = text.slice(0, offset).split('\n').length;
  return new KontorError('formats.xmlMalformed', `XML is not well-formed in line ${lineNumber}`, {
    lineNumber,
  });
}

function checkTag(text: string, match: RegExpExecArray, depth: number): void {
  if (match[2].startsWith('!')) {
    throw new KontorError('formats.xmlDoctype', 'XML contains a document type definition');
  }
  if (!match[3].endsWith('>')) {
    const isAtEnd = match.index + match[0].length === text.length;
    throw isAtEnd ? createTruncationError('">"') : createMalformedError(text, match.index);
  }
  if (match[1] === '' && depth >= MAX_XML_DEPTH) {
    throw new KontorError('formats.xmlTooDeep', `XML depth exceeds ${MAX_XML_DEPTH}`, {
      maxDepth: MAX_XML_DEPTH,
    });
  }
}

/**
 * Cuts the elements named `recordNames` out of `text`, because fast-xml-parser cannot pause inside
 * a document. Also checks the nesting, because it accepts unclosed and mismatched tags.
 */
export async function splitRecords(text: string, recordNames: string[]): Promise<SplitDocument> {
  const slicer = createTimeSlicer();
  const pattern = new RegExp(MARKUP_PATTERN, 'g');
  const openNames: string[] = [];
  const outlineParts: string[] = [];
  const records: string[] = [];
  let record: { name: string; depth: number; offset: number } | undefined;
  let outlineOffset = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const name = match[2];
    if (name === undefined) {
      continue;
    }
    checkTag(text, match, openNames.length);
    if (match[1] === '/') {
      if (openNames.pop() !== name) {
        throw createMalformedError(text, match.index);
      }
    } else {
      const localName = record ? '' : name.slice(name.indexOf(':') + 1);
      if (!record && recordNames.includes(localName)) {
        record = { name: localName, depth: openNames.length, offset: match.index };
      }
      if (!match[3].endsWith('/>')) {
        openNames.push(name);
      }
    }
    if (record?.depth === openNames.length) {
      const reference = `<${record.name}>${records.length}</${record.name}>`;
      outlineParts.push(text.slice(outlineOffset, record.offset), reference);
      records.push(text.slice(record.offset, pattern.lastIndex));
      outlineOffset = pattern.lastIndex;
      record = undefined;
      if (slicer.isSliceExpired()) {
        await slicer.yieldToEventLoop();
      }
    }
  }
  if (openNames.length > 0) {
    throw createTruncationError('the closing tag of the root element');
  }
  return { outline: outlineParts.join('') + text.slice(outlineOffset), records };
}
