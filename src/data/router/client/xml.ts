import { parse, type TNode } from 'txml/txml';
import { AppError } from '../../../domain/errors';

export type XmlElement = TNode;

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&apos;',
};

export function escapeXml(text: string): string {
  return text.replace(/[&<>"']/g, character => ENTITIES[character] ?? character);
}

function isElement(node: TNode | string): node is TNode {
  return typeof node !== 'string';
}

function getLocalName({ tagName }: XmlElement): string {
  return tagName.slice(tagName.indexOf(':') + 1);
}

function parseNodes(xml: string): (TNode | string)[] {
  try {
    // Surrounding spaces are significant in an SSID or a passphrase.
    return parse(xml, {
      keepWhitespace: true,
      decodeEntities: true,
      selfClosingTags: [],
      skipXmlDeclaration: true,
    });
  } catch {
    // The parser's own message quotes the document, which can hold personal data.
    throw new AppError('unexpectedReply', 'Reply is not well-formed XML');
  }
}

/** Returns the root element. Element names in this module ignore namespace prefixes. */
export function parseXml(xml: string, rootName: string): XmlElement {
  const root = parseNodes(xml)
    .filter(isElement)
    .find(element => getLocalName(element) === rootName);
  // txml accepts a truncated document, so the closing tag is checked here.
  if (!root || !(root.selfClosed || xml.includes(`</${root.tagName}>`))) {
    throw new AppError('unexpectedReply', `Reply has no complete <${rootName}> root element`);
  }
  return root;
}

export function findChildren(parent: XmlElement | undefined, name: string): XmlElement[] {
  return parent?.children.filter(isElement).filter(child => getLocalName(child) === name) ?? [];
}

/** Follows `path` through the first child of each name. */
export function findChild(
  parent: XmlElement | undefined,
  ...path: string[]
): XmlElement | undefined {
  return path.reduce((element, name) => findChildren(element, name)[0], parent);
}

/** Returns the text of the element at `path`, or an empty string when it is absent. */
export function getText(parent: XmlElement | undefined, ...path: string[]): string {
  return (
    findChild(parent, ...path)
      ?.children.filter(node => typeof node === 'string')
      .join('') ?? ''
  );
}

/** Returns the text of each child element by name, in one pass. */
export function getFields(parent: XmlElement | undefined): Record<string, string | undefined> {
  const fields: Record<string, string> = {};
  for (const child of parent?.children ?? []) {
    if (isElement(child)) {
      const [content] = child.children;
      fields[getLocalName(child)] = typeof content === 'string' ? content : '';
    }
  }
  return fields;
}
