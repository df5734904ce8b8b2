export interface RouterProfile {
  model: string;
  /** With the hardware prefix, as the description reports it. */
  firmware: string;
  /** The FRITZ!OS version as a number, for features that depend on it. */
  osVersion: number;
  /** The guest network is one more WLAN instance after these. */
  radioCount: number;
}

export const ROUTER_PROFILES = {
  '7590': { model: 'FRITZ!Box 7590', firmware: '154.08.20', osVersion: 8.2, radioCount: 2 },
  '5690': { model: 'FRITZ!Box 5690 Pro', firmware: '267.08.40', osVersion: 8.4, radioCount: 3 },
  '7490': { model: 'FRITZ!Box 7490', firmware: '113.07.12', osVersion: 7.12, radioCount: 2 },
} satisfies Record<string, RouterProfile>;
