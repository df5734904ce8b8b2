import { nodeCrypto } from '../../../../dev/node/node-transport';
import { solveLoginChallenge } from './login-challenge';

test.each([
  [
    '2$10000$5A1711$2000$5A1722',
    '1example!',
    '5A1722$1798a1672bca7c6463d6b245f82b53703b0f50813401b03e4045a5861e689adb',
  ],
  [
    '2$1000$a1b2c3d4$100$0f1e2d3c',
    'a@b#c"d&e/$1',
    '0f1e2d3c$4dda141bad541003e4f54febb32979a35cca2cdf90f6951e1c678cf8407196a2',
  ],
  ['1234567z', 'äbc', '1234567z-9e224a41eeefa284df7bb0f26c2913e2'],
  ['0a1b2c3d', 'Tür€9', '0a1b2c3d-201c7f57fe946a848fa1533df9bc7c3d'],
])('answers the challenge %s', async (challenge, password, expectedResponse) => {
  expect(await solveLoginChallenge(nodeCrypto, challenge, password)).toBe(expectedResponse);
});

test('rejects a challenge with an excessive iteration count', async () => {
  await expect(solveLoginChallenge(nodeCrypto, '2$999999999$aa$1$bb', 'x')).rejects.toMatchObject({
    code: 'unexpectedReply',
  });
});
