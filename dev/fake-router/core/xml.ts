export type XmlFields = Record<string, string | number | boolean | undefined>;

export function escapeText(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;');
}

/** Renders one element for each field. Booleans become 0 and 1; undefined fields are left out. */
export function renderFields(fields: XmlFields): string {
  return Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(
      ([name, value]) =>
        `<${name}>${typeof value === 'string' ? escapeText(value) : Number(value)}</${name}>`,
    )
    .join('');
}
