export const GROW = { flex: 1 };
export const FILL_COLUMN = { flex: 1, width: 'match_parent' } as const;
export const FULL_ROW = {
  width: 'match_parent',
  flexDirection: 'row',
  alignItems: 'center',
} as const;
export const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;
