import { DomUtils, parseDocument } from 'htmlparser2';

type HtmlElement = ReturnType<typeof DomUtils.getElementsByTagName>[number];

const UNSUBMITTED_INPUT_TYPES = ['submit', 'button', 'reset', 'image', 'file'];

/** Returns the `tagName` elements that have a closing tag, so a truncated one is left out. */
export function parseClosedElements(html: string, tagName: string): HtmlElement[] {
  const closingTag = `</${tagName}>`;
  return DomUtils.getElementsByTagName(
    tagName,
    parseDocument(html, { withEndIndices: true }),
  ).filter(({ endIndex }) => html.endsWith(closingTag, (endIndex ?? 0) + 1));
}

export function findElements(parent: HtmlElement, ...tagNames: string[]): HtmlElement[] {
  return DomUtils.findAll(element => tagNames.includes(element.name), parent.children);
}

/** Returns the attribute of the first descendant that has it. */
export function findAttribute(parent: HtmlElement, name: string): string | undefined {
  return DomUtils.findOne(element => name in element.attribs, parent.children)?.attribs[name];
}

/** Returns the title of the name cell in a row of the web UI's tables. */
export function getRowName(row: HtmlElement): string {
  const cell = findElements(row, 'td').find(({ attribs }) => /\bname\b/.test(attribs.class ?? ''));
  return cell ? (cell.attribs.title ?? DomUtils.textContent(cell)) : '';
}

/** Returns the value that a browser shows in a control, or undefined for an unchecked one. */
export function getControlValue(control: HtmlElement): string | undefined {
  if (control.name === 'select') {
    const options = findElements(control, 'option');
    const option = options.find(({ attribs }) => 'selected' in attribs) ?? options[0];
    return option && (option.attribs.value ?? DomUtils.textContent(option));
  }
  if (control.name === 'textarea') {
    return DomUtils.textContent(control);
  }
  const { type, value } = control.attribs;
  if (type === 'checkbox' || type === 'radio') {
    return 'checked' in control.attribs ? (value ?? 'on') : undefined;
  }
  return value ?? '';
}

export function listControls(form: HtmlElement): HtmlElement[] {
  return findElements(form, 'input', 'select', 'textarea').filter(
    ({ attribs }) => !UNSUBMITTED_INPUT_TYPES.includes(attribs.type ?? ''),
  );
}

/** Returns the names and values that a browser submits. */
export function serializeForm(form: HtmlElement): [name: string, value: string][] {
  return listControls(form).flatMap(control => {
    const { name, disabled } = control.attribs;
    const value = getControlValue(control);
    return name && value !== undefined && disabled === undefined ? [[name, value]] : [];
  });
}
