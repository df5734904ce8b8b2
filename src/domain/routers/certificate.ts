import { z } from 'zod';

export const certificateIdentitySchema = z.object({
  /** SHA-256 of the certificate, as colon-separated upper-case hex. */
  fingerprint: z.string(),
  publicKeyHash: z.string().optional(),
});

export const certificatePinSchema = certificateIdentitySchema.extend({
  /** The user also approved future certificates that have the same public key. */
  allowsRenewal: z.boolean(),
});

export type CertificateIdentity = z.infer<typeof certificateIdentitySchema>;
export type CertificatePin = z.infer<typeof certificatePinSchema>;

export function hasSamePublicKey(first: CertificateIdentity, second: CertificateIdentity): boolean {
  return first.publicKeyHash !== undefined && first.publicKeyHash === second.publicKeyHash;
}

export function matchesPin(pin: CertificatePin, presented: CertificateIdentity): boolean {
  return (
    pin.fingerprint === presented.fingerprint ||
    (pin.allowsRenewal && hasSamePublicKey(pin, presented))
  );
}
