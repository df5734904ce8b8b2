/**
 * The mark: a "b" drawn as a router with its antenna. After a change, run
 * `npx tsx scripts/generate-icons/main.ts` to rewrite the icons of both native projects.
 */
export const APP_MARK = {
  size: 72,
  cornerRadius: 16,
  background: '#1E40AF',
  strokeWidth: 5,
  /** Each path is stroked with round caps and has no fill. */
  strokes: [
    { color: '#FFFFFF', path: 'M19 17V48a7 7 0 0 0 7 7H47a7 7 0 0 0 7 -7V44a7 7 0 0 0 -7 -7H19' },
    { color: '#93C5FD', path: 'M29 21.2a16.5 16.5 0 0 1 22 0M35 27.9a8 8 0 0 1 10 0' },
    { color: '#FBBF24', path: 'M39.5 46H45' },
  ],
};
