import type { TFunction } from 'i18next';

export function formatMachineName(
  t: TFunction,
  { index, name }: { index: number; name?: string },
): string {
  return name || t('voicemail.machine.unnamed', { position: index + 1 });
}
