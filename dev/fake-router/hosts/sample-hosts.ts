import { SAMPLE_PHONE_ADDRESS } from '../../sample-login';

/** What the host list says about a host's internet access. */
export interface HostAccess {
  /** The manual block. */
  isBlocked: boolean;
  /** True while the access profile keeps the host offline. */
  isDeniedByProfile: boolean;
  profileId: string;
  isTicketAvailable: boolean;
}

export interface FakeHost extends HostAccess {
  name: string;
  ip: string;
  mac: string;
  isActive: boolean;
  link: 'wifi' | 'lan' | 'vpn';
  lanPort: number;
  speedMbps: number;
  isGuest: boolean;
  model: string;
  deviceClass: string;
  /** Average rates in bytes/s while the host is active. */
  downloadRate: number;
  uploadRate: number;
  /** The web UI's setting that makes FRITZ!OS 8 record this host's rates. */
  isMonitored: boolean;
}

/** `hostNumber` determines the IP address and the locally administered MAC address. */
export function createHost(hostNumber: number, fields: Partial<FakeHost> = {}): FakeHost {
  const macSuffix = hostNumber.toString(16).toUpperCase().padStart(4, '0');
  return {
    name: `Device ${hostNumber}`,
    ip: `192.168.${178 + 2 * Math.floor(hostNumber / 256)}.${hostNumber % 256}`,
    mac: `02:1A:2B:3C:${macSuffix.slice(0, 2)}:${macSuffix.slice(2)}`,
    isActive: true,
    link: 'wifi',
    lanPort: 0,
    speedMbps: fields.link === 'lan' ? 1000 : 866,
    isGuest: false,
    model: '',
    deviceClass: 'Generic',
    downloadRate: 0,
    uploadRate: 0,
    isMonitored: true,
    isBlocked: false,
    isDeniedByProfile: false,
    profileId: fields.isGuest ? 'filtprof2' : 'filtprof1',
    isTicketAvailable: false,
    ...fields,
  };
}

export function createSampleHosts(): FakeHost[] {
  return [
    createHost(20, {
      name: 'Pixel 9',
      ip: SAMPLE_PHONE_ADDRESS,
      downloadRate: 30_000,
      uploadRate: 9000,
    }),
    createHost(21, {
      name: 'Mia’s tablet',
      speedMbps: 433,
      downloadRate: 520_000,
      uploadRate: 14_000,
    }),
    createHost(22, { name: 'Mia’s phone', isActive: false }),
    createHost(23, {
      name: 'Jonas’s console',
      link: 'lan',
      lanPort: 3,
      downloadRate: 1_100_000,
      uploadRate: 90_000,
    }),
    createHost(24, { name: 'Jonas’s phone', downloadRate: 8000, uploadRate: 2000 }),
    createHost(25, { name: 'Jonas’s laptop', isActive: false }),
    createHost(26, {
      name: 'Work laptop',
      speedMbps: 1200,
      downloadRate: 380_000,
      uploadRate: 310_000,
    }),
    createHost(27, { name: 'Living room TV', downloadRate: 2_300_000, uploadRate: 40_000 }),
    createHost(28, {
      name: 'Kitchen speaker',
      speedMbps: 72,
      downloadRate: 40_000,
      uploadRate: 1000,
    }),
    createHost(30, {
      name: 'Study PC',
      link: 'lan',
      lanPort: 1,
      downloadRate: 150_000,
      uploadRate: 60_000,
    }),
    createHost(31, { name: 'Media server', link: 'lan', lanPort: 2, isActive: false }),
    createHost(32, { name: 'HP4C2F1A', deviceClass: 'Printer', speedMbps: 72 }),
    createHost(33, {
      name: 'Garden camera',
      speedMbps: 144,
      downloadRate: 2000,
      uploadRate: 120_000,
    }),
    createHost(34, {
      name: 'Upstairs',
      model: 'FRITZ!Repeater 1200 AX',
      link: 'lan',
      lanPort: 4,
      isMonitored: false,
    }),
    createHost(35, { name: 'Robot vacuum', speedMbps: 72, isMonitored: false }),
    createHost(36, { name: 'Anna’s iPhone', ip: '192.168.179.2', isGuest: true, isActive: false }),
    createHost(37, { name: 'Old e-reader', ip: '', isActive: false }),
    createHost(201, { name: 'Office VPN', mac: '', link: 'vpn', isActive: false }),
  ];
}
