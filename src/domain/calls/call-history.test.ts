import { createCall } from '../../../dev/testing/create-call';
import { EMPTY_CALL_HISTORY, mergeCalls } from './call-history';

const FULL_HISTORY = {
  ...EMPTY_CALL_HISTORY,
  entries: Array.from({ length: 4000 }, (_, index) => createCall({ id: `old-${index}` })),
  hiddenIds: ['old-0', 'old-3999'],
};
const NEW_CALL = createCall({ id: 'new', date: '2027-01-09T08:00:00' });

test('drops the oldest call beyond 4,000', () => {
  const { entries } = mergeCalls(FULL_HISTORY, [NEW_CALL]);

  expect([entries.length, entries[0]?.id, entries.at(-1)?.id]).toEqual([4000, 'new', 'old-3998']);
});

test('forgets the hidden id of a dropped call', () => {
  expect(mergeCalls(FULL_HISTORY, [NEW_CALL]).hiddenIds).toEqual(['old-0']);
});

test('drops an active call that the router no longer lists', () => {
  const history = { ...EMPTY_CALL_HISTORY, entries: [createCall({ type: 'active' })] };

  expect(mergeCalls(history, []).entries).toEqual([]);
});
