import { createCall } from '../../../dev/testing/create-call';
import { createBlockRule, createPhonebook } from '../../../dev/testing/create-phonebook';
import { CallerDirectory, type CallerSources } from './caller-directory';
import type { CallerLookup } from './caller-lookup';

const FAKE_LOOKUP: CallerLookup = { lookUpNumber: () => ({ city: 'Berlin' }) };
const NUMBER = '03023125103';
const phonebooks = [createPhonebook({ Anna: ['+49 30 23125-103', '0171 3920042'] })];

function createDirectory(sources: CallerSources): CallerDirectory {
  const region = { countryCode: '49', areaCode: '030' };
  return new CallerDirectory({ region, lookup: FAKE_LOOKUP, ...sources });
}

describe('names', () => {
  test.each(['03023125103', '23125103', '00493023125103', '*31#03023125103#'])(
    'matches the caller %s to the contact +49 30 23125-103',
    number => {
      expect(createDirectory({ phonebooks }).findName(number)).toBe('Anna');
    },
  );

  test('does not match the same subscriber number in another city', () => {
    expect(createDirectory({ phonebooks }).findName('04023125103')).toBeUndefined();
  });

  test('does not match a withheld caller to a contact with an empty number', () => {
    const directory = createDirectory({ phonebooks: [createPhonebook({ Arne: [''] })] });

    expect(directory.findName('')).toBeUndefined();
  });

  test('matches an extension to a contact whose number ends in an asterisk', () => {
    const directory = createDirectory({
      phonebooks: [createPhonebook({ Office: ['030 23125*'] })],
    });

    expect(directory.findName('+493023125777')).toBe('Office');
  });

  test('prefers an exact number to a prefix', () => {
    const book = createPhonebook({ Office: ['030 23125*'], Anna: [NUMBER] });

    expect(createDirectory({ phonebooks: [book] }).findName(NUMBER)).toBe('Anna');
  });

  test('takes the name of an earlier call for a number outside the phone book', () => {
    const calls = [
      createCall({ number: NUMBER }),
      createCall({ number: NUMBER, name: 'Pharmacy' }),
    ];

    expect(createDirectory({ calls }).findName(NUMBER)).toBe('Pharmacy');
  });

  test('ignores the names of earlier calls without a lookup', () => {
    const calls = [createCall({ number: NUMBER, name: 'Pharmacy' })];

    expect(createDirectory({ calls, lookup: undefined }).findName(NUMBER)).toBeUndefined();
  });

  test('does not look up a number that is in the phone book', () => {
    const lookUpNumber = jest.fn();

    createDirectory({ phonebooks, lookup: { lookUpNumber } }).identifyCaller(NUMBER);

    expect(lookUpNumber).not.toHaveBeenCalled();
  });

  test('leaves the number unidentified when the lookup fails', () => {
    const lookUpNumber = () => {
      throw new Error('Table is missing');
    };

    const identity = createDirectory({ lookup: { lookUpNumber } }).identifyCaller(NUMBER);

    expect(identity).toEqual({ isBlocked: false });
  });
});

describe('trust', () => {
  test('trusts a contact', () => {
    expect(createDirectory({ phonebooks }).rateTrust(NUMBER)).toEqual({
      trust: 'trusted',
      reason: 'contact',
    });
  });

  test('trusts a number that the household called', () => {
    const calls = [createCall({ type: 'outgoing', number: '23125103' })];

    expect(createDirectory({ calls }).rateTrust(NUMBER)).toEqual({
      trust: 'trusted',
      reason: 'called',
    });
  });

  test('rates a contact under a blocked prefix as spam', () => {
    const directory = createDirectory({ phonebooks, blockRules: [createBlockRule('+4930*')] });

    expect(directory.rateTrust(NUMBER)).toEqual({ trust: 'spam', reason: 'blocked' });
  });

  test('rates a premium-rate number as spam', () => {
    expect(createDirectory({}).rateTrust('09001234567')).toEqual({
      trust: 'spam',
      reason: 'premiumRate',
    });
  });

  test('does not trust a contact whose last call the router refused', () => {
    const calls = [createCall({ type: 'blocked', number: NUMBER })];

    expect(createDirectory({ phonebooks, calls }).rateTrust(NUMBER).reason).toBe('refused');
  });

  test('rates any other number as unknown', () => {
    expect(createDirectory({}).rateTrust(NUMBER).trust).toBe('unknown');
  });
});

describe('missed calls', () => {
  const missedCall = createCall({ number: NUMBER, date: '2027-01-08T09:12:00' });
  const laterCall = createCall({ number: NUMBER, date: '2027-01-08T10:00:00' });

  test.each(['outgoing', 'incoming'] as const)('counts a later %s call as the return', type => {
    const directory = createDirectory({ calls: [{ ...laterCall, type }, missedCall] });

    expect(directory.isUnreturned(missedCall)).toBe(false);
  });

  test('counts a call to another number of the contact as the return', () => {
    const calls = [createCall({ ...laterCall, type: 'outgoing', number: '01713920042' })];

    expect(createDirectory({ phonebooks, calls }).isUnreturned(missedCall)).toBe(false);
  });

  test('does not count an earlier call as the return', () => {
    const calls = [createCall({ type: 'outgoing', number: NUMBER, date: '2027-01-08T09:11:00' })];

    expect(createDirectory({ calls }).isUnreturned(missedCall)).toBe(true);
  });

  test('does not count another missed call as the return', () => {
    expect(createDirectory({ calls: [laterCall] }).isUnreturned(missedCall)).toBe(true);
  });

  test('does not mark a withheld caller', () => {
    expect(createDirectory({}).isUnreturned(createCall({ number: '' }))).toBe(false);
  });
});
