/** An element as fast-xml-parser represents it: its text, or its children and attributes by name. */
export type XmlNode = string | XmlElement;

export interface XmlElement {
  [name: string]: XmlNode | XmlNode[] | undefined;
}

export function getChildren(node: XmlNode | undefined, name: string): XmlNode[] {
  const children = typeof node === 'object' ? (node[name] ?? []) : [];
  return Array.isArray(children) ? children : [children];
}

/** Follows `path`, taking the first child of each name. */
export function findNode(node: XmlNode | undefined, ...path: string[]): XmlNode | undefined {
  let current = node;
  for (let index = 0; index < path.length; index++) {
    if (typeof current !== 'object') {
      return undefined;
    }
    const child = current[path[index]];
    current = Array.isArray(child) ? child[0] : child;
  }
  return current;
}

/** Returns the text at `path`, or `undefined` if it is absent or empty. `@name` is an attribute. */
export function findText(node: XmlNode | undefined, ...path: string[]): string | undefined {
  const target = findNode(node, ...path);
  const text = typeof target === 'object' ? target['#text'] : target;
  return typeof text === 'string' && text !== '' ? text : undefined;
}

export function getChildTexts(node: XmlNode | undefined, name: string): string[] {
  return getChildren(node, name).map(child => findText(child) ?? '');
}
