/**
 * Returns `AA:BB:CC:DD:EE:FF`, or undefined when `text` is no MAC address. Accepts any case, and
 * colons, dashes, dots, spaces or nothing between the digits.
 */
export function parseMacAddress(text: string): string | undefined {
  const digits = text.replace(/[\s:.-]/g, '');
  return /^[\da-f]{12}$/i.test(digits)
    ? digits.toUpperCase().replace(/..(?!$)/g, '$&:')
    : undefined;
}
