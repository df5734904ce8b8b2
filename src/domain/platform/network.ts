export interface NetworkMonitor {
  /** Resolves to undefined without WiFi. Call it only with the location permission. */
  getSsid(): Promise<string | undefined>;
  /** The phone's own address in the current WiFi. */
  getWifiAddress(): Promise<string | undefined>;
  /** Reports each change of network, and returns the function that unsubscribes. */
  subscribe(onChange: () => void): () => void;
}

export interface MdnsService {
  addresses: string[];
  txt: Record<string, string>;
}

/** Both searches resolve with whatever answered within `durationMs`. */
export interface ServiceDiscovery {
  /** Shows the system's local network prompt if needed. Resolves to false when access is denied. */
  requestLocalNetworkAccess(): Promise<boolean>;
  searchSsdp(request: string, durationMs: number): Promise<string[]>;
  browseMdns(serviceType: string, durationMs: number): Promise<MdnsService[]>;
}
