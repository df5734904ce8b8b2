import fc from 'fast-check';
import { smartDeviceSchema } from '../../../domain/smart-home/smart-device';
import { escapeXml } from '../client/xml';
import { parseDeviceList } from './device-list-parser';
import { encodeTarget } from './thermostat-codec';

const MASKS = {
  parent: 1,
  thermostat: 320,
  socket: 35712,
  lamp: 106500,
  blind: 335888,
  meter: 8322,
  detector: 8208,
};

function createEntry(mask: number | string, content = '', ain = '01234 0000001', id = 16): string {
  return `<device identifier="${ain}" id="${id}" functionbitmask="${mask}" productname="Product"><present>1</present>${content}</device>`;
}

/** A unit of the entry with the default id. */
function createUnit(mask: number, content: string, unitNumber = 1): string {
  const unitInfo = '<etsiunitinfo><etsideviceid>16</etsideviceid></etsiunitinfo>';
  return createEntry(mask, content + unitInfo, `01234 0000001-${unitNumber}`, 2000 + unitNumber);
}

function parseEntries(...entries: string[]) {
  return parseDeviceList(`<devicelist version="1">${entries.join('')}</devicelist>`, 'router-1');
}

function parseEntry(mask: number, content?: string) {
  return parseEntries(createEntry(mask, content))[0];
}

function parseThermostatEntry(content: string) {
  return parseEntry(MASKS.thermostat, `<hkr>${content}</hkr>`);
}

test.each([
  [896, 'socket'],
  [40960, 'socket'],
  [320, 'thermostat'],
  [237572, 'lamp'],
  [335888, 'blind'],
  [130, 'meter'],
  [1048864, 'sensor'],
  [2 ** 29, 'other'],
  [2 ** 29 + 896, 'socket'],
])('the function mask %d is a %s', (mask, expectedKind) => {
  expect(parseEntry(mask)?.kind).toBe(expectedKind);
});

describe('values', () => {
  test('converts milliwatts and tenths of a degree', () => {
    const device = parseEntry(
      MASKS.socket,
      '<powermeter><power>41250</power><energy>707</energy></powermeter><temperature><celsius>-15</celsius></temperature>',
    );

    expect(device).toMatchObject({ powerW: 41.25, energyWh: 707, tempC: -1.5 });
  });

  test('reads an empty element as unknown, not as 0', () => {
    const device = parseEntry(
      MASKS.socket,
      '<switch><state/></switch><powermeter><power></power></powermeter><temperature><celsius/></temperature>',
    );

    expect(device).toMatchObject({ on: undefined, powerW: undefined, tempC: undefined });
  });

  test('reads the power 0 of a house meter as unknown', () => {
    const device = parseEntry(MASKS.meter, '<powermeter><power>0</power></powermeter>');

    expect(device).toMatchObject({ powerW: undefined });
  });

  test('reads the humidity -9999 as unknown', () => {
    const device = parseEntry(1048864, '<humidity><rel_humidity>-9999</rel_humidity></humidity>');

    expect(device).toMatchObject({ humidityPercent: undefined });
  });

  test('keeps the AIN and a numeric name as text', () => {
    expect(parseEntry(MASKS.socket, '<name>007</name>')).toMatchObject({
      ain: '01234 0000001',
      name: '007',
    });
  });

  test('does not take the button lock for a lock against apps', () => {
    const device = parseEntry(
      MASKS.socket,
      '<switch><lock>0</lock><devicelock>1</devicelock></switch>',
    );

    expect(device).toMatchObject({ lock: undefined });
  });

  test.each([
    ['<alert><state>1</state></alert>', 'obstacle'],
    ['<alert><state>2</state></alert>', 'overheated'],
    ['<blind><endpositionsset>0</endpositionsset></blind>', 'uncalibrated'],
  ])('a blind with %s has the fault %s', (content, expectedFault) => {
    expect(parseEntry(MASKS.blind, content)?.blindFault).toBe(expectedFault);
  });

  test.each([
    [514, '1', 'open'],
    [515, '0', 'noMotion'],
    [516, '1', 'alarm'],
    [516, '', undefined],
  ])('unit type %d with the alert state %j detects %s', (unitType, state, expectedDetection) => {
    const content = `<etsiunitinfo><unittype>${unitType}</unittype></etsiunitinfo><alert><state>${state}</state></alert>`;

    expect(parseEntry(MASKS.detector, content)).toMatchObject({ detection: expectedDetection });
  });
});

describe('thermostats', () => {
  test.each([
    [253, 'off'],
    [254, 'on'],
  ])('tsoll %d is %s, and no temperature', (code, expectedMode) => {
    expect(parseThermostatEntry(`<tsoll>${code}</tsoll>`)).toMatchObject({
      valveMode: expectedMode,
      targetC: undefined,
    });
  });

  test('komfort 254 is on', () => {
    expect(parseThermostatEntry('<komfort>254</komfort>')?.thermostat?.comfortTarget).toBe('on');
  });

  test('tchange 255 is no next change', () => {
    const device = parseThermostatEntry(
      '<nextchange><endperiod>1735580700</endperiod><tchange>255</tchange></nextchange>',
    );

    expect(device?.thermostat).toMatchObject({ nextChange: undefined });
  });

  test('uses tist when there is no other temperature', () => {
    expect(parseThermostatEntry('<tist>43</tist>')?.tempC).toBe(21.5);
  });

  test.each([
    ['<lock>1</lock><holidayactive>1</holidayactive>', 'holiday'],
    ['<lock>1</lock><summeractive>1</summeractive>', 'summer'],
    ['<lock>1</lock>', 'manual'],
  ])('%s is the lock %s', (content, expectedLock) => {
    expect(parseThermostatEntry(content)?.lock).toBe(expectedLock);
  });

  test('reads the battery of older firmware', () => {
    expect(parseThermostatEntry('<batterylow>1</batterylow>')?.isBatteryLow).toBe(true);
  });

  test('reads back every temperature that it encodes', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 16, max: 56 }).map(code => code / 2),
        targetC => {
          expect(parseThermostatEntry(`<tsoll>${encodeTarget(targetC)}</tsoll>`)?.targetC).toBe(
            targetC,
          );
        },
      ),
    );
  });
});

describe('lists', () => {
  const parent = createEntry(MASKS.parent, '<name>Desk</name><battery>40</battery>');

  test('joins a parent and its unit to one device', () => {
    const devices = parseEntries(parent, createUnit(MASKS.lamp, '<name>FRITZ!DECT #11</name>'));

    expect(devices).toMatchObject([
      { ain: '01234 0000001-1', name: 'Desk', kind: 'lamp', batteryPercent: 40 },
    ]);
  });

  test('keeps a name that the user gave to the unit', () => {
    expect(parseEntries(parent, createUnit(MASKS.lamp, '<name>Left lamp</name>'))).toMatchObject([
      { name: 'Left lamp' },
    ]);
  });

  test('keeps each unit of a power strip', () => {
    const devices = parseEntries(
      parent,
      createUnit(40960, '<name>Outlet #1</name>', 1),
      createUnit(40960, '<name>Outlet #2</name>', 2),
    );

    expect(devices.map(device => device.name)).toEqual(['Outlet #1', 'Outlet #2']);
  });

  test('joins import and export of a meter without adding their power', () => {
    const devices = parseEntries(
      parent,
      createUnit(
        MASKS.meter,
        '<powermeter><power>-300000</power><energy>9000</energy></powermeter>',
        1,
      ),
      createUnit(
        MASKS.meter,
        '<powermeter><power>-300000</power><energy>400</energy></powermeter>',
        2,
      ),
    );

    expect(devices).toMatchObject([
      { powerW: -300, energyWh: 9000, gridExport: { ain: '01234 0000001-2', energyWh: 400 } },
    ]);
  });

  test('resolves the members of a group to their AINs', () => {
    const group =
      '<group identifier="grp1" id="900" functionbitmask="4160"><groupinfo><members>16,99</members></groupinfo></group>';

    const devices = parseEntries(group, createEntry(MASKS.thermostat));

    expect(devices[1]?.memberAins).toEqual(['01234 0000001']);
  });

  test('leaves out an entry without an AIN', () => {
    expect(parseEntries(createEntry(0, '', ''))).toEqual([]);
  });

  test('rejects a truncated list', () => {
    expect(() => parseDeviceList(`<devicelist>${parent}`, 'router-1')).toThrow(
      expect.objectContaining({ code: 'unexpectedReply' }) as Error,
    );
  });

  test('yields a storable device for any mask and any values', () => {
    const valueArbitrary = fc.oneof(fc.string(), fc.bigInt().map(String)).map(escapeXml);

    fc.assert(
      fc.property(valueArbitrary, valueArbitrary, (mask, value) => {
        const content = `<name>${value}</name><powermeter><power>${value}</power></powermeter><alert><state>${value}</state></alert><hkr><tsoll>${value}</tsoll><errorcode>${value}</errorcode></hkr>`;
        const [device] = parseEntries(createEntry(mask, content));
        expect(smartDeviceSchema.parse(JSON.parse(JSON.stringify(device)))).toEqual(device);
      }),
    );
  });
});
