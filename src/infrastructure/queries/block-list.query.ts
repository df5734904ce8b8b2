import { z } from 'zod';
import { readBack } from '../../data/router/client/read-back';
import type { RouterClient } from '../../data/router/client/router-client';
import {
  addBlockRule,
  fetchBlockList,
  removeBlockRules,
} from '../../data/router/phonebook/block-list.api';
import { AppError } from '../../domain/errors';
import {
  blockRuleSchema,
  coversNumber,
  toBlockPattern,
  type BlockRule,
  type BlockRuleFields,
} from '../../domain/phonebook/block-rule';
import type { Region } from '../../domain/routers/region';
import { defineRouterLock, type AppContext } from '../app-context';
import { regionQuery } from './region.query';
import { defineRouterQuery } from './router-query';

export const blockListQuery = defineRouterQuery({
  name: 'block-list',
  fetchData: fetchBlockList,
  cacheSchema: z.array(blockRuleSchema),
  staleTimeMs: 15 * 60_000,
});

// The router accepts duplicates, so the check for one must not overlap with another write.
const runExclusively = defineRouterLock();

async function changeBlockList(
  app: AppContext,
  routerId: string,
  write: (client: RouterClient, region: Region) => Promise<void>,
): Promise<void> {
  const region = await regionQuery.fetch(app, routerId);
  try {
    await runExclusively(app, routerId, () =>
      app.connections.runOperation(routerId, client => write(client, region)),
    );
  } catch (error) {
    // The write can have taken effect although its reply was lost.
    void blockListQuery.invalidate(app, routerId);
    throw error;
  }
}

async function reloadRules(app: AppContext, client: RouterClient): Promise<BlockRule[]> {
  const rules = await fetchBlockList(client);
  await blockListQuery.setData(app, client.routerId, () => rules);
  return rules;
}

export function blockNumber(
  app: AppContext,
  routerId: string,
  fields: BlockRuleFields,
): Promise<void> {
  return changeBlockList(app, routerId, async (client, region) => {
    const isCovering = (rule: BlockRule) => coversNumber(rule, fields.number, region);
    const existingRule = (await reloadRules(app, client)).find(isCovering);
    if (existingRule) {
      throw new AppError('alreadyBlocked', `Rule ${existingRule.id} already covers the number`, {
        number: existingRule.number,
      });
    }
    await addBlockRule(client, fields);
    await readBack(reloadRules(app, client), rules => rules.some(isCovering));
  });
}

/** Removes every rule for exactly this number or prefix, in whichever spelling. */
export function unblockNumber(app: AppContext, routerId: string, number: string): Promise<void> {
  return changeBlockList(app, routerId, async (client, region) => {
    const isMatching = (rule: BlockRule) =>
      toBlockPattern(rule.number, region) === toBlockPattern(number, region);
    const rules = await reloadRules(app, client);
    await removeBlockRules(client, rules, rules.filter(isMatching));
    await readBack(reloadRules(app, client), remainingRules => !remainingRules.some(isMatching));
  });
}
