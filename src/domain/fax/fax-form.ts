import { z } from 'zod';
import { AppError } from '../errors';
import { createParsedField } from '../form-fields';
import { parsePhoneNumber, parseTypedNumber, stripFormatting } from '../phone-number';
import type { Region } from '../routers/region';

export const MAX_PAGE_COUNT = 10;
const MAX_FILE_MEGABYTES = 50;

/**
 * Returns the digits that the router dials. A domestic number gets its area code and no country
 * code, because the router demands the second factor for every other form.
 */
export function parseFaxNumber(text: string, region: Region): string | undefined {
  const digits = parseTypedNumber(text.replace(/^\s*(telefax|fax|tel)[.:]*/i, '')) ?? '';
  // `*` and `#` are refused: with them, a number is a code that changes the router's settings.
  if (!/^\+?\d{3,20}$/.test(digits)) {
    return undefined;
  }
  const number = parsePhoneNumber(digits, region);
  return number?.isValid() && number.countryCallingCode === region.countryCode
    ? stripFormatting(number.formatNational())
    : digits.replace('+', '00');
}

export function createFaxFormSchema(region: Region) {
  const numberField = createParsedField(
    text => parseFaxNumber(text, region),
    'fax.compose.invalidNumber',
  );
  return z.object({
    number: z.string().trim().min(1, 'fax.compose.missingNumber').pipe(numberField),
  });
}

export function assertPageCount(pageCount: number): void {
  if (pageCount > MAX_PAGE_COUNT) {
    throw new AppError(
      'faxTooManyPages',
      `pageCount must be at most ${MAX_PAGE_COUNT}, received ${pageCount}`,
      { pageCount, maxCount: MAX_PAGE_COUNT },
    );
  }
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new AppError(
      'faxFileTooLarge',
      `File must be at most ${MAX_FILE_MEGABYTES} MB, received ${byteCount} bytes`,
      { megabytes: MAX_FILE_MEGABYTES },
    );
  }
}
