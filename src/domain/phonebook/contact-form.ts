import { z } from 'zod';
import { createParsedField, nameField } from '../form-fields';
import { getLineType, parseTypedNumber } from '../phone-number';
import type { Region } from '../routers/region';
import { NUMBER_TYPES, type ContactFields, type ContactNumber } from './phonebook';

export const MAX_NUMBER_COUNT = 9;

/** Pasted text can hold line breaks and control characters, which XML 1.0 cannot carry. */
export const singleLineField = z.string().overwrite(text => text.replace(/\p{Cc}+/gu, ' '));

/** A number that `original` already has stays as it is, even if it is a SIP address. */
export function createContactFormSchema(original?: ContactFields) {
  const parseNumber = (text: string) =>
    original?.numbers.some(({ number }) => number === text) ? text : parseTypedNumber(text);
  return z.object({
    name: singleLineField.pipe(nameField),
    numbers: z
      .array(
        z.object({
          number: createParsedField(parseNumber, 'phonebook.form.invalidNumber'),
          type: z.enum(NUMBER_TYPES),
          /** The index in `original.numbers`; absent for an added number. */
          originalIndex: z.number().optional(),
        }),
      )
      .min(1)
      .max(MAX_NUMBER_COUNT),
    isVip: z.boolean(),
  });
}

export type ContactFormValues = z.infer<ReturnType<typeof createContactFormSchema>>;

/** The form always starts with at least one number field. */
export function toContactFormValues(
  { name, numbers, isVip }: ContactFields = { name: '', numbers: [], isVip: false },
  addedNumber?: ContactNumber,
): ContactFormValues {
  const rows: ContactFormValues['numbers'] = numbers.map((number, originalIndex) => ({
    ...number,
    originalIndex,
  }));
  if (addedNumber || rows.length === 0) {
    rows.push(addedNumber ?? { number: '', type: 'home' });
  }
  return { name, numbers: rows, isVip };
}

export function toContactNumber(number: string, region: Region): ContactNumber {
  return { number, type: getLineType(number, region) === 'mobile' ? 'mobile' : 'home' };
}
