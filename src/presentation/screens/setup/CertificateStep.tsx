import { useTranslation } from 'react-i18next';
import type { RouterCandidate } from '../../../infrastructure/services/routers/router-probe.service';
import { FingerprintBox } from '../../components/FingerprintBox';
import { NoticeCard } from '../../components/NoticeCard';
import { CandidateRow } from './CandidateRow';
import { WizardStep } from './WizardStep';

export function CertificateStep({
  candidate,
  onComplete,
}: {
  candidate: RouterCandidate;
  onComplete: () => void;
}) {
  const { t } = useTranslation('translation', { keyPrefix: 'setup.certificate' });
  return (
    <WizardStep
      step={2}
      title={t('title')}
      message={t('message')}
      action={{ label: t('approve'), onPress: onComplete }}
    >
      <CandidateRow candidate={candidate} />
      <FingerprintBox label={t('fingerprint')} fingerprint={candidate.certificate.fingerprint} />
      <NoticeCard icon="verified-user" message={t('hint')} />
    </WizardStep>
  );
}
