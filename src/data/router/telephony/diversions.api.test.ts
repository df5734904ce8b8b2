import fc from 'fast-check';
import { renderFields, type XmlFields } from '../../../../dev/fake-router/core/xml';
import { parseDiversions } from './diversions.api';

const RULE = {
  DeflectionId: 3,
  Enable: 1,
  Type: 'toVoIP',
  Number: '23125901',
  DeflectionToNumber: '01713920042',
  Mode: 'eBusy',
  Outgoing: '',
  PhonebookID: '',
};

function parseRule(fields: XmlFields = {}) {
  return parseDiversions(
    `<List><Item>${renderFields({ ...RULE, ...fields })}</Item></List>`,
    'router-1',
  )[0];
}

test('parses a rule', () => {
  expect(parseRule()).toEqual({
    id: 3,
    routerId: 'router-1',
    signature: 'toVoIP|23125901|01713920042|eBusy||',
    scope: 'toOwnNumber',
    fromNumber: '23125901',
    toNumber: '01713920042',
    mode: 'busy',
    enabled: true,
  });
});

test('reads the socket number from the type', () => {
  expect(parseRule({ Type: 'fon2', Number: '' })).toMatchObject({
    scope: 'toPhoneSocket',
    fromNumber: '2',
  });
});

test('keeps a rule whose type and mode are unknown', () => {
  expect(parseRule({ Type: 'fromSpam', Mode: 'eLater' })).toMatchObject({
    scope: 'unknown',
    mode: 'unknown',
  });
});

test('skips a rule without an id', () => {
  expect(parseRule({ DeflectionId: '' })).toBeUndefined();
});

test.each(['Type', 'Number', 'DeflectionToNumber', 'Mode', 'Outgoing', 'PhonebookID'])(
  'changes the signature with %s',
  fieldName => {
    expect(parseRule({ [fieldName]: '1' })?.signature).not.toBe(parseRule()?.signature);
  },
);

test('keeps the signature for any id and switch', () => {
  fc.assert(
    fc.property(fc.nat(), fc.boolean(), (DeflectionId, Enable) => {
      expect(parseRule({ DeflectionId, Enable })?.signature).toBe(
        'toVoIP|23125901|01713920042|eBusy||',
      );
    }),
  );
});

test('rejects a truncated list', () => {
  expect(() => parseDiversions('<List><Item></Item>', 'router-1')).toThrow('no complete <List>');
});
