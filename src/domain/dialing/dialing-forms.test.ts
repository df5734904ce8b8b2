import { createCallthroughFormSchema, dialFormSchema } from './dialing-forms';

const BERLIN = { countryCode: '49', areaCode: '030' };
const INPUT = { accessNumber: '03023125901', pin: '0815', showLandline: true };

describe('number to dial', () => {
  test.each([
    [' (0221) 4710-140 ', '02214710140'],
    ['0221 / 47.10.140', '02214710140'],
    ['TEL:+492214710140', '+492214710140'],
    ['\u202a+49\u00a0221\u20114710140\u202c', '+492214710140'],
    ['+49 (0)221 4710140', '+492214710140'],
    ['**610', '**610'],
  ])('reads %j as %s', (number, expected) => {
    expect(dialFormSchema.parse({ number })).toEqual({ number: expected });
  });

  test.each(['', '1', '0800 FLOWERS', '02214710140,12', '1'.repeat(33)])('rejects %j', number => {
    expect(dialFormSchema.safeParse({ number }).error?.issues).toMatchObject([
      { message: 'dialing.validation.number' },
    ]);
  });
});

describe('callthrough settings', () => {
  test.each(['030 23125901', '23125901', '0049 30 23125901'])(
    'normalises the access number %s',
    accessNumber => {
      expect(
        createCallthroughFormSchema(BERLIN, false).parse({ ...INPUT, accessNumber }),
      ).toMatchObject({ accessNumber: '+493023125901' });
    },
  );

  test.each(['', '23125901', '*31#03023125901', '112'])(
    'rejects the access number %j in an unknown region',
    accessNumber => {
      const result = createCallthroughFormSchema({}, false).safeParse({ ...INPUT, accessNumber });

      expect(result.error?.issues).toMatchObject([{ message: 'dialing.validation.accessNumber' }]);
    },
  );

  test('ignores spaces in the PIN', () => {
    expect(createCallthroughFormSchema(BERLIN, false).parse({ ...INPUT, pin: ' 08 15' }).pin).toBe(
      '0815',
    );
  });

  test.each(['', '081', '08150', '08,5'])('rejects the PIN %j', pin => {
    const result = createCallthroughFormSchema(BERLIN, false).safeParse({ ...INPUT, pin });

    expect(result.error?.issues).toMatchObject([{ message: 'dialing.validation.pin' }]);
  });

  test('accepts an empty PIN when one is stored', () => {
    expect(createCallthroughFormSchema(BERLIN, true).parse({ ...INPUT, pin: '' }).pin).toBe('');
  });
});
