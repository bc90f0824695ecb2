import type { XmlElement, XmlNode } from './xmlNode';

/** A text, or an element whose first key is its name, as the parser gives it with `preserveOrder`. */
type OrderedNode = { [name: string]: OrderedNode[] } & { ':@'?: XmlElement; '#text'?: string };

/** Groups `children` by name. The parser's own pass for this takes a third of its time. */
export function indexChildren(children: OrderedNode[], attributes?: XmlElement): XmlNode {
  let element = attributes;
  let text = '';
  for (const child of children) {
    if (child['#text'] !== undefined) {
      text += child['#text'];
      continue;
    }
    const name = Object.keys(child)[0];
    const node = indexChildren(child[name], child[':@']);
    element ??= {};
    const siblings = element[name];
    if (Array.isArray(siblings)) {
      siblings.push(node);
    } else {
      element[name] = [node];
    }
  }
  if (element && text) {
    element['#text'] = text;
  }
  return element ?? text;
}
