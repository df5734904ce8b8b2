import { z } from 'zod';

/** One radio, or the guest network. The guest password is in `GuestAccess`, which is never stored. */
export const wifiBandSchema = z.object({
  routerId: z.string(),
  /** The router's number for it. Unlike `band` it is unique: a router can have two 5 GHz radios. */
  instance: z.number(),
  band: z.enum(['2.4', '5', '6', 'guest']),
  ssid: z.string(),
  enabled: z.boolean(),
  channel: z.number(),
});

export type WifiBand = z.infer<typeof wifiBandSchema>;

/** A device that is associated with one of the router's own radios. */
export interface WifiClient {
  mac: string;
  channel: number;
  signalPercent: number | undefined;
}

export function listEnabledRadios(bands: WifiBand[]): WifiBand[] {
  return bands.filter(({ band, enabled }) => enabled && band !== 'guest');
}

/** Returns undefined when `channel` is ambiguous: 2.4 and 6 GHz share channel numbers. */
export function findRadioByChannel(bands: WifiBand[], channel: number): WifiBand | undefined {
  const radios = listEnabledRadios(bands).filter(radio => radio.channel === channel);
  return radios.length === 1 ? radios[0] : undefined;
}

/** The guest network runs on the main radios, so it needs one of them. */
export function isGuestUnavailable({ band }: WifiBand, bands: WifiBand[]): boolean {
  return band === 'guest' && listEnabledRadios(bands).length === 0;
}

export type SwitchOffWarning = 'lastRadio' | 'mayBeInUse' | 'notInUse';

/**
 * Returns undefined when switching `band` off needs no confirmation. `phoneSsid` is also undefined
 * without the location permission, so only a different SSID rules out that the phone uses a radio.
 */
export function getSwitchOffWarning(
  band: WifiBand,
  bands: WifiBand[],
  phoneSsid: string | undefined,
): SwitchOffWarning | undefined {
  if (band.band === 'guest') {
    return phoneSsid === band.ssid ? 'mayBeInUse' : undefined;
  }
  if (listEnabledRadios(bands).length === 1) {
    return 'lastRadio';
  }
  return phoneSsid === undefined || phoneSsid === band.ssid ? 'mayBeInUse' : 'notInUse';
}
