import { createCall } from '../../../dev/testing/create-call';
import { listLastDialedCalls } from './redial';

const BERLIN = { countryCode: '49', areaCode: '030' };

function listNumbers(...dialedNumbers: string[]) {
  const calls = dialedNumbers.map(number => createCall({ type: 'outgoing', number }));
  return listLastDialedCalls(calls, BERLIN).map(call => call.number);
}

test('lists different spellings of a number once', () => {
  expect(listNumbers('23125104', '02214710140', '+493023125104')).toEqual([
    '23125104',
    '02214710140',
  ]);
});

test('lists at most five numbers', () => {
  expect(listNumbers('01', '02', '03', '04', '05', '06')).toEqual(['01', '02', '03', '04', '05']);
});

test('ignores incoming calls', () => {
  expect(listLastDialedCalls([createCall({ type: 'incoming' })], BERLIN)).toEqual([]);
});
