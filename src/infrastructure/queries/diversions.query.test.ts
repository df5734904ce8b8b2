import { startTestApp } from '../../../dev/testing/test-app';
import { isCallBlock } from '../../domain/diversions/diversion';
import { diversionsQuery, setDiversionEnabled } from './diversions.query';

const OFFICE_RULE_ID = 3;

async function startWithRules() {
  const context = await startTestApp();
  const { app, router, routerId } = context;
  const diversions = await diversionsQuery.fetch(app, routerId);
  return {
    ...context,
    diversions,
    enableRule: (id: number) =>
      setDiversionEnabled(app, routerId, { diversion: diversions[id]!, enabled: true }),
    listRouterSwitches: () => router.diversions.rules.map(rule => rule.isEnabled),
    listCachedSwitches: () => diversionsQuery.getData(app, routerId)?.map(rule => rule.enabled),
  };
}

test('tells call blocks from diversions', async () => {
  const { diversions } = await startWithRules();

  expect(diversions.map(isCallBlock)).toEqual([false, true, false, false, true]);
});

test('switches only the chosen rule', async () => {
  const { enableRule, listRouterSwitches } = await startWithRules();

  await enableRule(OFFICE_RULE_ID);

  expect(listRouterSwitches()).toEqual([false, false, true, true, true]);
});

test('keeps both of two overlapping writes in the cache', async () => {
  const { enableRule, listCachedSwitches } = await startWithRules();

  await Promise.all([enableRule(0), enableRule(1)]);

  expect(listCachedSwitches()).toEqual([true, true, true, false, true]);
});

test('follows a rule whose id has shifted', async () => {
  const { router, enableRule, listRouterSwitches } = await startWithRules();
  router.diversions.rules.shift();

  await enableRule(OFFICE_RULE_ID);

  expect(listRouterSwitches()).toEqual([false, true, true, true]);
});

test('switches the chosen one of two identical rules', async () => {
  const { router, enableRule, listRouterSwitches } = await startWithRules();
  router.diversions.rules[0] = { ...router.diversions.rules[OFFICE_RULE_ID]! };

  await enableRule(OFFICE_RULE_ID);

  expect(listRouterSwitches()).toEqual([false, false, true, true, true]);
});

test('writes nothing when the rule was edited', async () => {
  const { router, enableRule } = await startWithRules();
  router.diversions.rules[OFFICE_RULE_ID]!.target = '04066969123';

  await expect(enableRule(OFFICE_RULE_ID)).rejects.toMatchObject({ code: 'diversionChanged' });
  expect(router.requests.findByName('SetDeflectionEnable')).toEqual([]);
});

test('updates the cache when the rule was deleted', async () => {
  const { router, enableRule, listCachedSwitches } = await startWithRules();
  router.diversions.rules.shift();

  await expect(enableRule(0)).rejects.toMatchObject({ code: 'diversionChanged' });
  expect(listCachedSwitches()).toEqual([false, true, false, true]);
});

test.each([
  [{ soapFault: 820 }, 'routerRefused'],
  [{ soapFault: 606 }, 'permissionDenied'],
  ['unexpectedDocument', 'outcomeUnknown'],
  ['lostReply', 'outcomeUnknown'],
] as const)('sends one write and keeps the cache after the fault %j', async (fault, code) => {
  const { router, enableRule, listCachedSwitches } = await startWithRules();
  router.faults.inject('SetDeflectionEnable', fault);

  await expect(enableRule(0)).rejects.toMatchObject({ code });
  expect(router.requests.findByName('SetDeflectionEnable')).toHaveLength(1);
  expect(listCachedSwitches()).toEqual([false, false, true, false, true]);
});
