import type { ZodType } from 'zod';

/** Returns undefined when `text` is not JSON or does not match `schema`. */
export function parseJson<T>(text: string, schema: ZodType<T>): T | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
