import fc from 'fast-check';
import { parseTariff } from './tariff';

test.each([
  '0,35',
  '0.35',
  ' 0,35 ',
  ',35',
  '0,35 €',
  '€0.35',
  '0,35 EUR/kWh',
  '35 ct',
  '35 Cent / kWh',
])('reads %j as 0.35 euros', text => {
  expect(parseTariff(text)).toBe(0.35);
});

test.each(['35', '-0.35', '0,3,5', '1e-1', 'cheap', '€'])('rejects %j', text => {
  expect(parseTariff(text)).toBeUndefined();
});

test('reads blank text as no tariff', () => {
  expect(parseTariff('  ')).toBeNull();
});

test('reads every price with a decimal comma', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 50_000 }), hundredthCents => {
      const euros = hundredthCents / 10_000;
      expect(parseTariff(euros.toFixed(4).replace('.', ','))).toBe(euros);
    }),
  );
});
