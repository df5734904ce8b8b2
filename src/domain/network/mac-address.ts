// Separators stand only between bytes, so that `192.168.178.120` is not taken for twelve digits.
const MAC_ADDRESS = /^[\da-f]{2}([\s:.-]*[\da-f]{2}){5}$/i;

/**
 * Returns `AA:BB:CC:DD:EE:FF`, or undefined when `text` is no MAC address. Accepts any case, and
 * colons, dashes, dots, spaces or nothing between the bytes.
 */
export function parseMacAddress(text: string): string | undefined {
  return MAC_ADDRESS.test(text.trim()) ? text.toUpperCase().match(/\w\w/g)?.join(':') : undefined;
}
