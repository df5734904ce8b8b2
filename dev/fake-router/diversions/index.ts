import type { RouterCore } from '../core/router-core';
import { renderFields } from '../core/xml';
import { KNOWN_PARTIES, OWN_NUMBERS } from '../sample-household';
import { getItemAt, parseBoolean } from '../soap-arguments';

interface FakeRule {
  type: string;
  number: string;
  target: string;
  mode: string;
  isEnabled: boolean;
}

const { anna, grandma } = KNOWN_PARTIES;

// As on a real router, call blocks stand between the diversions.
const SAMPLE_RULES: FakeRule[] = [
  { type: 'fromAll', number: '', target: anna.number, mode: 'eDelayed', isEnabled: false },
  { type: 'fromAnonymous', number: '', target: '', mode: 'eNoSignal', isEnabled: false },
  {
    type: 'fromNumber',
    number: grandma.number,
    target: anna.number,
    mode: 'eParallelCall',
    isEnabled: true,
  },
  {
    type: 'toVoIP',
    number: OWN_NUMBERS.office,
    target: '601',
    mode: 'eImmediately',
    isEnabled: false,
  },
  { type: 'fromNumber', number: '0900', target: '', mode: 'eNoSignal', isEnabled: true },
];

function renderRule(rule: FakeRule, index: number): string {
  return `<Item>${renderFields({
    DeflectionId: index,
    Enable: rule.isEnabled,
    Type: rule.type,
    Number: rule.number,
    DeflectionToNumber: rule.target,
    Mode: rule.mode,
    Outgoing: '',
    PhonebookID: '',
  })}</Item>`;
}

/** A rule's id is its index in `rules`, so removing a rule shifts the later ids. */
export function installDiversions({ tr064, profile }: RouterCore) {
  const sampleCount = profile.osVersion < 8 ? 2 : SAMPLE_RULES.length;
  const diversions = { rules: SAMPLE_RULES.slice(0, sampleCount).map(rule => ({ ...rule })) };

  tr064.addAction('X_AVM-DE_OnTel:1', 'GetDeflections', {
    right: 'Phone',
    handleAction: () => ({
      NewDeflectionList: `<List>${diversions.rules.map(renderRule).join('')}</List>`,
    }),
  });
  tr064.addAction('X_AVM-DE_OnTel:1', 'SetDeflectionEnable', {
    right: 'Phone',
    inputs: ['NewDeflectionId', 'NewEnable'],
    isWrite: true,
    handleAction({ NewDeflectionId, NewEnable }) {
      getItemAt(diversions.rules, NewDeflectionId).isEnabled = parseBoolean(NewEnable);
    },
  });
  return diversions;
}
