import { z } from 'zod';

// The message of every form rule is a translation key.

const MAX_NAME_LENGTH = 64;

export const nameField = z
  .string()
  .trim()
  .min(1, 'validation.name')
  .max(MAX_NAME_LENGTH, 'validation.tooLong');

/** Turns blank input into undefined. */
export const optionalTextField = z.string().transform(text => text.trim() || undefined);

/** A text field whose value is the result of `parse`; undefined from `parse` means invalid. */
export function createParsedField<T>(parse: (text: string) => T | undefined, messageKey: string) {
  return z.string().transform((text, context) => {
    const value = parse(text);
    if (value === undefined) {
      context.addIssue({ code: 'custom', message: messageKey });
      return z.NEVER;
    }
    return value;
  });
}
