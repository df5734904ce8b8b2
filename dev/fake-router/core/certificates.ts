import { X509Certificate } from 'node:crypto';
import { generate } from 'selfsigned';

export interface TlsIdentity {
  key: string;
  publicKey: string;
  cert: string;
}

/** With `previous`, the new certificate keeps its key pair, as a renewal does. */
export async function createTlsIdentity(previous?: TlsIdentity): Promise<TlsIdentity> {
  const pems = await generate([{ name: 'commonName', value: 'fritz.box' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    keyPair: previous && { privateKey: previous.key, publicKey: previous.publicKey },
  });
  return { key: pems.private, publicKey: pems.public, cert: pems.cert };
}

export function getFingerprint({ cert }: TlsIdentity): string {
  return new X509Certificate(cert).fingerprint256;
}
