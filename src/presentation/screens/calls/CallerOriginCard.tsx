import { useTranslation } from 'react-i18next';
import type { CallerInfo } from '../../../domain/phonebook/caller-lookup';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { NoticeCard } from '../../components/NoticeCard';
import { RowGroup } from '../../components/RowGroup';
import { useSetting } from '../../hooks/useSetting';
import { CallerMap } from './CallerMap';

/** Where a number belongs, and its mobile network. Renders nothing when neither is known. */
export function CallerOriginCard({ info }: { info: CallerInfo | undefined }) {
  const { t } = useTranslation();
  const [isLookupEnabled, setIsLookupEnabled] = useSetting('lookupEnabled');
  if (!isLookupEnabled) {
    return (
      <NoticeCard
        icon="location-off"
        message={t('caller.origin.lookupOff')}
        action={{ label: t('caller.origin.turnOn'), onPress: () => setIsLookupEnabled(true) }}
      />
    );
  }
  if (!info?.position) {
    return null;
  }
  const { city, country, position, network } = info;
  const location = [city, country].filter(Boolean).join(', ');
  return (
    <RowGroup>
      <CallerMap position={position} label={t('caller.origin.map', { location })} />
      <ListRow
        leading={<IconBadge name="place" />}
        title={location}
        subtitle={t(`caller.origin.${position.precision}`)}
      />
      {network ? (
        <ListRow
          leading={<IconBadge name="cell-tower" />}
          title={network}
          subtitle={t('caller.origin.network')}
        />
      ) : null}
    </RowGroup>
  );
}
