import { createJsonReply } from '../core/http';
import type { RouterCore } from '../core/router-core';

const MAX_ENTRY_COUNT = 500;

export function installSiteLists(
  { web }: RouterCore,
  siteLists: Record<'black' | 'white', string[]>,
): void {
  for (const listtype of ['black', 'white'] as const) {
    const pid = `kids_${listtype}list`;
    web.addPage(pid, {
      right: 'BoxAdmin',
      handleRequest({ fields }) {
        if (!fields.has('apply')) {
          const list = siteLists[listtype].map((url, index) => ({ _node: `url${index}`, url }));
          return createJsonReply({ pid, data: { listtype, list } });
        }
        // A write replaces the list, so one without `urllist` empties it.
        const urls = (fields.get('urllist') ?? '').split(/\r\n?/).filter(Boolean);
        const isValid =
          fields.get('listtype') === listtype &&
          urls.length <= MAX_ENTRY_COUNT &&
          !urls.some(url => /\s/.test(url));
        if (isValid) {
          siteLists[listtype] = urls;
        }
        return createJsonReply({ pid, data: { apply: isValid ? 'ok' : 'valerror' } });
      },
    });
  }
}
