import {
  findRadioByChannel,
  getSwitchOffWarning,
  isGuestUnavailable,
  type WifiBand,
} from './wifi-band';

const FIRST_RADIO: WifiBand = {
  routerId: 'router-1',
  instance: 1,
  band: '2.4',
  ssid: 'Home',
  enabled: true,
  channel: 5,
};
const SECOND_RADIO: WifiBand = { ...FIRST_RADIO, instance: 2, band: '6', channel: 101 };
const GUEST: WifiBand = { ...FIRST_RADIO, instance: 3, band: 'guest', ssid: 'Guests' };
const BANDS = [FIRST_RADIO, SECOND_RADIO, GUEST];

describe('getSwitchOffWarning', () => {
  test.each([
    ['Home', 'mayBeInUse'],
    [undefined, 'mayBeInUse'],
    ['Office', 'notInUse'],
  ])('for a radio and phoneSsid %s returns %s', (phoneSsid, expectedWarning) => {
    expect(getSwitchOffWarning(FIRST_RADIO, BANDS, phoneSsid)).toBe(expectedWarning);
  });

  test.each([
    ['Guests', 'mayBeInUse'],
    ['Home', undefined],
  ])('for the guest network and phoneSsid %s returns %s', (phoneSsid, expectedWarning) => {
    expect(getSwitchOffWarning(GUEST, BANDS, phoneSsid)).toBe(expectedWarning);
  });

  test('does not count the guest network as a remaining radio', () => {
    expect(getSwitchOffWarning(FIRST_RADIO, [FIRST_RADIO, GUEST], 'Home')).toBe('lastRadio');
  });
});

describe('findRadioByChannel', () => {
  test('ignores the guest network on the same channel', () => {
    expect(findRadioByChannel(BANDS, 5)).toBe(FIRST_RADIO);
  });

  test('returns undefined when two radios have the channel number', () => {
    expect(findRadioByChannel([FIRST_RADIO, { ...SECOND_RADIO, channel: 5 }], 5)).toBeUndefined();
  });
});

test('the guest network is unavailable while every radio is off', () => {
  expect(isGuestUnavailable(GUEST, [{ ...FIRST_RADIO, enabled: false }, GUEST])).toBe(true);
});
