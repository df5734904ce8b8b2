import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasSamePublicKey } from '../../../domain/routers/certificate';
import type { CertificateChange } from '../../../domain/routers/connection-state';
import { approveCertificate } from '../../../infrastructure/services/routers/certificate.service';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { ActionButton } from '../ActionButton';
import { BottomSheet } from '../BottomSheet';
import { FingerprintBox } from '../FingerprintBox';
import { ErrorNotice } from '../NoticeCard';
import { SwitchRow } from '../SwitchRow';

export function CertificateSheet({
  change,
  onClose,
}: {
  change: CertificateChange;
  onClose: () => void;
}) {
  const { t } = useTranslation('translation', { keyPrefix: 'connection.certificate' });
  const { approved, presented, address } = change;
  const [allowsRenewal, setAllowsRenewal] = useState(false);
  const approval = useRouterMutation(approveCertificate, { showsErrorInline: true });
  const isRenewal = approved !== undefined && hasSamePublicKey(approved, presented);
  const changeMessage = t(isRenewal ? 'renewedMessage' : 'changedMessage');

  return (
    <BottomSheet
      icon="gpp-maybe"
      tone={approved && !isRenewal ? 'error' : 'warning'}
      title={t(approved ? 'changedTitle' : 'newTitle')}
      message={approved ? changeMessage : t('newMessage', { host: address.host })}
      onClose={onClose}
    >
      {approved && <FingerprintBox label={t('approved')} fingerprint={approved.fingerprint} />}
      <FingerprintBox label={t('presented')} fingerprint={presented.fingerprint} />
      {isRenewal && (
        <SwitchRow title={t('allowRenewal')} isOn={allowsRenewal} onChange={setAllowsRenewal} />
      )}
      <ErrorNotice error={approval.error} />
      <ActionButton label={t('reject')} onPress={onClose} />
      <ActionButton
        label={t('approve')}
        variant="tinted"
        isLoading={approval.isPending}
        onPress={() => approval.mutate({ change, allowsRenewal })}
      />
    </BottomSheet>
  );
}
