export interface GuestCredentials {
  ssid: string;
  password: string;
}

export interface GuestAccess extends GuestCredentials {
  security: 'wpa' | 'wep' | 'open';
  isHidden: boolean;
}

const QR_TYPE_BY_SECURITY = { wpa: 'WPA', wep: 'WEP', open: 'nopass' };

function escapeQrField(text: string): string {
  return text.replace(/[\\;,:"]/g, '\\$&');
}

/** Returns the text of the QR code with which a phone's camera joins the network. */
export function createWifiQrText({ ssid, password, security, isHidden }: GuestAccess): string {
  const fields = [
    `T:${QR_TYPE_BY_SECURITY[security]}`,
    `S:${escapeQrField(ssid)}`,
    // An open network still reports its last passphrase.
    security !== 'open' && `P:${escapeQrField(password)}`,
    isHidden && 'H:true',
  ];
  return `WIFI:${fields.filter(Boolean).join(';')};;`;
}
