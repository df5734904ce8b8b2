import { z } from 'zod';

/** Where the router stands. A field is absent when the router does not report it. */
export const regionSchema = z.object({
  /** The country calling code without a prefix: `49`. */
  countryCode: z.string().optional(),
  /** The area code with its trunk prefix: `030`. */
  areaCode: z.string().optional(),
  utcOffsetMinutes: z.number().optional(),
});

export type Region = z.infer<typeof regionSchema>;
