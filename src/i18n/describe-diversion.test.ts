import type { Diversion } from '../domain/diversions/diversion';
import type { Language } from '../domain/settings';
import { createI18n } from './create-i18n';
import { describeDiversion } from './describe-diversion';

const NAME_BY_NUMBER: Record<string, string> = { '01713920042': 'Anna', '02214710140': 'Grandma' };

async function describeRule(fields: Partial<Diversion>, language: Language = 'en') {
  const diversion: Diversion = {
    id: 0,
    routerId: 'router-1',
    signature: '',
    scope: 'all',
    fromNumber: '',
    toNumber: '01713920042',
    mode: 'immediately',
    enabled: true,
    ...fields,
  };
  return describeDiversion((await createI18n(language)).t, diversion, {
    describeNumber: number => NAME_BY_NUMBER[number] ?? number,
    machines: [{ index: 0, routerId: 'router-1', name: 'Family', enabled: true }],
  });
}

test.each<[string, Partial<Diversion>]>([
  ['All calls go to Anna', {}],
  ['Calls from Grandma go to Anna', { scope: 'fromNumber', fromNumber: '02214710140' }],
  ['Calls to 23125901 go to Anna', { scope: 'toOwnNumber', fromNumber: '23125901' }],
  ['Calls to socket FON 2 go to Anna', { scope: 'toPhoneSocket', fromNumber: '2' }],
  ['All calls also ring Anna', { mode: 'parallel' }],
  ['All calls go to answering machine “Family”', { toNumber: '600' }],
  ['All calls go to Answering machine 3', { toNumber: '**602' }],
  ['All calls go to extension 610', { toNumber: '610' }],
  ['Calls from withheld numbers', { scope: 'withheld', mode: 'noSignal', toNumber: '' }],
])('returns "%s"', async (expected, fields) => {
  expect(await describeRule(fields)).toBe(expected);
});

test('builds a German sentence', async () => {
  expect(await describeRule({ scope: 'withheld' }, 'de')).toBe(
    'Anrufe ohne Rufnummer gehen an Anna',
  );
});
