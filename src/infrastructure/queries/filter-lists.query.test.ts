import { startTestFamily } from '../../../dev/testing/test-family';
import { addFilterDomains, filterListQueries, removeFilterEntry } from './filter-lists.query';

const ADDITION = { list: 'black' as const, domains: ['new.example'] };

function createDomains(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `site${index}.example`);
}

test.each(['7590', '7490'] as const)(
  'a %s keeps an entry that was added elsewhere',
  async profile => {
    const { app, routerId, family } = await startTestFamily({ profile });
    await filterListQueries.black.fetch(app, routerId);
    family.siteLists.black = ['Other.example/path?a=1&b'];

    await addFilterDomains(app, routerId, ADDITION);

    expect(family.siteLists.black).toEqual(['Other.example/path?a=1&b', 'new.example']);
  },
);

test('applies both of two overlapping removals', async () => {
  const { app, routerId, family } = await startTestFamily();
  family.siteLists.white = ['a.example', 'b.example'];

  await Promise.all([
    removeFilterEntry(app, routerId, { list: 'white', domain: 'a.example' }),
    removeFilterEntry(app, routerId, { list: 'white', domain: 'b.example' }),
  ]);

  expect(family.siteLists.white).toEqual([]);
});

test('accepts the 500th entry', async () => {
  const { app, routerId, family } = await startTestFamily();
  family.siteLists.black = createDomains(499);

  await addFilterDomains(app, routerId, ADDITION);

  expect(family.siteLists.black).toHaveLength(500);
});

test('refuses the 501st entry', async () => {
  const { app, routerId, family } = await startTestFamily();
  family.siteLists.black = createDomains(500);

  await expect(addFilterDomains(app, routerId, ADDITION)).rejects.toMatchObject({
    code: 'filterListFull',
  });
});

test.each([
  ['unexpectedDocument', 'unexpectedReply'],
  ['truncatedBody', 'unexpectedReply'],
  ['oversizedBody', 'replyTooLarge'],
  ['reset', 'connectionLost'],
] as const)('does not write after a read that ends in %s', async (fault, code) => {
  const { app, router, routerId } = await startTestFamily();
  await filterListQueries.black.fetch(app, routerId);
  router.faults.inject('kids_blacklist', fault);

  await expect(addFilterDomains(app, routerId, ADDITION)).rejects.toMatchObject({ code });

  expect(router.requests.entries.filter(({ fields }) => fields.has('apply'))).toEqual([]);
});

test('has no list on 8.40', async () => {
  const { app, routerId } = await startTestFamily({ profile: '5690' });

  expect(await filterListQueries.black.fetch(app, routerId)).toBeNull();
});
