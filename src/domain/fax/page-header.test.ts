import { isBlackAt } from '../../../dev/testing/fax-bitmaps';
import { addPageHeader, createPageHeader } from './page-header';

const BERLIN = { countryCode: '49', areaCode: '030' };
const HEADER = { parties: 'FAX', day: '2027-01-08' };

test('names both parties in international form, and the day', () => {
  const fax = { ownNumber: '23125902', number: '08999998120', date: '2027-01-08T09:12:00' };

  expect(createPageHeader(fax, BERLIN)).toEqual({
    parties: 'FAX  +49 30 23125902  >  +49 89 99998120',
    day: '2027-01-08',
  });
});

test('draws the first letter at the margin', () => {
  const page = addPageHeader(new Uint8Array(216 * 2224), HEADER, '1/1');

  expect([isBlackAt(page, 79, 32), isBlackAt(page, 80, 32)]).toEqual([false, true]);
});

test('puts the body under the header', () => {
  const page = addPageHeader(new Uint8Array(216 * 2224).fill(0xff), HEADER, '1/1');

  expect([isBlackAt(page, 0, 62), isBlackAt(page, 0, 63)]).toEqual([false, true]);
});
