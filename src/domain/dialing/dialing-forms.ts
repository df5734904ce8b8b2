import { z } from 'zod';
import { createParsedField } from '../form-fields';
import { normalizePhoneNumber, stripFormatting } from '../phone-number';
import type { Region } from '../routers/region';

// U+200B to U+202E covers the dashes and invisible direction marks of numbers copied from other apps.
const FORMATTED_NUMBER = /^\s*(tel:)?[\d\s*#+()/.\u200b-\u202e-]+$/i;
const DIALABLE_NUMBER = /^\+?[\d*#]{3,32}$/;
const NUMBER_WITH_AREA_CODE = /^[+0]\d{6,}$/;

/** Letters and pauses are invalid, because dropping them would dial a different number. */
function parseTypedNumber(text: string): string | undefined {
  const number = stripFormatting(text);
  return FORMATTED_NUMBER.test(text) && DIALABLE_NUMBER.test(number) ? number : undefined;
}

function parseAccessNumber(text: string, region: Region): string | undefined {
  const number = normalizePhoneNumber(parseTypedNumber(text) ?? '', region);
  return NUMBER_WITH_AREA_CODE.test(number) ? number : undefined;
}

export const dialFormSchema = z.object({
  number: createParsedField(parseTypedNumber, 'dialing.validation.number'),
});

/** With `hasStoredPin`, an empty PIN is valid and keeps the stored one. */
export function createCallthroughFormSchema(region: Region, hasStoredPin: boolean) {
  return z.object({
    accessNumber: createParsedField(
      text => parseAccessNumber(text, region),
      'dialing.validation.accessNumber',
    ),
    pin: z
      .string()
      .transform(text => text.replace(/\s/g, ''))
      .refine(pin => /^\d{4}$/.test(pin) || (hasStoredPin && pin === ''), 'dialing.validation.pin'),
    showLandline: z.boolean(),
  });
}

export type CallthroughSettings = z.output<ReturnType<typeof createCallthroughFormSchema>>;
