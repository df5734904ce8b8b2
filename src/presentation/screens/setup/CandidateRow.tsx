import { useTranslation } from 'react-i18next';
import { isSupportedRouter } from '../../../domain/routers/router-support';
import type { RouterCandidate } from '../../../infrastructure/services/routers/router-probe.service';
import { isRouterAdded } from '../../../infrastructure/services/routers/setup.service';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { StatusBadge } from '../../components/StatusBadge';
import { useApp } from '../../hooks/useApp';
import { joinDetails } from '../../hooks/useFormat';

const TONE_BY_STATUS = { supported: 'success', unsupported: 'error', added: 'neutral' } as const;

export function CandidateRow({
  candidate,
  onPress,
}: {
  candidate: RouterCandidate;
  onPress?: () => void;
}) {
  const { t } = useTranslation();
  const support = isSupportedRouter(candidate) ? 'supported' : 'unsupported';
  const status = isRouterAdded(useApp(), candidate) ? 'added' : support;
  const isSelectable = onPress !== undefined && status === 'supported';
  return (
    <RowGroup>
      <ListRow
        leading={<IconBadge name="router" size={48} />}
        title={candidate.model}
        subtitle={joinDetails(
          candidate.host,
          t('routers.firmware', { version: candidate.firmware }),
        )}
        trailing={
          !isSelectable && (
            <StatusBadge label={t(`setup.find.${status}`)} tone={TONE_BY_STATUS[status]} />
          )
        }
        hasChevron={isSelectable}
        onPress={onPress}
      />
    </RowGroup>
  );
}
