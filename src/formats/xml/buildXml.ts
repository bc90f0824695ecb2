import { formatDecimal } from '../../domain/money';
import type { Money, Timestamp } from '../../types/primitives';

const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
/** XML 1.0 cannot represent control characters and unpaired surrogates, even as references. */
const UNREPRESENTABLE_PATTERN = /[^\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function escapeText(text: string): string {
  return text.replace(/[&<>"]/g, match => ESCAPES[match]).replace(UNREPRESENTABLE_PATTERN, ' ');
}

/** Nests the markup of `children` in the elements of `path` (`A/B`). Without any, returns `''`. */
export function buildElement(path: string, children: readonly string[]): string {
  const content = children.join('');
  return (
    content && path.split('/').reduceRight((inner, name) => `<${name}>${inner}</${name}>`, content)
  );
}

/** Returns `''` if `text` is absent or blank. */
export function buildTextElement(path: string, text: string | null | undefined): string {
  return text ? buildElement(path, [escapeText(text).trim()]) : '';
}

/** Writes the magnitude of the amount: ISO 20022 has no signed amounts. */
export function buildAmountElement(name: string, { amountMinor, currency }: Money): string {
  const amountText = formatDecimal(Math.abs(amountMinor), currency);
  return `<${name} Ccy="${escapeText(currency)}">${amountText}</${name}>`;
}

export function buildCreationTimeElement(timestamp: Timestamp): string {
  return buildTextElement('CreDtTm', `${new Date(timestamp).toISOString().slice(0, 19)}Z`);
}

/** `version` is a message identifier such as `camt.053.001.08`. */
export function getIsoNamespace(version: string): string {
  return `urn:iso:std:iso:20022:tech:xsd:${version}`;
}

export function buildIsoDocument(version: string, message: string): string {
  const declaration = '<?xml version="1.0" encoding="UTF-8"?>';
  return `${declaration}\n<Document xmlns="${getIsoNamespace(version)}">${message}</Document>`;
}
