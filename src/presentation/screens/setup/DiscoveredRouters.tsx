import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { discoverRouters } from '../../../infrastructure/services/routers/discovery.service';
import type { RouterCandidate } from '../../../infrastructure/services/routers/router-probe.service';
import { ActionButton } from '../../components/ActionButton';
import { ErrorNotice, NoticeCard } from '../../components/NoticeCard';
import { ProgressLabel } from '../../components/ProgressLabel';
import { useApp } from '../../hooks/useApp';
import { useAppMutation } from '../../hooks/useAppMutation';
import { CandidateRow } from './CandidateRow';

export function DiscoveredRouters({
  onSelect,
}: {
  onSelect: (candidate: RouterCandidate) => void;
}) {
  const { t } = useTranslation();
  const { platform } = useApp();
  const [candidates, setCandidates] = useState<RouterCandidate[]>([]);
  const {
    mutate: startSearch,
    isSuccess,
    error,
  } = useAppMutation(
    () => {
      setCandidates([]);
      return discoverRouters(platform, candidate =>
        setCandidates(current => [...current, candidate]),
      );
    },
    { showsErrorInline: true },
  );

  useEffect(() => startSearch(), [startSearch]);

  return (
    <>
      {candidates.map(candidate => (
        <CandidateRow
          key={candidate.certificate.fingerprint}
          candidate={candidate}
          onPress={() => onSelect(candidate)}
        />
      ))}
      {isSuccess && candidates.length === 0 && (
        <NoticeCard
          icon="wifi-find"
          title={t('setup.find.noneTitle')}
          message={t('setup.find.noneMessage')}
        />
      )}
      <ErrorNotice
        error={error}
        action={{
          label: t('permissions.openSettings'),
          onPress: () => void platform.permissions.openSettings(),
        }}
      />
      {isSuccess || error ? (
        <ActionButton
          variant="text"
          icon="refresh"
          label={t('setup.find.searchAgain')}
          onPress={startSearch}
        />
      ) : (
        <ProgressLabel label={t('setup.find.searching')} />
      )}
    </>
  );
}
