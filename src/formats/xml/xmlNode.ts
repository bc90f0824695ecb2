/**
 * An element or a text as fast-xml-parser represents it with `preserveOrder`. The first key of an
 * element is its name, and has its children.
 */
export type XmlNode = Partial<Record<string, XmlNode[]>> & {
  ':@'?: Partial<Record<string, string>>;
  '#text'?: string;
};

function getContent(node: XmlNode | undefined): XmlNode[] {
  return (node && node[Object.keys(node)[0]]) ?? [];
}

export function getChildren(node: XmlNode | undefined, name: string): XmlNode[] {
  return getContent(node).filter(child => name in child);
}

function findChild(content: XmlNode[], name: string): XmlNode | undefined {
  for (let index = 0; index < content.length; index++) {
    if (content[index][name]) {
      return content[index];
    }
  }
  return undefined;
}

/** Follows `path`, taking the first child of each name. An empty element counts as absent. */
function followPath(node: XmlNode | undefined, path: string[]): XmlNode | undefined {
  let current = node;
  let content = getContent(node);
  for (let depth = 0; current && depth < path.length; depth++) {
    current = findChild(content, path[depth]);
    content = current?.[path[depth]] ?? [];
  }
  return content.length > 0 ? current : undefined;
}

export function findNode(node: XmlNode | undefined, ...path: string[]): XmlNode | undefined {
  return followPath(node, path);
}

/** Returns the text at `path`, or `undefined` if it is absent or empty. */
export function findText(node: XmlNode | undefined, ...path: string[]): string | undefined {
  const content = getContent(followPath(node, path));
  let text = '';
  for (let index = 0; index < content.length; index++) {
    text += content[index]['#text'] ?? '';
  }
  return text || undefined;
}

export function findAttribute(node: XmlNode | undefined, name: string): string | undefined {
  return node?.[':@']?.[name] || undefined;
}

export function getChildTexts(node: XmlNode | undefined, name: string): string[] {
  return getChildren(node, name).map(child => findText(child) ?? '');
}
