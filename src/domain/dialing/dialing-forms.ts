import { z } from 'zod';
import { createParsedField } from '../form-fields';
import { normalizePhoneNumber, parseTypedNumber } from '../phone-number';
import type { Region } from '../routers/region';

const NUMBER_WITH_AREA_CODE = /^[+0]\d{6,}$/;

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
