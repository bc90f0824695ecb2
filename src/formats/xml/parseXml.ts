import { XMLParser, type EntityDecoderOptions } from 'fast-xml-parser';
import { KontorError } from '../../domain/errors';
import { decodeText, type TextSource } from '../decodeText';
import { indexChildren } from './indexChildren';
import { splitRecords } from './splitRecords';
import { findNode, findText, getChildren, type XmlNode } from './xmlNode';

/** A document whose repeated elements, the records, are parsed one at a time on demand. */
export interface XmlDocument {
  root: XmlNode;
  recordCount: number;
  /** Returns the record for which `reference`, a node below `root`, stands. */
  parseRecord(reference: XmlNode): XmlNode;
}

const PREDEFINED_ENTITIES: Partial<Record<string, string>> = {
  amp: '&',
  apos: "'",
  gt: '>',
  lt: '<',
  quot: '"',
};

function decodeEntity(entity: string, numberSign: string, name: string): string {
  return numberSign
    ? String.fromCodePoint(Number(`0${name}`))
    : (PREDEFINED_ENTITIES[name] ?? entity);
}

/** The parser's default decoder leaves character references such as `&#228;` undecoded. */
const entityDecoder: EntityDecoderOptions = {
  decode: text => (text.includes('&') ? text.replace(/&(#?)(\w+);/g, decodeEntity) : text),
  addInputEntities() {},
  reset() {},
  setExternalEntities() {},
  setXmlVersion() {},
};

const parser = new XMLParser({
  attributeNamePrefix: '@',
  entityDecoder,
  ignoreAttributes: false,
  ignoreDeclaration: true,
  ignorePiTags: true,
  jPath: false,
  parseTagValue: false,
  preserveOrder: true,
  removeNSPrefix: true,
});

function parseFragment(text: string): XmlNode {
  try {
    return indexChildren(parser.parse(text));
  } catch {
    // The parser's own message quotes the document, which must not reach a log.
    throw new KontorError('formats.xmlUnreadable', 'XML parser rejected the document');
  }
}

export async function parseXml(source: TextSource, recordNames: string[]): Promise<XmlDocument> {
  const { outline, records } = await splitRecords(await decodeText(source), recordNames);
  return {
    root: parseFragment(outline),
    recordCount: records.length,
    parseRecord(reference) {
      const fragment = parseFragment(records[Number(findText(reference))]);
      return findNode(fragment, Object.keys(fragment)[0]) ?? '';
    },
  };
}

/** Returns the ISO 20022 messages named `messageName`, also from concatenated documents. */
export function findMessages(xml: XmlDocument, messageName: string): XmlNode[] {
  return getChildren(xml.root, 'Document').flatMap(node => getChildren(node, messageName));
}
