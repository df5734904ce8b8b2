export type ListEntry<T> =
  | { kind: 'section'; key: string; section: string }
  | { kind: 'row'; key: string; item: T; isFirst: boolean; isLast: boolean };

/** Flattens items into rows, with a section entry before each run of items of one section. */
export function groupListItems<T>(
  items: T[],
  getKey: (item: T) => string,
  getSection?: (item: T) => string,
): ListEntry<T>[] {
  const sections = items.map(item => getSection?.(item) ?? '');
  const entries: ListEntry<T>[] = [];
  items.forEach((item, index) => {
    const section = sections[index] ?? '';
    const isFirst = section !== sections[index - 1];
    if (isFirst && getSection) {
      entries.push({ kind: 'section', key: `section ${section}`, section });
    }
    entries.push({
      kind: 'row',
      key: getKey(item),
      item,
      isFirst,
      isLast: section !== sections[index + 1],
    });
  });
  return entries;
}
