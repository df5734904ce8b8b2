export const SAMPLE_LOGIN = { username: 'fritz4821', password: 'lindenweg12' };
export const SAMPLE_SSID = 'Lindenweg';
export const SAMPLE_PHONE_ADDRESS = '192.168.178.20';
