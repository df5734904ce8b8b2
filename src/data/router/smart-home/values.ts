/** Divides an integer by `divisor`. The router sends an unknown value as an empty element or `-`. */
export function parseScaledInteger(
  text: string | null | undefined,
  divisor = 1,
): number | undefined {
  return text && /^\s*-?\d{1,15}\s*$/.test(text) ? Number(text) / divisor : undefined;
}

export function parseFlag(text: string | undefined): boolean | undefined {
  const value = parseScaledInteger(text);
  return value === undefined ? undefined : value !== 0;
}

/** A value outside 0 to 100, such as the humidity -9999, is unknown. */
export function parsePercent(text: string | undefined): number | undefined {
  const value = parseScaledInteger(text);
  return value !== undefined && value >= 0 && value <= 100 ? value : undefined;
}

/** Converts 32-bit Unix seconds to milliseconds. 0 means that there is no such time. */
export function parseUnixTime(text: string | null | undefined): number | undefined {
  const seconds = parseScaledInteger(text) ?? 0;
  return seconds > 0 && seconds < 2 ** 32 ? seconds * 1000 : undefined;
}
