import { z } from 'zod';
import { createParsedField, optionalTextField } from '../form-fields';
import { parseTypedNumber, toSearchableDigits } from '../phone-number';
import type { Region } from '../routers/region';
import { singleLineField } from './contact-form';
import { isPrefixPattern } from './number-index';

const MAX_REASON_LENGTH = 64;

export const blockRuleSchema = z.object({
  id: z.string(),
  routerId: z.string(),
  /** The router's id of the entry. An entry with several numbers is one rule for each. */
  uniqueId: z.string(),
  /** A number, or a prefix followed by `*`. */
  number: z.string(),
  reason: z.string().optional(),
});

export type BlockRule = z.infer<typeof blockRuleSchema>;
export type BlockRuleFields = Pick<BlockRule, 'number' | 'reason'>;

/** Spells a number or a prefix pattern as the router reports callers: `030…`, `0043…`. */
export function toBlockPattern(number: string, region: Region): string {
  return isPrefixPattern(number)
    ? `${toSearchableDigits(number.slice(0, -1), region)}*`
    : toSearchableDigits(number, region);
}

/** True when `rule` already refuses every call that `number`, which can be a prefix, would. */
export function coversNumber(rule: BlockRule, number: string, region: Region): boolean {
  const rulePattern = toBlockPattern(rule.number, region);
  const pattern = toBlockPattern(number, region);
  return isPrefixPattern(rulePattern)
    ? pattern.startsWith(rulePattern.slice(0, -1))
    : pattern === rulePattern;
}

export function createBlockFormSchema(region: Region) {
  function parsePattern(text: string): string | undefined {
    const pattern = toBlockPattern(parseTypedNumber(text) ?? '', region);
    // `0*` would refuse every call.
    return /^\d{2,}\*?$/.test(pattern) ? pattern : undefined;
  }

  return z.object({
    number: createParsedField(parsePattern, 'blockList.form.invalidNumber'),
    reason: singleLineField.max(MAX_REASON_LENGTH, 'validation.tooLong').pipe(optionalTextField),
  });
}
