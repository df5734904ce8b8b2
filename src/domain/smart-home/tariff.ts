import { z } from 'zod';
import { createParsedField } from '../form-fields';

// A higher number is a price in cents without its unit.
const MAX_EUROS_PER_KWH = 5;

const PRICE_PATTERN = /^(?:€|eur)?(\d{0,3}[.,]?\d{1,6})(?:€|euro?|(ct|cents?))?(?:\/kwh)?$/;

/** Reads `0,35`, `€0.35` or `35 ct/kWh` as euros. Blank text is null, and invalid text undefined. */
export function parseTariff(text: string): number | null | undefined {
  const compactText = text.toLowerCase().replace(/\s/g, '');
  if (compactText === '') {
    return null;
  }
  const [, amount, centUnit] = PRICE_PATTERN.exec(compactText) ?? [];
  const euros = Number(amount?.replace(',', '.')) / (centUnit ? 100 : 1);
  return euros <= MAX_EUROS_PER_KWH ? euros : undefined;
}

export const tariffFormSchema = z.object({
  eurosPerKwh: createParsedField(parseTariff, 'smartHome.tariff.invalid'),
});

export function calculateCost(energyWh: number, eurosPerKwh: number): number {
  return (energyWh / 1000) * eurosPerKwh;
}
