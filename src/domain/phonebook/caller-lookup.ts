import { z } from 'zod';

/** What the digits of a number tell about the caller. */
export const callerInfoSchema = z.object({
  city: z.string().optional(),
  country: z.string().optional(),
  position: z
    .object({
      lat: z.number(),
      lon: z.number(),
      /** `area` is the centre of the neighbouring area codes. */
      precision: z.enum(['city', 'area', 'country']),
    })
    .optional(),
  /** The mobile network that issued the number. A ported number keeps it. */
  network: z.string().optional(),
});

export type CallerInfo = z.infer<typeof callerInfoSchema>;
export type CallerPosition = NonNullable<CallerInfo['position']>;

export interface CallerLookup {
  /** `number` is in E.164 format. */
  lookUpNumber(number: string): CallerInfo;
}
