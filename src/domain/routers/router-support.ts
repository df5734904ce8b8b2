const MINIMUM_FIRMWARE = 4.87;

/** Returns the FRITZ!OS version in `154.07.57` or `08.10-120001 BETA`: `7.57`, `8.10`. */
export function parseFirmwareVersion(text: string): string | undefined {
  const match = /^(?:\d{2,3}\.)?(\d{1,2})\.(\d{2})(?![\d.])/.exec(text.trim());
  return match ? `${Number(match[1])}.${match[2]}` : undefined;
}

/** False for repeaters and powerline adapters, which answer discovery too. */
export function isRouterModel(model: string): boolean {
  return model.includes('FRITZ!Box');
}

export function isSupportedRouter({
  model,
  firmware,
}: {
  model: string;
  firmware: string;
}): boolean {
  // The minor version always has two digits, so versions compare as decimal numbers.
  return (
    isRouterModel(model) && /\b[3-7]\d{3}(?!\d)/.test(model) && Number(firmware) >= MINIMUM_FIRMWARE
  );
}
