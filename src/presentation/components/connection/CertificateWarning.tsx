import { useState } from 'react';
import { useConnectionState } from '../../hooks/useConnectionState';
import { CertificateSheet } from './CertificateSheet';

/** Opens the certificate sheet once for each unknown certificate. The banner can open it again. */
export function CertificateWarning() {
  const state = useConnectionState();
  const [dismissedFingerprint, setDismissedFingerprint] = useState<string>();

  if (
    state.status !== 'certificateChanged' ||
    state.change.presented.fingerprint === dismissedFingerprint
  ) {
    return null;
  }
  return (
    <CertificateSheet
      change={state.change}
      onClose={() => setDismissedFingerprint(state.change.presented.fingerprint)}
    />
  );
}
